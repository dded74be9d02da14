import { listChoices } from '@tadween/domain/minutes/values.ts'
import type { Column, CustomSection, Template } from '@tadween/domain/templates/types.ts'
import { z } from 'zod'
import { mergeCandidates } from '../candidates.ts'
import {
  listFillableColumns,
  listFillableSections,
  SUMMARY_SECTION_ID,
} from '../fillableSections.ts'
import { defineCitedList, defineQuestion, type Question } from './questions.ts'

type Entry = { lines: number[]; text?: string; values?: Record<string, string | null> }

function listChoiceValues(column: Column): string[] {
  return listChoices(column).map((choice) => choice.value)
}

function describeColumn(column: Column): string {
  if (column.type === 'text') return column.key
  return `${column.key} (${listChoiceValues(column).join('/') || column.type})`
}

function describeSection(section: CustomSection): string {
  const columns = listFillableColumns(section).map(describeColumn).join(', ')
  return `"${section.id}": ${section.hint?.en ?? section.heading.en}${columns && ` Values: ${columns}.`}`
}

function createSectionSchema(section: CustomSection): z.ZodType<Entry[]> {
  if (!('columns' in section)) return defineCitedList({ text: z.string() })
  const valueSchemas = listFillableColumns(section).map((column) => {
    const choices = listChoiceValues(column)
    return [column.key, (choices.length > 0 ? z.enum(choices) : z.string()).nullable()] as const
  })
  return defineCitedList({ values: z.object(Object.fromEntries(valueSchemas)) })
}

/** Sections and columns that the user or code fills are in neither the prompt nor the schema. */
export function createSectionsQuestion(template: Template): Question {
  const sections = listFillableSections(template).filter(({ id }) => id !== SUMMARY_SECTION_ID)
  return defineQuestion({
    prompt: [
      'Fill each of these lists from what was said, or leave it empty. An entry has "lines" and either "text" or its "values". Copy dates and times in their exact words.',
      ...sections.map(describeSection),
    ].join('\n'),
    schema: z.object(
      Object.fromEntries(sections.map((section) => [section.id, createSectionSchema(section)]))
    ),
    toCandidates: (answer, cite) =>
      mergeCandidates(
        ...Object.entries(answer).flatMap(([sectionId, entries]) =>
          cite(entries).map(({ segmentIndexes, text = '', values }) => {
            if (!values) return { sectionTexts: [{ sectionId, segmentIndexes, text }] }
            const spokenValues = Object.entries(values).map(
              ([key, value]) => [key, value ?? ''] as const
            )
            return {
              sectionValues: [
                { sectionId, segmentIndexes, values: Object.fromEntries(spokenValues) },
              ],
            }
          })
        )
      ),
  })
}
