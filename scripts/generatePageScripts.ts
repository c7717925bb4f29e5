import { buildSync } from 'esbuild';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'src/pageScripts/generated/sources.ts');
const ENTRY_POINTS = {
  PAGE_SCRIPT_SOURCE: 'src/pageScripts/pageScript.ts',
  ARTICLE_SCRIPT_SOURCE: 'src/pageScripts/articleScript.ts',
};

/** Hermes keeps no function source, so a script reaches a page only as a prebuilt string. */
function bundleScript(entryPoint: string): string {
  const { outputFiles } = buildSync({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: [entryPoint],
    bundle: true,
    format: 'iife',
    legalComments: 'eof',
    minify: true,
    target: 'ios17.2',
    write: false,
  });
  return outputFiles.map(file => file.text).join('');
}

const declarations = Object.entries(ENTRY_POINTS).map(
  ([name, entryPoint]) =>
    `export const ${name}: string = ${JSON.stringify(bundleScript(entryPoint))};\n`,
);
mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, declarations.join(''));
