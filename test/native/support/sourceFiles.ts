import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');
export const POD_DIRECTORY = 'modules/pollex-native';

export function readProjectFile(relativePath: string) {
  return readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

/** Returns paths relative to the project directory. */
export function findProjectFiles(directory: string, pattern: RegExp) {
  return readdirSync(path.join(PROJECT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .filter(file => pattern.test(file))
    .map(file => path.join(directory, file));
}

export function findPodFiles(pattern: RegExp) {
  return findProjectFiles(`${POD_DIRECTORY}/ios`, pattern);
}
