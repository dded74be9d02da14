import type { LocalizedText } from '@tadween/domain/language.ts'
import { TEMPLATES } from '@tadween/domain/templates/catalogue.ts'
import type { Template } from '@tadween/domain/templates/types.ts'
import { normalizeText, tokenizeText } from '@tadween/domain/text/normalize.ts'

/** Searches both languages. Matches in the name come before those in the description or sections. */
export function searchTemplates(query: string): readonly Template[] {
  const words = tokenizeText(query).map((word) => word.replace(/^ال(?=...)/, ''))
  if (words.length === 0) return TEMPLATES
  function hasEveryWord(texts: LocalizedText[]): boolean {
    const text = normalizeText(texts.flatMap(({ ar, en }) => [ar, en]).join(' '))
    return words.every((word) => text.includes(word))
  }
  return [
    ...new Set([
      ...TEMPLATES.filter(({ name }) => hasEveryWord([name])),
      ...TEMPLATES.filter(({ name, description, sections }) =>
        hasEveryWord([name, description, ...sections.map(({ heading }) => heading)])
      ),
    ]),
  ]
}
