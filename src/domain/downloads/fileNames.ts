import { parseWebUrl } from 'src/domain/address/parseUrl';
import { countUtf8Bytes } from 'src/domain/countUtf8Bytes';

const DEFAULT_FILE_NAME = 'download';
const MAX_FILE_NAME_BYTES = 255;
/** Control, line separator and bidirectional characters, and unpaired surrogates. */
const UNSAFE_CHARACTER_PATTERN = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}\p{Cs}]/u;
const EXTENSION_PATTERN = /(\.tar)?\.[^.\s]{1,32}$/i;

function truncateToBytes(text: string, maxByteCount: number): string {
  let truncatedText = '';
  let byteCount = 0;
  for (const character of text) {
    byteCount += countUtf8Bytes(character);
    if (byteCount > maxByteCount) {
      break;
    }
    truncatedText += character;
  }
  return truncatedText;
}

/** Inserts `suffix` before the extension, and shortens the stem to fit MAX_FILE_NAME_BYTES. */
function fitFileName(fileName: string, suffix: string): string {
  const extensionIndex = EXTENSION_PATTERN.exec(fileName)?.index ?? fileName.length;
  const ending = suffix + fileName.slice(extensionIndex);
  const maxStemByteCount = MAX_FILE_NAME_BYTES - countUtf8Bytes(ending);
  return truncateToBytes(fileName.slice(0, extensionIndex), maxStemByteCount) + ending;
}

/** Returns a visible, non-empty name that stays inside the directory to which it is appended. */
export function sanitizeFileName(suggestedName: string): string {
  const lastSegment = suggestedName.split(/[/\\]/).pop() ?? '';
  const fileName = Array.from(lastSegment)
    .filter(character => !UNSAFE_CHARACTER_PATTERN.test(character))
    .join('')
    .replace(/^[.\s]+/, '')
    .trimEnd();
  return fitFileName(fileName || DEFAULT_FILE_NAME, '');
}

function foldFileName(fileName: string): string {
  return fileName.toUpperCase().toLowerCase().normalize('NFC');
}

/** Names that differ only in case or Unicode normalisation clash, as they do in the Files app. */
export function getUniqueFileName(fileName: string, existingNames: string[]): string {
  const foldedNames = new Set(existingNames.map(foldFileName));
  let uniqueName = fileName;
  for (let copyNumber = 2; foldedNames.has(foldFileName(uniqueName)); copyNumber += 1) {
    uniqueName = fitFileName(fileName, ` (${copyNumber})`);
  }
  return uniqueName;
}

function decodePath(path: string): string {
  try {
    return decodeURIComponent(path);
  } catch {
    return path;
  }
}

/** The name to display until the response suggests one. */
export function getUrlFileName(url: string): string {
  return sanitizeFileName(decodePath(parseWebUrl(url)?.pathname ?? ''));
}
