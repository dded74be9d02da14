import type { Segment } from '@tadween/domain/records/transcript.ts'
import { hasCue } from '#src/pipeline/language/cues.ts'
import { isFunctionWord } from '#src/pipeline/language/functionWords.ts'
import { isGivenName } from '#src/pipeline/language/givenNames.ts'
import {
  createPhrase,
  parsePhrase,
  type Phrase,
  type Token,
} from '#src/pipeline/language/phrase.ts'
import { ATTENDANCE_CUES } from '#src/pipeline/language/procedureCues.ts'
import { CONTINUATION_CUES, HESITATIONS, UNFINISHED_CUES } from './cues/discourse.ts'
import { SELF_INTRODUCTION_CUES, TOPIC_CUES } from './cues/meeting.ts'
import { AMBIGUOUS_NAMES } from './cues/names.ts'

/** Token offsets refer to `text`. */
export interface Sentence {
  text: string
  tokens: readonly Token[]
  segmentIndexes: number[]
  speaker?: string
  isRollCall: boolean
}

const SENTENCE_BOUNDARY = /(?<=[.!?؟])(?<!(?:^|\s)(?:Dr|Mrs?|Ms|Prof|Eng|[ap]\.m|\p{L})\.)\s+/u
const SENTENCE_END = /[.!?؟]["»”]?\s*$/
/** A roll call starts within this many words of the recording. */
const ROLL_CALL_WORD_COUNT = 250
const MAX_UTTERANCE_WORD_COUNT = 80
/** A sentence does not end at a shorter pause, nor continue across a longer one. */
const MIN_PAUSE_MS = 120
const MAX_PAUSE_MS = 2500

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

export function splitSentences(segments: readonly Segment[]): Sentence[] {
  const sentences: Sentence[] = []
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
      const continuesList = sentences.at(-1)?.isRollCall === true && /^(و|and )/.test(phrase.folded)
      const isRollCall =
        isOpening &&
        (continuesList ||
          hasIntroduction(phrase) ||
          ATTENDANCE_CUES.some(([, cues]) => hasCue(phrase, cues)))
      if (isOpening && !isRollCall && sentences.some((sentence) => sentence.isRollCall)) {
        hasAgendaStarted = hasCue(phrase, TOPIC_CUES)
      }
      for (let start = 0; start < phrase.tokens.length; start += MAX_UTTERANCE_WORD_COUNT) {
        const tokens = phrase.tokens.slice(start, start + MAX_UTTERANCE_WORD_COUNT)
        sentences.push({
          text,
          tokens,
          segmentIndexes: [index],
          speaker: segment.speaker ?? undefined,
          isRollCall,
        })
      }
    }
  })
  return sentences
}

/** Rejoins a sentence that the recogniser split across segments. */
export function joinFragments(sentences: Sentence[], segments: readonly Segment[]): Sentence[] {
  const endedCount = segments.filter((segment) => SENTENCE_END.test(segment.text)).length
  const isPunctuated = endedCount > segments.length / 2
  const pausesMs = segments.map(
    (segment, index) => segment.startMs - (segments[index - 1]?.endMs ?? 0)
  )
  const hasMeasuredPauses =
    pausesMs.filter((pauseMs) => pauseMs > MIN_PAUSE_MS).length > segments.length / 2

  function isContinuation(first: Sentence, second: Sentence): boolean {
    const pauseMs =
      (segments[second.segmentIndexes[0] ?? 0]?.startMs ?? 0) -
      (segments[first.segmentIndexes.at(-1) ?? 0]?.endMs ?? 0)
    if (first.speaker !== second.speaker || pauseMs > MAX_PAUSE_MS) return false
    if (first.tokens.length + second.tokens.length > MAX_UTTERANCE_WORD_COUNT) return false
    if (SENTENCE_END.test(first.text)) return false
    return (
      isPunctuated ||
      (hasMeasuredPauses && pauseMs < MIN_PAUSE_MS) ||
      hasCue(createPhrase(first.tokens.slice(-5)), UNFINISHED_CUES) ||
      hasCue(createPhrase(second.tokens.slice(0, 4)), CONTINUATION_CUES)
    )
  }

  const joined: Sentence[] = []
  for (const sentence of sentences) {
    const previous = joined.at(-1)
    if (!previous || !isContinuation(previous, sentence)) {
      joined.push({ ...sentence })
      continue
    }
    const offset = previous.text.length + 1
    const tokens = sentence.tokens.map((token) => ({
      ...token,
      start: token.start + offset,
      end: token.end + offset,
    }))
    previous.text += ` ${sentence.text}`
    previous.tokens = [...previous.tokens, ...tokens]
    previous.segmentIndexes = [...previous.segmentIndexes, ...sentence.segmentIndexes]
    previous.isRollCall ||= sentence.isRollCall
  }
  return joined
}
