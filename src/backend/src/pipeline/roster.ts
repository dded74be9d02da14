import type { AnalysisInput } from './analysisTypes.ts'
import type { VerifiedCandidates } from './evidence/verifyCandidates.ts'
import { memoizeByWord } from './language/memoizeByWord.ts'
import { createNameMatcher, isNamedSpeaker, listNameKeys } from './language/names.ts'

/**
 * Returns a function that gives the full form of a spoken name, from the user's vocabulary, the
 * speakers and the names heard. A name that fits several people stays as it was spoken.
 */
export function createNameResolver(input: AnalysisInput, people: VerifiedCandidates['people']) {
  const names = new Set([
    ...input.segments.map((segment) => segment.speaker).filter(isNamedSpeaker),
    ...input.vocabulary,
    ...people.filter((person) => person.status !== 'mentioned').map((person) => person.name),
  ])
  const findForms = createNameMatcher(names)
  const countWords = (name: string) => listNameKeys(name).length
  const findFullNames = createNameMatcher(
    [...names].filter(
      (name) =>
        findForms(name).sort((first, second) => countWords(second) - countWords(first))[0] === name
    )
  )
  return memoizeByWord((spokenName) => {
    const [fullName, ...otherNames] = findFullNames(spokenName)
    return (otherNames.length === 0 && fullName ? fullName : spokenName).trim()
  })
}
