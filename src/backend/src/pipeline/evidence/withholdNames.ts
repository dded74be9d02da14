import type { Segment } from '@tadween/domain/records/transcript.ts'
import { isFunctionWord } from '../language/functionWords.ts'
import { isGivenName } from '../language/givenNames.ts'
import { getNameKey, listNameKeys } from '../language/names.ts'
import { parsePhrase } from '../language/phrase.ts'
import type { VerifiedCandidates } from './verifyCandidates.ts'

const PLACEHOLDER = '[…]'

function replaceNames(text: string, allowedKeys: ReadonlySet<string>): string {
  return parsePhrase(text).tokens.reduceRight((result, { value, start, end }) => {
    const word = value.replace(/'s$/, '')
    const name = [word, word.replace(/^(و(?!جود)|[بل])/, '')].find(isGivenName)
    if (!name || isFunctionWord(word) || allowedKeys.has(getNameKey(name))) return result
    const rest = result
      .slice(end - (value.length - word.length))
      .replace(/^ (\p{Lu}\p{Ll}+|\[…\])/u, '')
    return result.slice(0, start + word.length - name.length) + PLACEHOLDER + rest
  }, text)
}

/** Replaces, in every text, the listed given names of people who did not attend. */
export function withholdNames(
  candidates: VerifiedCandidates,
  segments: readonly Segment[]
): VerifiedCandidates {
  const allowedNames = new Set([
    ...candidates.people.flatMap(({ name, status }) => (status === 'mentioned' ? [] : name)),
    ...segments.flatMap((segment) => segment.speaker ?? []),
  ])
  const allowedKeys = new Set([...allowedNames].flatMap(listNameKeys))
  return JSON.parse(JSON.stringify(candidates), (key, value) => {
    if (typeof value !== 'string') return value
    const text = replaceNames(value, allowedKeys)
    return key === 'owner' && text !== value ? undefined : text
  })
}
