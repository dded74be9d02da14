import { tokenizeText } from '@tadween/domain/text/normalize.ts'
import type { TimedText } from '#src/ai/speech/SpeechRecognizer.ts'
import { endsSentence, joinFragments, splitFragments } from './groupIntoSentences.ts'

const MIN_PAUSE_MS = 700

/** Whole phrases, in normalised spelling. */
const CREDIT_PATTERNS = [
  /^(لا تنس(ي|وا) )?(اشتركوا|الاشتراك) (في |ب)القناه$/,
  /^شكرا( لكم)? (علي ال|لل)مشاهده$/,
  /^ترجمه نانسي قنقر$/,
  /^(موسيقي|music)$/,
  /^(thank you|thanks)( so much| very much)? for watching$/,
  /^(please )?(like and )?subscribe( to (my|our|the) channel)?$/,
  /^(subtitles|subs|captions) by /,
]

function isSubtitleCredit(phrase: TimedText[]): boolean {
  const normalizedText = tokenizeText(joinFragments(phrase).text).join(' ')
  return CREDIT_PATTERNS.some((pattern) => pattern.test(normalizedText))
}

/**
 * Models trained on subtitles write their closing lines over music, noise and silence. The same
 * words inside a longer sentence are kept.
 */
export function removeSubtitleCredits(fragments: TimedText[]): TimedText[] {
  const removeCredits = (phrases: TimedText[][]) =>
    phrases.filter((phrase) => !isSubtitleCredit(phrase))
  return removeCredits(splitFragments(fragments, endsSentence)).flatMap((sentence) =>
    removeCredits(
      splitFragments(sentence, (previous, next) => next.startMs - previous.endMs >= MIN_PAUSE_MS)
    ).flat()
  )
}
