import type { SourceRange } from '@tadween/domain/primitives.ts'
import type { Segment } from '@tadween/domain/records/transcript.ts'
import { tokenizeText } from '@tadween/domain/text/normalize.ts'
import { findLoopStart } from '#src/ai/speech/findLoopStart.ts'
import type { Recognition } from '#src/ai/speech/SpeechRecognizer.ts'
import { removeSubtitleCredits } from './removeSubtitleCredits.ts'

const MIN_LOOP_WORD_COUNT = 12
/** People say two to three words a second. */
const MAX_MS_PER_WORD = 2500

/** Returns a window's fragments, or one unclear fragment if its text cannot be trusted. */
export function reviewRecognition(
  { segments, outcome }: Recognition,
  windowRange: SourceRange
): Segment[] {
  if (outcome === 'no_speech') return []
  const fragments = removeSubtitleCredits(
    segments
      .map((segment) => ({ ...segment, text: segment.text.trim() }))
      .filter(({ text }) => /[\p{L}\p{N}%$&]/u.test(text))
  )
  const words = fragments.flatMap(({ text }) => text.split(/\s+/))
  const loopStart = findLoopStart(
    words.map((word) => tokenizeText(word).join()),
    MIN_LOOP_WORD_COUNT
  )
  const isSparse = windowRange.endMs > (words.length + 2) * MAX_MS_PER_WORD
  if (outcome === 'complete' && loopStart < 0 && !isSparse) return fragments
  const text = (loopStart < 0 ? words : words.slice(0, loopStart)).join(' ')
  return [{ ...windowRange, text, isUnclear: true }]
}
