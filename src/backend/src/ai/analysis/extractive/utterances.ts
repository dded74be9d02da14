import type { Segment } from '@tadween/domain/records/transcript.ts'
import { findCues, hasCue, type CueMatch } from '#src/pipeline/language/cues.ts'
import { isNamedSpeaker } from '#src/pipeline/language/names.ts'
import { createPhrase, slicePhrase, type Phrase } from '#src/pipeline/language/phrase.ts'
import { collectStems } from '#src/pipeline/language/stems.ts'
import {
  ASSIGNMENT_CUES,
  DELIVERY_CUES,
  FUTURE_TASK_CUES,
  PROVISO_TASK_CUES,
  UNDERTAKING_CUES,
} from './cues/actions.ts'
import { RULING_CUES } from './cues/decisions.ts'
import {
  GOVERNING_CUES,
  LEAD_IN_CUES,
  QUESTION_CUES,
  TURN_START_CUES,
  UNFINISHED_CUES,
} from './cues/discourse.ts'
import { NEXT_MEETING_CUES, TOPIC_CUES } from './cues/meeting.ts'
import { countContentWords, countLeadingTokens } from './matching.ts'
import { isAsserted } from './modality.ts'
import { joinFragments, splitSentences, type Sentence } from './sentences.ts'
import { tagNames, type NameToken } from './tagNames.ts'

/** A sentence, or a clause that states an item of its own. */
export interface Utterance extends Omit<Sentence, 'tokens'>, Phrase<NameToken> {
  isQuestion: boolean
  /** The tokens after lead-ins such as "okay, so". They start at `bodyIndex`. */
  body: Phrase<NameToken>
  bodyIndex: number
  stems: ReadonlySet<string>
  /** The cache of `matchCues`, since many rules test the same cues. */
  matchesByCues: Map<RegExp, readonly CueMatch[]>
}

const ITEM_CUES = [
  PROVISO_TASK_CUES,
  ASSIGNMENT_CUES,
  FUTURE_TASK_CUES,
  RULING_CUES,
  TOPIC_CUES,
  NEXT_MEETING_CUES,
]
const ACCEPTANCE_CUES = [UNDERTAKING_CUES, DELIVERY_CUES]
const MIN_SPLIT_WORD_COUNT = 8
/** Unpunctuated speech of this many words probably holds more than one sentence. */
const RUN_ON_WORD_COUNT = 10

function createUtterance(sentence: Sentence): Utterance {
  const phrase = createPhrase(sentence.tokens)
  const bodyIndex = countLeadingTokens(phrase, LEAD_IN_CUES)
  const body = slicePhrase(phrase, bodyIndex)
  const hasQuestionMark = /^\s*[?؟]/.test(sentence.text.slice(sentence.tokens.at(-1)?.end))
  const isTagQuestion =
    /[,،] (okay|ok|yes|yeah|all right|alright|تمام|ماشي|زين|طيب|واضح)[?؟]$/i.test(sentence.text)
  const isQuestion = (hasQuestionMark && !isTagQuestion) || hasCue(body, QUESTION_CUES)
  return {
    ...sentence,
    ...phrase,
    body,
    bodyIndex,
    isQuestion,
    stems: collectStems(phrase),
    matchesByCues: new Map(),
  }
}

/** Splits before a cue that opens a second item, and in run-on speech before a new turn. */
function splitClauses(utterance: Utterance): Utterance[] {
  const { tokens, text } = utterance
  if (tokens.length < MIN_SPLIT_WORD_COUNT) return [utterance]
  const isRunOn = tokens.length >= RUN_ON_WORD_COUNT && !/[.,،?؟] ./.test(text)
  const matches = [...ITEM_CUES, ...(isRunOn && !utterance.isRollCall ? [TURN_START_CUES] : [])]
    .flatMap((cues) => findCues(utterance, cues))
    .sort((first, second) => first.startIndex - second.startIndex)

  for (const [position, match] of matches.entries()) {
    const previous = matches[position - 1]
    const hasConjunction = /^(و|and)$/.test(tokens[match.startIndex - 1]?.value ?? '')
    const index = match.startIndex - (hasConjunction ? 1 : 0)
    if (!(previous ?? isRunOn)) continue
    // An acceptance is a whole turn without any content word.
    const isAcceptance = (start: number, end?: number) =>
      isRunOn && ACCEPTANCE_CUES.some((cues) => hasCue(slicePhrase(utterance, start, end), cues))
    const isLeadComplete =
      countContentWords(utterance, previous?.endIndex, index) >= (previous ? 2 : 3) ||
      (index > 1 && !previous?.startIndex && isAcceptance(0, index))
    if (!isLeadComplete || (countContentWords(utterance, index) < 2 && !isAcceptance(index)))
      continue
    const precedingWords = slicePhrase(utterance, index - 3, index)
    if (
      hasCue(precedingWords, UNFINISHED_CUES) ||
      (!hasConjunction && hasCue(precedingWords, GOVERNING_CUES))
    )
      continue
    const isQuestion = utterance.isQuestion && (!isRunOn || index < 6 || /[?؟]/.test(text))
    if (!isAsserted({ ...utterance, isQuestion }, match)) continue
    return [
      createUtterance({ ...utterance, tokens: tokens.slice(0, index) }),
      ...splitClauses(
        createUtterance({ ...utterance, tokens: tokens.slice(index), isRollCall: false })
      ),
    ]
  }
  return [utterance]
}

export function createUtterances(
  segments: readonly Segment[],
  vocabulary: readonly string[]
): Utterance[] {
  const speakers = segments.map((segment) => segment.speaker).filter(isNamedSpeaker)
  const possibleNames = vocabulary.filter((term) => !/\d|\p{Lu}{2}/u.test(term))
  const sentences = tagNames(splitSentences(segments), new Set([...speakers, ...possibleNames]))
  return joinFragments(sentences, segments).map(createUtterance).flatMap(splitClauses)
}

export function listSegmentIndexes(...utterances: (Utterance | undefined)[]): number[] {
  return [...new Set(utterances.flatMap((utterance) => utterance?.segmentIndexes ?? []))]
}
