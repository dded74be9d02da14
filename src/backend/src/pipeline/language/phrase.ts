import { normalizeText } from '@tadween/domain/text/normalize.ts'
import { memoizeByWord } from './memoizeByWord.ts'

/** Character offsets into the original text. `end` is exclusive. */
export interface TextSpan {
  start: number
  end: number
}

export interface Token extends TextSpan {
  /** The word after `foldSpelling`, or a symbol that stands for one or more words. */
  value: string
}

export interface Phrase<PhraseToken extends Token = Token> {
  tokens: readonly PhraseToken[]
  /** The token values joined by single spaces. Cues match against this. */
  folded: string
}

const WORD_PATTERN =
  /\p{N}+(?:[.,:/٫٬-]\p{N}+)*(?:(?:st|nd|rd|th)\b)?|\p{L}[\p{L}\p{M}\p{Cf}_]*(?:['’]\p{L}+)?|[%٪$£€]/gu

// prettier-ignore
const DIALECT_LETTERS: Record<string, string> = {
  ث: 'ت', ذ: 'د', ظ: 'ض', چ: 'ج', گ: 'ق', ڭ: 'ق', ݣ: 'ق', ڨ: 'ق', ڤ: 'ف', پ: 'ب',
  '٫': '.', '٬': ',', '٪': '%',
}
/** «ثم» (then) keeps its first letter, since «تم» (done) is another word. */
const DIALECT_LETTER_PATTERN = /ث(?!م(?![ء-ي]))|[ذظچگڭݣڨڤپ٫٬٪]/g

/** `normalizeText`, and also the letters that dialects and recognisers interchange. */
export function foldSpelling(text: string): string {
  return normalizeText(text)
    .replace(DIALECT_LETTER_PATTERN, (letter) => DIALECT_LETTERS[letter] ?? letter)
    .replace(/اء(?![ء-ي])/g, 'ا')
}

export function createPhrase<PhraseToken extends Token>(
  tokens: readonly PhraseToken[]
): Phrase<PhraseToken> {
  return { tokens, folded: tokens.map((token) => token.value).join(' ') }
}

/** Contractions that are no other word without their apostrophe. */
const CONTRACTIONS = new Map(
  "i'm i've you'll you're you've we've they'll they're that's there's it'll don't doesn't didn't can't won't isn't haven't"
    .split(' ')
    .map((contraction) => [contraction.replace("'", ''), contraction])
)
/** After one of these, or at the start, "ill" is "I'll". */
const CLAUSE_LEAD_PATTERN = /^(and|so|then|yes|yeah|yep|sure|okay|ok|fine|right|)$/

function foldWord(word: string): string {
  const value = foldSpelling(word).replaceAll(' ', '')
  return CONTRACTIONS.get(value) ?? value
}

/** `WORD_PATTERN` is slow, and the chunks between spaces repeat. */
const parseChunk = memoizeByWord((chunk) =>
  Array.from(chunk.matchAll(WORD_PATTERN), (match) => ({
    value: foldWord(match[0]),
    start: match.index,
    end: match.index + match[0].length,
  })).filter((token) => token.value)
)

export function parsePhrase(text: string): Phrase {
  const tokens: Token[] = []
  let offset = 0
  for (const chunk of text.split(' ')) {
    for (const { value, start, end } of parseChunk(chunk)) {
      const isContraction = value === 'ill' && CLAUSE_LEAD_PATTERN.test(tokens.at(-1)?.value ?? '')
      tokens.push({
        value: isContraction ? "i'll" : value,
        start: offset + start,
        end: offset + end,
      })
    }
    offset += chunk.length + 1
  }
  return createPhrase(tokens)
}

export function slicePhrase<PhraseToken extends Token>(
  phrase: Phrase<PhraseToken>,
  startIndex: number,
  endIndex?: number
): Phrase<PhraseToken> {
  return createPhrase(phrase.tokens.slice(Math.max(0, startIndex), endIndex))
}

export function isArabic(text: string): boolean {
  return /[ء-ي]/.test(text)
}
