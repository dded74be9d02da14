import type { Segment } from '@tadween/domain/records/transcript.ts'
import type { Cues } from '@tadween/domain/templates/types.ts'
import { interpolateTimeMs } from '../interpolateTimeMs.ts'
import { compileCues, compilePhrases, hasCue } from '../language/cues.ts'
import { parsePhrase } from '../language/phrase.ts'
import { listContentWords } from '../language/stems.ts'

const OFF_RECORD_CUES = compileCues(`
  (خارج|برا|بره|بعيد[ا] عن) ال(محضر|تسجيل), (مش|مو|مب|ليس|ماشي|ما هو) للمحضر
  (لا|ما|بلاش|بدون ما) (ت|ن)(سجل|كتب|دون|ثبت|حط)* ... (في ال|بال|فال)محضر, (مت|مات)(سجل|كتب)*ش ... المحضر
  لا ت(سجل|كتب|دون)[وا|ون|ي] (هذا|هذي|هذه|هاي|هالكلام|هالحكي), لا ت(سجل|كتب|دون)(وها|ها|يها|ونها)
  off [the] record, not for the (minutes|record), (don't|do not) (minute|record) (this|that|it)
  (keep|leave) ... out of the (minutes|notes), (don't|do not) (put|write) ... in the (minutes|notes), not to be minuted
`)
const ON_RECORD_CUES = compileCues(`
  (نرجع|نعود|رجعنا|عدنا|نرجعو|منرجع) (للمحضر|للتسجيل|(إلى|على) ال(محضر|تسجيل)), back on [the] record, back to the minutes, on the record again
`)
const RETROSPECTIVE_CUES = compileCues(`
  that was, what i [just] said, (that's|that is) off, (minute|record|keep|leave|put) that, (اللي|ما) (قلته|حكيته|ذكرته|سبق), كان خارج
`)

const MAX_OFF_RECORD_SEGMENT_COUNT = 60
const MAX_UNCLOSED_SEGMENT_COUNT = 8
/** A declaration with no more content words than this holds no remark itself. */
const DECLARATION_WORD_COUNT = 4

/** Only pasted text is longer than this. Cutting it bounds the work and the prompt for one item. */
const SEGMENT_PART_PATTERN = /\S.{0,599}$|\S.{200,598}[.!?؟،](?!\S)|\S.{0,599}(?!\S)|\S{1,600}/gs

function splitLongSegment(segment: Segment): Segment[] {
  const parts = [...segment.text.matchAll(SEGMENT_PART_PATTERN)]
  if (parts.length < 2) return [segment]
  return parts.map(({ 0: part, index }) => ({
    ...segment,
    text: part,
    startMs: interpolateTimeMs(segment, index),
    endMs: interpolateTimeMs(segment, index + part.length),
  }))
}

/**
 * Empties the text of unclear segments and of remarks declared off the record. Such a remark lasts
 * until the meeting returns to the record, or else to the end of the speaker's turn.
 */
export function selectRecordedSpeech(
  transcript: readonly Segment[],
  excludedCues?: Cues
): Segment[] {
  const segments = transcript.flatMap(splitLongSegment)
  const phrases = segments.map((segment) => parsePhrase(segment.text))
  const isExcluded = segments.map((segment) => segment.isUnclear === true)
  phrases.forEach((phrase, index) => {
    if (!hasCue(phrase, OFF_RECORD_CUES)) return
    const following = phrases.slice(index + 1, index + MAX_OFF_RECORD_SEGMENT_COUNT)
    const resumeOffset = following.findIndex((later) => hasCue(later, ON_RECORD_CUES))
    const isBare = listContentWords(phrase).length <= DECLARATION_WORD_COUNT
    if (resumeOffset >= 0) isExcluded.fill(true, index, index + 1 + resumeOffset)
    else if (isBare && hasCue(phrase, RETROSPECTIVE_CUES)) {
      isExcluded.fill(true, Math.max(0, index - 1), index + 1)
    } else {
      const speaker = segments[index]?.speaker
      let length = isBare ? 2 : 1
      while (speaker && segments[index + length]?.speaker === speaker) {
        if (++length === MAX_UNCLOSED_SEGMENT_COUNT) break
      }
      isExcluded.fill(true, index, index + length)
    }
  })
  const exclusions = excludedCues && compilePhrases([...excludedCues.ar, ...excludedCues.en])
  const removeExcluded = (text: string) =>
    exclusions
      ? text.replace(/[^.!?؟]+[.!?؟]*/g, (sentence) =>
          hasCue(parsePhrase(sentence), exclusions) ? '' : sentence
        )
      : text
  return segments.map((segment, index) => ({
    ...segment,
    text: isExcluded[index] ? '' : removeExcluded(segment.text),
  }))
}
