import type { Segment } from '@tadween/domain/records/transcript.ts'
import { getDurationMs } from '#src/ai/speech/ranges.ts'
import { interpolateTimeMs } from '../interpolateTimeMs.ts'

const MAX_SENTENCE_MS = 14_000
const MAX_PAUSE_MS = 2500
/** Arabic often joins whole sentences with commas. */
const MAX_COMMA_PAUSE_MS = 1200
/** When a long sentence is cut, a comma or a central position is worth a pause of this length. */
const COMMA_BONUS_MS = 400
const CENTER_BONUS_MS = 300

/** A full stop after a title or an initial, such as "Dr." or «د.», ends no sentence. */
const TERMINATOR = String.raw`(?:(?<!\b(?:Mr|Mrs|Ms|Dr|Prof|Eng|St|vs)|(?:^|[\s.])و?\p{L})\.|[?!؟])`
const SENTENCE_END = new RegExp(`${TERMINATOR}$`, 'u')
const CLAUSE_END = /[,،؛;]$/
const SENTENCE_BOUNDARY = new RegExp(String.raw`(?<=${TERMINATOR})(?=\s)`, 'u')
/** Models often write these as words, but Arabic spelling joins them to the next Arabic word. */
const DETACHED_PREFIX = /(?<=^| )(و|[وب]?ال|لل) (?=[ء-ي])/g

export function endsSentence({ text }: Segment): boolean {
  return SENTENCE_END.test(text)
}

export function splitFragments(
  fragments: Segment[],
  isBoundary: (previous: Segment, next: Segment) => boolean
): Segment[][] {
  const groups: Segment[][] = []
  fragments.forEach((fragment, index) => {
    if (index === 0 || isBoundary(fragments[index - 1]!, fragment)) groups.push([])
    groups.at(-1)?.push(fragment)
  })
  return groups
}

/** `fragments` must not be empty. */
export function joinFragments(fragments: Segment[]): Segment {
  const text = fragments
    .map((fragment) => fragment.text)
    .join(' ')
    .replace(DETACHED_PREFIX, '$1')
  return { ...fragments[0]!, endMs: fragments.at(-1)!.endMs, text }
}

/** Shares the fragment's time among its sentences by their length in characters. */
function splitAtSentenceEnds(fragment: Segment): Segment[] {
  let offset = 0
  return fragment.text.split(SENTENCE_BOUNDARY).map((sentence) => ({
    startMs: interpolateTimeMs(fragment, offset),
    endMs: interpolateTimeMs(fragment, (offset += sentence.length)),
    text: sentence.trim(),
  }))
}

function limitDuration(fragments: Segment[]): Segment[] {
  const sentence = joinFragments(fragments)
  if (fragments.length === 1 || getDurationMs(sentence) <= MAX_SENTENCE_MS) return [sentence]
  const cutScores = fragments.slice(1).map((next, index) => {
    const previous = fragments[index]!
    const position = (index + 1) / fragments.length
    const commaBonusMs = CLAUSE_END.test(previous.text) ? COMMA_BONUS_MS : 0
    return (
      next.startMs - previous.endMs + commaBonusMs + CENTER_BONUS_MS * 4 * position * (1 - position)
    )
  })
  const cutIndex = cutScores.indexOf(Math.max(...cutScores)) + 1
  return [fragments.slice(0, cutIndex), fragments.slice(cutIndex)].flatMap(limitDuration)
}

/**
 * Turns a recogniser's words, phrases or whole windows into segments of about one sentence. Text
 * without punctuation is cut at its longest pauses.
 */
export function groupIntoSentences(fragments: Segment[]): Segment[] {
  return splitFragments(
    fragments.flatMap((fragment) =>
      fragment.isUnclear ? fragment : splitAtSentenceEnds(fragment)
    ),
    (previous, next) =>
      Boolean(previous.isUnclear || next.isUnclear) ||
      endsSentence(previous) ||
      next.startMs - previous.endMs >
        (CLAUSE_END.test(previous.text) ? MAX_COMMA_PAUSE_MS : MAX_PAUSE_MS)
  ).flatMap(limitDuration)
}
