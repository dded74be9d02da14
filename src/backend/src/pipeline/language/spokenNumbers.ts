import { memoizeByWord } from './memoizeByWord.ts'
import { NUMBER_WORDS, type NumberWord } from './numberWords.ts'
import { createPhrase, isArabic, parsePhrase, type Phrase, type Token } from './phrase.ts'

export interface NumberToken extends Token {
  number?: number
  isOrdinal?: boolean
}

const DIGITS_PATTERN = /^(\d{1,3}(?:,\d{3})+(?:\.\d+)?|\d+(?:\.\d+)?)(st|nd|rd|th)?$/

const lookUpNumberWord = memoizeByWord((word): NumberWord | undefined => {
  const [, digits, ordinalSuffix] = DIGITS_PATTERN.exec(word) ?? []
  if (digits) return { value: Number(digits.replaceAll(',', '')), isOrdinal: !!ordinalSuffix }
  return (
    NUMBER_WORDS.get(word) ?? NUMBER_WORDS.get(word.replace(/^و?(?:بال|لل|ال|ب|ل)?(?=...)/, ''))
  )
})

/** Whether `value` fills a vacant decimal place of `group`, in the word order of the language. */
function canAdd(group: number, value: number, word: string): boolean {
  const remainder = group % 100
  if (/^\d/.test(word)) return group === 0 && value < 1000
  if (!isArabic(word)) {
    return remainder === 0 ? value < 100 : remainder >= 20 && group % 10 === 0 && value < 10
  }
  if (/^عشره?$/.test(word)) return remainder > 0 && remainder < 10
  if (!word.startsWith('و') || /^واحده?$/.test(word)) return false
  if (group === 0) return true
  return value < 100 && (remainder === 0 || (remainder < 10 && value >= 20))
}

/** Reads the longest number, in digits or words, that starts at `startIndex`. */
export function readNumber(
  tokens: readonly Token[],
  startIndex: number
): { token: NumberToken; endIndex: number } | undefined {
  const firstWord = tokens[startIndex]?.value ?? ''
  if (!lookUpNumberWord(firstWord) && !firstWord.includes('احد')) return undefined
  const getWord = (index: number) => tokens[index]?.value ?? ''
  const isEleven = /^و?احدي?$/.test(firstWord) && /^عشره?$/.test(getWord(startIndex + 1))
  let last = isEleven ? { value: 1 } : lookUpNumberWord(firstWord)
  if (!last) return undefined
  let total = last.value >= 1000 && !/^\d/.test(firstWord) ? last.value : 0
  let group = last.value - total
  let index = startIndex + 1
  for (; index < tokens.length; index++) {
    const isConjunction = /^(and|و)$/.test(getWord(index))
    if (getWord(index) === 'and' && !last.isScale) break
    if (/^ونصف?$/.test(getWord(index)) && total > 0 && group === 0) {
      total += 10 ** Math.floor(Math.log10(last.value)) / 2
      continue
    }
    if (/^(point|فاصله?)$/.test(getWord(index))) {
      const decimals = lookUpNumberWord(getWord(index + 1))
      if (!decimals || decimals.isScale || !Number.isInteger(group + decimals.value)) break
      group = Number(`${group}.${decimals.value}`)
      index++
      continue
    }
    const word = getWord(isConjunction ? index + 1 : index)
    const next = lookUpNumberWord(word)
    if (!next || (last.isOrdinal && !isArabic(word))) break
    if (next.isScale && NUMBER_WORDS.has(word) && !isConjunction && group > 0) {
      group *= next.value
      if (next.value >= 1000) [total, group] = [total + group, 0]
    } else if (/^\d/.test(getWord(index - 1))) break
    else if (canAdd(group, next.value, isConjunction && isArabic(word) ? `و${word}` : word)) {
      group += next.value
    } else break
    last = { ...next, isOrdinal: last.isOrdinal || next.isOrdinal }
    if (isConjunction) index++
  }
  const number = Number((total + group).toPrecision(14))
  const span = { start: tokens[startIndex]?.start ?? 0, end: tokens[index - 1]?.end ?? 0 }
  return {
    token: { ...span, value: String(number), number, isOrdinal: last.isOrdinal },
    endIndex: index,
  }
}

/** Replaces each number by one token whose value is in digits. */
export function collapseNumbers(phrase: Phrase): Phrase<NumberToken> {
  const tokens: NumberToken[] = []
  let nextIndex = 0
  phrase.tokens.forEach((token, index) => {
    if (index < nextIndex) return
    const match = readNumber(phrase.tokens, index)
    tokens.push(match?.token ?? token)
    nextIndex = match?.endIndex ?? 0
  })
  return createPhrase(tokens)
}

export function findNumbers(text: string): number[] {
  return collapseNumbers(parsePhrase(text)).tokens.flatMap((token) => token.number ?? [])
}
