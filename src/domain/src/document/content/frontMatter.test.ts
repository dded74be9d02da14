import { expect, it } from 'vitest'
import { createFieldValues, createSource } from '../../../test/documentSources.ts'
import { createContext } from './context.ts'
import { buildFrontMatter } from './frontMatter.ts'

it.each([
  ['department-council', 'ar', 'عُقدت جلسة يوم الخميس'],
  ['department-council', 'en', 'The session was held on Thursday'],
])('opens %s in %s without a blank when no body is named', (templateId, language, expectedText) => {
  const identity = createFieldValues({ gregorianDate: '2027-01-07', startTime: '10:00' })
  const context = createContext(createSource(templateId, language, { identity }))
  expect(buildFrontMatter(context).at(-1).spans[0].text).toContain(expectedText)
})
