import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const MAX_BYTECODE_BYTES = 6_500_000;
const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';

const projectDirectory = path.resolve(__dirname, '..');
const outputDirectory = path.join(projectDirectory, 'build');
const bundlePath = path.join(outputDirectory, 'main.js');
const sourceMapPath = `${bundlePath}.map`;
const bytecodePath = path.join(outputDirectory, 'main.jsbundle');

function runCommand(command: string, parameters: string[]): void {
  execFileSync(command, parameters, { cwd: projectDirectory, stdio: 'inherit' });
}

/** Uses the options of React Native's Xcode build phase, so that the size is the shipped size. */
function buildBytecode(): void {
  mkdirSync(outputDirectory, { recursive: true });
  runCommand('npx', [
    ...['react-native', 'bundle', '--platform', 'ios', '--entry-file', 'index.js'],
    ...['--dev', 'false', '--minify', 'false', '--reset-cache'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
    ...['--assets-dest', outputDirectory],
  ]);
  const compilerDirectory = path.dirname(require.resolve('hermes-compiler/package.json'));
  const hermescPath = path.join(compilerDirectory, 'hermesc', HERMESC_DIRECTORY, 'hermesc');
  runCommand(hermescPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
}

function findDevelopmentSources(): string[] {
  const sourceMapSchema = z.object({ sources: z.array(z.string()) });
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(sourceMapPath, 'utf8')));
  return sources
    .map(source => path.relative(projectDirectory, source))
    .filter(source => DEVELOPMENT_DIRECTORIES.some(name => source.startsWith(`${name}/`)));
}

// This bundle is measured, never shipped, so any https address will do.
process.env.API_BASE_URL ??= 'https://rules.pollex.example';
buildBytecode();

const byteCount = statSync(bytecodePath).size;
console.log(`Hermes bytecode: ${(byteCount / 1_000_000).toFixed(2)} MB (${byteCount} bytes)`);
if (byteCount > MAX_BYTECODE_BYTES) {
  console.error(`byteCount=${byteCount} exceeds MAX_BYTECODE_BYTES=${MAX_BYTECODE_BYTES}`);
  process.exitCode = 1;
}
for (const source of findDevelopmentSources()) {
  console.error(`source=${source} is development code and must not be in the release bundle`);
  process.exitCode = 1;
}
