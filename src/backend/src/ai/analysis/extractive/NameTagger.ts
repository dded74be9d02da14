import { detectTextDirection } from '@tadween/domain/text/direction.ts'
import { hasCue } from '#src/pipeline/language/cues.ts'
import { isFunctionWord } from '#src/pipeline/language/functionWords.ts'
import { isGivenName } from '#src/pipeline/language/givenNames.ts'
import { getNameKey, isTitle, listNameKeys } from '#src/pipeline/language/names.ts'
import { NUMBER_WORDS } from '#src/pipeline/language/numberWords.ts'
import { createPhrase, isArabic, type Token } from '#src/pipeline/language/phrase.ts'
import { ATTENDANCE_CUES } from '#src/pipeline/language/procedureCues.ts'
import { AMBIGUOUS_NAMES, NON_NAME_WORDS } from './cues/meeting.ts'

export interface NameToken extends Token {
  /** The name as spoken, without titles. The token's value is then `@`. */
  name?: string
}

export interface Sentence {
  text: string
  tokens: readonly Token[]
  isRollCall: boolean
}

/** Titles that are also ordinary words, such as «ست» (six), do not make the next word a name. */
const WEAK_TITLE =
  /^و?(ال|لل|ل)?(د|ست|مس|باحته?|اخت?|زميله?|حاج|لوا|محاميه?|اخوي|اختي|شيخ|miss|doctor)$/
const NAME_PARTICLE = /^(عبد|ابو|بو|بن|بنت|ال|ولد|al|el|bin|van|de|o)$/

function canBeName(word: string): boolean {
  return (
    /^\p{L}{3}|^[a-z]{2}/u.test(word) &&
    !isFunctionWord(word) &&
    !isTitle(word) &&
    !NUMBER_WORDS.has(word) &&
    !NON_NAME_WORDS.has(word) &&
    !NON_NAME_WORDS.has(word.replace(/^[وف]?(ال)?/, '')) &&
    !ATTENDANCE_CUES.some(([, cues]) => hasCue({ folded: word }, cues))
  )
}

/** Whether an unlisted Arabic word has the form of a verb, or carries an article or a clitic. */
function isInflected(word: string): boolean {
  return /^(ال|بال|لل|و|[هحسب][يت]...|[يت]...|[بل]....)|..(نا|كم|هم|ها)$/.test(word)
}

/** Finds people's names and learns them, so that a name introduced once is known everywhere. */
export class NameTagger {
  private readonly givenKeys = new Set<string>()
  private readonly familyKeys = new Set<string>()

  constructor(knownNames: Iterable<string>) {
    for (const name of knownNames) this.learnName(name)
  }

  /** Replaces each name, with its titles, by one `@` token. A clitic becomes its own token. */
  tagNames(sentence: Sentence): NameToken[] {
    const { tokens, text } = sentence
    const tagged: NameToken[] = []
    let nextIndex = 0
    tokens.forEach((token, index) => {
      if (index < nextIndex) return
      const clitic = ['', 'و', 'ل', 'ب'].find(
        (prefix) => token.value.startsWith(prefix) && this.startsName(sentence, index, prefix)
      )
      if (clitic === undefined) return void tagged.push(token)

      nextIndex = index + 1
      while (nextIndex - index < 5 && this.continuesName(sentence, nextIndex, index)) nextIndex++
      const spokenName = text.slice(token.start + clitic.length, tokens[nextIndex - 1]?.end)
      const [name = '', suffix] = spokenName.split(/['’](?=s$|ll$)/)
      this.learnName(name)

      let first = token
      while (!clitic && isTitle(tagged.at(-1)?.value ?? '')) first = tagged.pop() ?? first
      const prefix = first === token ? clitic : (/^(و|ب(?=ال)|ل(?=ل))/.exec(first.value)?.[0] ?? '')
      const start = first.start + prefix.length
      const end = token.start + clitic.length + name.length
      if (prefix) tagged.push({ value: prefix, start: first.start, end: start })
      tagged.push({ value: '@', name, start, end })
      if (suffix) tagged.push({ value: `'${suffix}`, start: end, end: end + suffix.length + 1 })
    })
    return tagged
  }

  private learnName(name: string): void {
    const [givenKey, ...familyKeys] = listNameKeys(name)
    if (givenKey) this.givenKeys.add(givenKey)
    for (const key of familyKeys) this.familyKeys.add(key)
  }

  private startsName(
    { tokens, text, isRollCall }: Sentence,
    index: number,
    clitic: string
  ): boolean {
    const token = tokens[index]
    if (!token) return false
    const word = token.value.slice(clitic.length).replace(/'(s|ll)$/, '')
    const previous = clitic ? '' : (tokens[index - 1]?.value ?? '')
    const spelling = text.slice(token.start + clitic.length, token.end)
    if (clitic === 'و' && /^و(جود|كيل|زير|لي|الد|فد)/.test(token.value)) return false
    if (
      (isGivenName(word) && (word.length > 3 || !/[بل]/.test(clitic))) ||
      (/^(عبد|ابو)$/.test(word) && index + 1 < tokens.length)
    )
      return true

    const isKnown = this.givenKeys.has(
      word.startsWith('ال') && !isTitle(previous) ? word : getNameKey(word)
    )
    const isIntroduced = isTitle(previous) || previous === 'يا'
    if (isFunctionWord(word)) {
      // «علي» and «منى» fold to prepositions, and "Will" to a verb.
      const isSpelledAsName =
        /^(علي|منى|هناء|بهاء|Will)$/.test(spelling) && tokens[index + 1]?.value !== 'you'
      const isPlacedAsName = isRollCall || (isKnown && index + 1 < tokens.length)
      return (
        AMBIGUOUS_NAMES.has(word) &&
        (isSpelledAsName ? isIntroduced || isPlacedAsName : isIntroduced && (isKnown || isRollCall))
      )
    }
    if (isKnown) return isArabic(word) || /^\p{Lu}/u.test(spelling) || !/\p{Lu}/u.test(text)
    if (AMBIGUOUS_NAMES.has(word)) return isIntroduced || (isRollCall && !NON_NAME_WORDS.has(word))
    if (!(isIntroduced || isRollCall) || !canBeName(word)) return false
    if (isTitle(previous) && !WEAK_TITLE.test(previous))
      return isRollCall || /ال(دكتور|استاد|مهندس|مستشار)/.test(previous)
        ? !/^(ال|و|لل|بال)/.test(word) && (isRollCall || !isInflected(word))
        : tokens[index - 2]?.value !== 'يا' && index <= 2 && !isInflected(word) && word.length > 3
    if (!isRollCall) return false
    if (isArabic(word)) {
      const followsName = [this.givenKeys, this.familyKeys].some((keys) =>
        keys.has(getNameKey(tokens[index - 1]?.value.replace(/^و/, '') ?? ''))
      )
      const isAttendanceCue = (start: number, end: number) =>
        ATTENDANCE_CUES.some(([, cues]) =>
          hasCue(createPhrase(tokens.slice(Math.max(0, start), end)), cues)
        )
      const next = tokens[index + 1]?.value ?? ''
      const hasFamilyName = canBeName(next) && (next.startsWith('ال') || !isInflected(next))
      const opensClause = clitic === 'و' || (index === 0 && !clitic)
      const isSubject = opensClause && hasFamilyName && isAttendanceCue(index + 2, index + 5)
      const isObject =
        !clitic &&
        hasFamilyName &&
        next.startsWith('ال') &&
        (/^(و?ان[اي]|معا?كم)$/.test(previous) || isAttendanceCue(index - 1, index))
      return !isInflected(word) && ((clitic === 'و' && followsName) || isSubject || isObject)
    }
    const isOrganisation =
      /^(of|at|the|in|for|on|to|our|via|by|from)$/.test(previous) &&
      !/^apolog/.test(tokens[index - 2]?.value ?? '')
    const followsCapital =
      index > 1 &&
      !this.familyKeys.has(getNameKey(previous)) &&
      /^\p{Lu}\p{Ll}+ $/u.test(text.slice(tokens[index - 1]?.start, token.start))
    const isSentenceCase =
      index === 0 && !/^ (\p{Lu}\p{Ll}|is |has |sends )/u.test(text.slice(token.end))
    return (
      /^\p{Lu}\p{Ll}/u.test(spelling) &&
      detectTextDirection(text) === 'ltr' &&
      !/day$/.test(word) &&
      !isOrganisation &&
      !followsCapital &&
      !isSentenceCase
    )
  }

  private continuesName(
    { tokens, text, isRollCall }: Sentence,
    index: number,
    startIndex: number
  ): boolean {
    const [previous, token] = [tokens[index - 1], tokens[index]]
    if (!previous || !token || previous.value.match(/'(s|ll)$/)) return false
    if (!/^[\s\p{Cf}-]+$/u.test(text.slice(previous.end, token.start))) return false
    if (NAME_PARTICLE.test(previous.value.replace(/^[ول](?=عبد|ابو)/, ''))) return true
    const word = token.value.replace(/'(s|ll)$/, '')
    if (this.familyKeys.has(getNameKey(word)) && !isFunctionWord(word)) return true
    if (!isArabic(word)) {
      const isCapitalised = /^\p{Lu}/u.test(text.slice(token.start, token.end))
      const isListed = isGivenName(word) || this.givenKeys.has(getNameKey(word))
      const isUncasedFamilyName = isRollCall && index === startIndex + 1 && !/\p{Lu}/u.test(text)
      const isNextPerson =
        !text.includes(',') && (index > startIndex + 1 || (isListed && !this.familyKeys.has(word)))
      return (
        !isArabic(previous.value) &&
        (isCapitalised || isUncasedFamilyName) &&
        !isNextPerson &&
        canBeName(word)
      )
    }
    if (isGivenName(word) || /^(عبد|بن|بنت|ابو)$/.test(word)) return true
    if (!isRollCall || !canBeName(word)) return false
    if (index > startIndex + 1 && !/^و?عبد$/.test(tokens[index - 2]?.value ?? ''))
      return /^ال.+ي$/.test(word)
    return (
      word.startsWith('ال') ||
      AMBIGUOUS_NAMES.has(word) ||
      /^ب[نو]/.test(word) ||
      !isInflected(word)
    )
  }
}
