import { getTemplate } from '@tadween/domain/templates/catalogue.ts'
import { detectTextDirection, getLanguageDirection } from '@tadween/domain/text/direction.ts'
import type { StepContext, StepOutputs } from '../analysisTypes.ts'
import { isFunctionWord } from '../language/functionWords.ts'
import { parsePhrase } from '../language/phrase.ts'

const MAX_TITLE_WORD_COUNT = 10

/** Without a title in the output language, the template's name serves. */
export function createTitle({ input, getOutput }: StepContext): StepOutputs['title'] {
  const { outputLanguage } = getOutput('detect_language')
  const { titles, topics, points, decisions } = getOutput('summarise')
  const candidate = [
    ...titles,
    ...topics,
    ...decisions,
    ...points.filter((point) => point.isKey),
  ].find(
    ({ text, needsReview }) =>
      !needsReview && detectTextDirection(text) === getLanguageDirection(outputLanguage)
  )
  const title = candidate?.text ?? getTemplate(input.templateId).name[outputLanguage]
  const { tokens } = parsePhrase(title)
  if (tokens.length <= MAX_TITLE_WORD_COUNT) return { title: title.replace(/\.$/, '') }
  const lastWord = tokens
    .slice(0, MAX_TITLE_WORD_COUNT)
    .findLast(({ value }) => !isFunctionWord(value))
  return { title: `${title.slice(0, lastWord?.end)}…` }
}
