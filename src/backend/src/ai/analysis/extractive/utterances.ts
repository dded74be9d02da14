import type { Segment } from '@tadween/domain/records/transcript.ts'
import { findCues, hasCue } from '#src/pipeline/language/cues.ts'
import { isFunctionWord } from '#src/pipeline/language/functionWords.ts'
import { isGivenName } from '#src/pipeline/language/givenNames.ts'
import { isNamedSpeaker } from '#src/pipeline/language/names.ts'
import {
  createPhrase,
  parsePhrase,
  slicePhrase,
  type Phrase,
} from '#src/pipeline/language/phrase.ts'
import { ATTENDANCE_CUES } from '#src/pipeline/language/procedureCues.ts'
import { collectStems } from '#src/pipeline/language/stems.ts'
import { ASSIGNMENT_CUES, FUTURE_TASK_CUES } from './cues/actions.ts'
import { RULING_CUES } from './cues/decisions.ts'
import {
  CONTINUATION_CUES,
  HESITATIONS,
  LEAD_IN_CUES,
  QUESTION_CUES,
  UNFINISHED_CUES,
} from './cues/discourse.ts'
import {
  AMBIGUOUS_NAMES,
  NEXT_MEETING_CUES,
  SELF_INTRODUCTION_CUES,
  TOPIC_CUES,
} from './cues/meeting.ts'
import { isAsserted } from './modality.ts'
import { NameTagger, type NameToken } from './NameTagger.ts'

/** A sentence, or a clause that states an item of its own. Token offsets refer to `text`. */
export interface Utterance extends Phrase<NameToken> {
  text: string
  segmentIndexes: number[]
  speaker?: string
  isRollCall: boolean
  isQuestion: boolean
  /** The tokens after lead-ins such as "okay, so". They start at `bodyIndex`. */
  body: Phrase<NameToken>
  bodyIndex: number
  stems: ReadonlySet<string>
}

type Draft = Pick<Utterance, 'text' | 'tokens' | 'segmentIndexes' | 'speaker' | 'isRollCall'>

const SENTENCE_BOUNDARY = /(?<=[.!?؟])(?<!(?:^|\s)(?:Dr|Mrs?|Ms|Prof|Eng|[ap]\.m|\p{L})\.)\s+/u
const SENTENCE_END = /[.!?؟]["»”]?\s*$/
/** A roll call starts within this many words of the recording. */
const ROLL_CALL_WORD_COUNT = 250
const MAX_UTTERANCE_WORD_COUNT = 80
const MAX_PAUSE_MS = 2500
const MIN_CLAUSE_WORD_COUNT = 4

/** A speaker gives their own name, or several people are named in one breath. */
function hasIntroduction(phrase: Phrase): boolean {
  const words = phrase.tokens.map(({ value }) =>
    isGivenName(value) || isGivenName(value.replace(/^و/, '')) ? '@' : value
  )
  const folded = words
    .map((word) => (AMBIGUOUS_NAMES.has(word) && !isFunctionWord(word) ? '@' : word))
    .join(' ')
  return (
    words.filter((word) => word === '@').length >= 3 || hasCue({ folded }, SELF_INTRODUCTION_CUES)
  )
}

function splitSentences(segments: readonly Segment[]): Draft[] {
  const drafts: Draft[] = []
  let hasAgendaStarted = false
  let wordCount = 0
  segments.forEach((segment, index) => {
    for (const text of segment.text.split(SENTENCE_BOUNDARY)) {
      const phrase = createPhrase(
        parsePhrase(text).tokens.filter(
          ({ value }, position) => position === 0 || !HESITATIONS.has(value)
        )
      )
      const isOpening = wordCount < ROLL_CALL_WORD_COUNT && !hasAgendaStarted
      wordCount += phrase.tokens.length
      const continuesList = drafts.at(-1)?.isRollCall === true && /^(و|and )/.test(phrase.folded)
      const isRollCall =
        isOpening &&
        (continuesList ||
          hasIntroduction(phrase) ||
          ATTENDANCE_CUES.some(([, cues]) => hasCue(phrase, cues)))
      if (isOpening && !isRollCall && drafts.some((draft) => draft.isRollCall)) {
        hasAgendaStarted = hasCue(phrase, TOPIC_CUES)
      }
      for (let start = 0; start < phrase.tokens.length; start += MAX_UTTERANCE_WORD_COUNT) {
        const tokens = phrase.tokens.slice(start, start + MAX_UTTERANCE_WORD_COUNT)
        drafts.push({
          text,
          tokens,
          segmentIndexes: [index],
          speaker: segment.speaker ?? undefined,
          isRollCall,
        })
      }
    }
  })
  return drafts
}

/** Rejoins a sentence that the recogniser split across segments. */
function joinFragments(drafts: Draft[], segments: readonly Segment[]): Draft[] {
  const endedCount = segments.filter((segment) => SENTENCE_END.test(segment.text)).length
  const isPunctuated = endedCount > segments.length / 2
  function isContinuation(first: Draft, second: Draft): boolean {
    const pauseMs =
      (segments[second.segmentIndexes[0] ?? 0]?.startMs ?? 0) -
      (segments[first.segmentIndexes.at(-1) ?? 0]?.endMs ?? 0)
    if (first.speaker !== second.speaker || pauseMs > MAX_PAUSE_MS) return false
    if (first.tokens.length + second.tokens.length > MAX_UTTERANCE_WORD_COUNT) return false
    if (SENTENCE_END.test(first.text)) return false
    return (
      isPunctuated ||
      hasCue(createPhrase(first.tokens.slice(-5)), UNFINISHED_CUES) ||
      hasCue(createPhrase(second.tokens.slice(0, 4)), CONTINUATION_CUES)
    )
  }

  const joined: Draft[] = []
  for (const draft of drafts) {
    const previous = joined.at(-1)
    if (!previous || !isContinuation(previous, draft)) {
      joined.push({ ...draft })
      continue
    }
    const offset = previous.text.length + 1
    const tokens = draft.tokens.map((token) => ({
      ...token,
      start: token.start + offset,
      end: token.end + offset,
    }))
    previous.text += ` ${draft.text}`
    previous.tokens = [...previous.tokens, ...tokens]
    previous.segmentIndexes = [...previous.segmentIndexes, ...draft.segmentIndexes]
    previous.isRollCall ||= draft.isRollCall
  }
  return joined
}

/** The number of tokens at the start of `phrase` that consecutive matches of `cues` cover. */
export function countLeadingTokens(phrase: Phrase, cues: RegExp): number {
  return findCues(phrase, cues).reduce(
    (count, match) => (match.startIndex === count ? match.endIndex : count),
    0
  )
}

function createUtterance(draft: Draft): Utterance {
  const phrase = createPhrase(draft.tokens)
  const bodyIndex = countLeadingTokens(phrase, LEAD_IN_CUES)
  const body = slicePhrase(phrase, bodyIndex)
  const hasQuestionMark = /^\s*[?؟]/.test(draft.text.slice(draft.tokens.at(-1)?.end))
  const isTagQuestion =
    /[,،] (okay|ok|yes|yeah|all right|alright|تمام|ماشي|زين|طيب|واضح)[?؟]$/i.test(draft.text)
  const isQuestion = (hasQuestionMark && !isTagQuestion) || hasCue(body, QUESTION_CUES)
  return { ...draft, ...phrase, body, bodyIndex, isQuestion, stems: collectStems(phrase) }
}

/** Splits run-on speech before each cue that opens a new item. */
function splitClauses(utterance: Utterance): Utterance[] {
  const { tokens } = utterance
  if (tokens.length < 2 * MIN_CLAUSE_WORD_COUNT) return [utterance]
  const matches = [ASSIGNMENT_CUES, FUTURE_TASK_CUES, RULING_CUES, TOPIC_CUES, NEXT_MEETING_CUES]
    .flatMap((cues) => findCues(utterance, cues).map((match) => ({ ...match, cues })))
    .sort((first, second) => first.startIndex - second.startIndex)
  const boundaries = [0]
  matches.forEach((match, position) => {
    const previous = matches[position - 1]
    if (!previous) return
    const hasConjunction = /^(و|and)$/.test(tokens[match.startIndex - 1]?.value ?? '')
    const index = match.startIndex - (hasConjunction ? 1 : 0)
    const isCoordinated = /^(و|and$)/.test(tokens[index]?.value ?? '')
    const precedingWords = slicePhrase(utterance, index - 3, index)
    if (index - previous.endIndex < (isCoordinated ? 2 : 3)) return
    if (hasCue(precedingWords, UNFINISHED_CUES) || !isAsserted(utterance, match)) return
    if (tokens.length - index >= MIN_CLAUSE_WORD_COUNT) boundaries.push(index)
  })
  if (boundaries.length === 1) return [utterance]
  return boundaries.map((start, position) =>
    createUtterance({ ...utterance, tokens: tokens.slice(start, boundaries[position + 1]) })
  )
}

export function createUtterances(
  segments: readonly Segment[],
  vocabulary: readonly string[]
): Utterance[] {
  const speakers = segments.map((segment) => segment.speaker).filter(isNamedSpeaker)
  const possibleNames = vocabulary.filter((term) => !/\d|\p{Lu}{2}/u.test(term))
  const tagger = new NameTagger(new Set([...speakers, ...possibleNames]))
  const sentences = splitSentences(segments).map((draft) => ({
    ...draft,
    tokens: tagger.tagNames(draft),
  }))
  return joinFragments(sentences, segments).map(createUtterance).flatMap(splitClauses)
}

export function listSegmentIndexes(...utterances: (Utterance | undefined)[]): number[] {
  return [...new Set(utterances.flatMap((utterance) => utterance?.segmentIndexes ?? []))]
}
