import type { Language } from '../language.ts'
import type { Branding } from '../records/branding.ts'
import { countWordsByScript, getLanguageDirection, type Direction } from '../text/direction.ts'
import { normalizeDigits } from '../text/normalize.ts'
import type { Paragraph } from './model.ts'

export interface DirectionalRun {
  text: string
  direction: Direction
}

export const DIRECTIONAL_MARKS: Record<Direction, string> = { ltr: '\u200E', rtl: '\u200F' }

const RUNNING_TEXT_STYLES: Paragraph['style'][] = ['body', 'listItem', 'tableText']
const MIN_SENTENCE_WORD_COUNT = 6

const LATIN_LETTERS = 'A-Za-zÀ-ÖØ-öø-\u024F\u0370-\u052F\u1E00-\u1EFF'
const ARABIC_LETTERS = '\u0620-\u065F\u066E-\u06D3\u0750-\u077F\uFB50-\uFDFC\uFE70-\uFEFC'
const LATIN_LETTER = new RegExp(`[${LATIN_LETTERS}]`)
const ARABIC_LETTER = new RegExp(`[${ARABIC_LETTERS}]`)

const WORD = `[${LATIN_LETTERS}\\d]+`
/** ASCII spaces and punctuation, without brackets and quotation marks, which must stay paired. */
const JOINER = `[ !#-'*-/:-@\\\\_~’\u00A0]{1,4}`
/** A count after a clause break belongs to the Arabic word that follows it. */
const ARABIC_COUNT = ` ?[-.,:;] [\\d.,%]{1,20} [${ARABIC_LETTERS}]`
const BRACKETED = ` ?\\([ -'*-~]{1,80}\\)`
const LATIN_PHRASE = `[@#<]?(?:\\d{1,12}[-/._]?)?[${LATIN_LETTERS}](?:${BRACKETED}|(?!${ARABIC_COUNT})(?:${JOINER})?${WORD})*[%+#/>]*`
const PHONE_NUMBER = `[+0]\\d{1,4}(?:[ -]\\d{2,8}){2,5}`
const NUMBER = `[$€£]?\\d+(?:[-.,:/]\\d+)*(?:[-/]?[A-Za-z]\\w*)?%?`
/** A sign belongs to a number only after a space or bracket, which the first group captures. */
const LTR_PHRASE = new RegExp(
  `${LATIN_PHRASE}|${PHONE_NUMBER}|${NUMBER}|(^|[ (])(?!${PHONE_NUMBER})[-−+]${NUMBER}`,
  'g'
)
const RTL_PHRASE = new RegExp(
  `[${ARABIC_LETTERS}](?: ?\\([${ARABIC_LETTERS}\\d ]{1,80}\\)|[ \\d.:/%،؛؟-]{0,24}[${ARABIC_LETTERS}])*؟?`,
  'g'
)

/** XML cannot hold these, and a stray bidi override would reverse the text after it. */
const UNPRINTABLE = /(?!\n)[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069\uFEFF\uFFFE\uFFFF]/gu

/** Turns every kind of line or page break into `\n` and removes what cannot be printed. */
export function sanitizeText(text: string): string {
  return text
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(/\t/g, ' ')
    .replace(UNPRINTABLE, '')
}

function toLatinDigits(text: string): string {
  return normalizeDigits(text).replace(/٫/g, '.').replace(/٬/g, ',').replace(/٪/g, '%')
}

function toArabicIndicRun(run: DirectionalRun): DirectionalRun {
  const isPhoneNumber = /^[+0].*[ -]/.test(run.text)
  if (run.direction === 'rtl' || LATIN_LETTER.test(run.text) || isPhoneNumber) return run
  const isQuantity = /^\D?\d+(,\d{3})*(\.\d+)?%?$/.test(run.text)
  const text = (isQuantity ? run.text.replace(/,/g, '٬').replace('.', '٫') : run.text)
    .replace('%', '٪')
    .replace(/\d/g, (digit) => String.fromCharCode(0x660 + Number(digit)))
  return { text, direction: 'rtl' }
}

/**
 * A sentence in the other language, such as an untranslated quote, takes that language's direction.
 * A name or a short term keeps the document's, so that it lines up with its neighbours.
 */
export function getParagraphDirection({ style, spans }: Paragraph, language: Language): Direction {
  const documentDirection = getLanguageDirection(language)
  const isRunningText =
    style === 'decision' || (spans.length === 1 && RUNNING_TEXT_STYLES.includes(style))
  if (!isRunningText) return documentDirection
  const text = spans.map((span) => span.text).join('')
  const { ar, en } = countWordsByScript(text)
  const startsInArabic = ARABIC_LETTER.test(/\p{L}/u.exec(text)?.[0] ?? '')
  // Arabic sentences borrow English terms far more often than the reverse.
  const isArabic =
    language === 'ar' ? startsInArabic || ar * 2 >= en : ar > (startsInArabic ? en : 1.5 * en)
  const isSentence = (ar > 0 && en > 0) || ar + en >= MIN_SENTENCE_WORD_COUNT
  return isSentence ? getLanguageDirection(isArabic ? 'ar' : 'en') : documentDirection
}

/**
 * Splits the text of a paragraph so that phrases of the other direction keep their own order, and
 * writes its numbers in `digitStyle`. Digits that belong to a Latin term or a phone number stay Latin.
 */
export function splitDirectionalRuns(
  rawText: string,
  baseDirection: Direction,
  digitStyle: Branding['digitStyle']
): DirectionalRun[] {
  const text = toLatinDigits(sanitizeText(rawText))
  const isRtl = baseDirection === 'rtl'
  const [baseLetter, otherLetter] = isRtl
    ? [ARABIC_LETTER, LATIN_LETTER]
    : [LATIN_LETTER, ARABIC_LETTER]
  const isWhollyOther = otherLetter.test(text) && !baseLetter.test(text)
  const phrasePattern = isRtl ? LTR_PHRASE : RTL_PHRASE

  const runs: DirectionalRun[] = []
  let offset = 0
  for (const match of text.matchAll(isWhollyOther ? /\S(?:.*\S)?/g : phrasePattern)) {
    const startOffset = match.index + (match[1]?.length ?? 0)
    runs.push({ text: text.slice(offset, startOffset), direction: baseDirection })
    offset = match.index + match[0].length
    runs.push({ text: text.slice(startOffset, offset), direction: isRtl ? 'ltr' : 'rtl' })
  }
  runs.push({ text: text.slice(offset), direction: baseDirection })

  const filledRuns = runs.filter((run) => run.text)
  return isRtl && digitStyle === 'arabic_indic' ? filledRuns.map(toArabicIndicRun) : filledRuns
}
