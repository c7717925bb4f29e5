const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. */
const DIACRITIC_PATTERN = /[\u0300-\u036f]|[\u05b0-\u05bc]|[\u064b-\u0655]/g;

/** Characters that Unicode does not decompose into the ones that a user types for them. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Removes differences of case, diacritics and character width, for searching. */
export function foldText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITIC_PATTERN, '')
    .replace(REPLACED_PATTERN, character => REPLACEMENTS[character] ?? character);
}
