import { foldSpelling, isArabic, parsePhrase, type Phrase } from './phrase.ts'

/** Token indexes. `endIndex` is exclusive. */
export interface CueMatch {
  startIndex: number
  endIndex: number
}

/** Also matches nothing beside an omitted optional word, which may leave a leading «و» or «ف». */
const WORD_BOUNDARY = '(?: |(?<=(?:^| )[وف]?)|$)'

const NOTATION: Record<string, string> = {
  ' ': WORD_BOUNDARY,
  '...': '(?:[^ ]+ ){0,5}?',
  '*': '[^ ]*',
  _: '[^ ]',
  '#': '\\d[^ ]*',
  '^': '(?<=^[وف]?)',
  '(': '(?:',
  '[': '(?:',
  ']': ')?',
  '<': '(?=(?:',
  '>': ')(?![^ ]))',
  '{': '(?!(?:',
  '}': ')(?![^ ]))',
}

/** Returns a lookahead that fails on a word in the other script, unless a wildcard could match it. */
function getGuard(cue: string): string {
  const isLatin = /[a-z]/.test(cue)
  if (isLatin === isArabic(cue) || /(^|[ (|[\]^<])[*_.]/.test(cue)) return ''
  return isLatin ? '(?![ء-ي])' : '(?![a-z])'
}

function compileAlternatives(alternatives: readonly string[]): RegExp {
  if (alternatives.length === 0) return /(?!)/g
  const source = alternatives.join('|')
  return new RegExp(`(?<![^ ])[وف]??(?:${source})(?:(?![^ ])|(?<= ))`, 'g')
}

/**
 * Compiles cues, separated by commas or line breaks, that match whole words in any spelling that
 * `foldSpelling` unifies, with or without a leading «و» or «ف».
 *
 * `(a|b)` is a choice and `[a|b]` an optional one. `<a|b>` requires and `{a|b}` forbids the next
 * words, without consuming them. `*` is any letters, `_` one letter, `#` a number in digits, `...`
 * up to five words and `@` a person's name. `^` and `$` are the ends of the phrase.
 */
export function compileCues(cueList: string): RegExp {
  // Consecutive cues share one guard, so most words are rejected without trying each cue.
  const groups: { guard: string; sources: string[] }[] = []
  for (const cue of cueList
    .split(/[,،\n]/)
    .map(foldSpelling)
    .filter(Boolean)) {
    const guard = getGuard(cue)
    if (groups.at(-1)?.guard !== guard) groups.push({ guard, sources: [] })
    groups
      .at(-1)
      ?.sources.push(cue.replace(/\.\.\.|[ *_#([\]{}<>^]/g, (symbol) => NOTATION[symbol] ?? symbol))
  }
  return compileAlternatives(groups.map(({ guard, sources }) => `${guard}(?:${sources.join('|')})`))
}

/** Turns a list of cues into one choice, for use inside another cue. */
export function defineChoice(cueList: string): string {
  const cues = cueList.split(/[,،\n]/).map((cue) => cue.trim())
  return `(${cues.filter(Boolean).join('|')})`
}

/** Compiles literal phrases. Each word may take an Arabic article or clitic, or a plural ending. */
export function compilePhrases(phrases: readonly string[]): RegExp {
  const sources = phrases
    .map((phrase) => parsePhrase(phrase).folded.replace(/[.$]/g, '\\$&'))
    .filter(Boolean)
    .toSorted((first, second) => second.length - first.length)
    .map((phrase) =>
      phrase
        .replace(/(?:ال)?([ء-ي]{3,})/g, '(?:[بل]|ب?ال|لل)?$1')
        .replace(/[a-z]{3,}$/, '$&(?:e?s)?')
    )
  return compileAlternatives(sources)
}

export function createWordSet(wordList: string): ReadonlySet<string> {
  return new Set(foldSpelling(wordList).split(' '))
}

export function hasCue(phrase: Pick<Phrase, 'folded'> | undefined, cues: RegExp): boolean {
  return phrase !== undefined && phrase.folded.search(cues) >= 0
}

function countWords(text: string): number {
  return text.match(/[^ ]+/g)?.length ?? 0
}

export function findCues(phrase: Phrase, cues: RegExp): CueMatch[] {
  const matches: CueMatch[] = []
  let offset = 0
  let startIndex = 0
  cues.lastIndex = 0
  for (let match = cues.exec(phrase.folded); match?.[0]; match = cues.exec(phrase.folded)) {
    startIndex += countWords(phrase.folded.slice(offset, match.index))
    offset = match.index
    matches.push({ startIndex, endIndex: startIndex + countWords(match[0]) })
  }
  return matches
}
