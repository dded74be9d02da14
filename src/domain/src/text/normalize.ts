/** Combining marks, tatweel, and invisible format characters such as directional marks. */
const IGNORED_CHARACTERS = /[\p{M}\p{Cf}ـ]/gu

/** NFKD already separates the hamza and madda of أ إ آ ؤ ئ from the base letter. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ٱ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ة: 'ه',
  ک: 'ك',
  '’': "'",
}

/** Converts Arabic-Indic and Persian digits to ASCII. */
export function normalizeDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
}

/**
 * The comparison form for search and name matching. It ignores diacritics, tatweel, hamza forms,
 * ta marbuta, alef maqsura, presentation forms, digit style, letter case and repeated whitespace.
 */
export function normalizeText(text: string): string {
  return normalizeDigits(text.normalize('NFKD').toLowerCase())
    .replace(IGNORED_CHARACTERS, '')
    .replace(/[ٱىیةک’]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim()
}

/** Splits text into normalised words, dropping punctuation. */
export function tokenizeText(text: string): string[] {
  return normalizeText(text).match(/[\p{L}\p{N}]+(?:'\p{L}+)?/gu) ?? []
}
