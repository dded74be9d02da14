import type { CueMatch } from '#src/pipeline/language/cues.ts'
import { slicePhrase } from '#src/pipeline/language/phrase.ts'
import { VOCATIVE_CUES } from './cues/meeting.ts'
import {
  containsName,
  countContentWords,
  followsPunctuation,
  listNames,
  matchCues,
} from './matching.ts'
import type { Utterance } from './utterances.ts'

/** A name that opens the utterance, stands beside `cue`, follows «يا» or is set off by punctuation. */
export function listAddressees(utterance: Utterance | undefined, cue?: CueMatch): string[] {
  if (!utterance) return []
  const { tokens, bodyIndex } = utterance
  const requested = cue && tokens[cue.startIndex - 1]?.name
  const opensRequest = cue && countContentWords(utterance, cue.endIndex) >= 2
  if (
    requested &&
    opensRequest &&
    !/^(to|with|for|from|ل|الي|مع|من)$/.test(tokens[cue.startIndex - 2]?.value ?? '')
  )
    return [requested]
  const addressee = tokens.find(({ name }, index) => {
    const nextWord = tokens[index + 1]?.value ?? ''
    if (!name || nextWord === "'s" || (nextWord === '@' && index > 0)) return false
    const isBesideCue = cue && index >= cue.startIndex && index <= cue.endIndex
    const isSetOff = followsPunctuation(utterance, index) || tokens[index - 1]?.value === 'يا'
    const opensClause =
      index <= bodyIndex ||
      (index <= bodyIndex + 2 &&
        /^(خلاص|خلص|لعد|عيل|اجل|ادن|يبقي|صافي|then)$/.test(tokens[index - 1]?.value ?? ''))
    return opensClause || isBesideCue || isSetOff || /^(you|انتي?|نت[اي])$/.test(nextWord)
  })
  if (addressee?.name) return [addressee.name]
  return listVocatives(utterance)
}

/** The last name that is certainly spoken to, and is not the subject or object of the sentence. */
export function listVocatives(utterance?: Utterance): string[] {
  if (!utterance || !containsName(utterance)) return []
  const { tokens, bodyIndex, isQuestion } = utterance
  const calledNames = matchCues(utterance, VOCATIVE_CUES).flatMap((cue) =>
    listNames(utterance, cue)
  )
  const vocative = tokens.findLast(({ name }, index) => {
    if (!name) return false
    const isOpen = index <= bodyIndex || followsPunctuation(utterance, index)
    const isClosed = index === tokens.length - 1 || followsPunctuation(utterance, index + 1)
    // In English, a name after a complete noun phrase has no other role.
    const followsObject = /(^| )(a|an|the) \S+( up)?$/.test(
      slicePhrase(utterance, index - 3, index).folded
    )
    return (
      calledNames.includes(name) ||
      (isOpen &&
        (isClosed ||
          isQuestion ||
          /^(you|انتي? |(can|could|would) (i|we|you)$)/.test(
            slicePhrase(utterance, index + 1, index + 3).folded
          ))) ||
      (isClosed && followsObject)
    )
  })
  return vocative?.name ? [vocative.name] : []
}
