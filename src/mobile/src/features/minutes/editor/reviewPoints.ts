import type { Language } from '@tadween/domain/language.ts'
import { listItemColumns } from '@tadween/domain/minutes/itemColumns.ts'
import {
  getCollection,
  getFields,
  IDENTITY_GROUP,
  listItems,
} from '@tadween/domain/minutes/items.ts'
import type { ReviewEntry } from '@tadween/domain/minutes/review.ts'
import { formatValue } from '@tadween/domain/minutes/values.ts'
import type { MinutesWarning } from '@tadween/domain/minutes/warnings.ts'
import { IDENTITY_COLUMNS } from '@tadween/domain/templates/labels.ts'
import type { TFunction } from 'i18next'
import { describeItem } from '../document/describeItem.ts'
import { getDecisionLabels, isCalculated } from '../document/documentRows.ts'
import type { MinutesView } from '../useMinutesView.ts'
import { createEmptyTarget, type EditTarget } from './TargetSheet.tsx'

/** A marked value, which the user can confirm, or a warning, which only an edit clears. */
export type ReviewPoint = ReviewEntry | MinutesWarning

export function describeReviewPoint(
  point: ReviewPoint,
  view: MinutesView,
  language: Language,
  t: TFunction
): { title: string; subtitle?: string } {
  if ('code' in point) return { title: point.message[language] }
  const flagLabels = point.flags.map((flag) => t(`minutes.flags.${flag}`))
  const joinLabels = (...labels: (string | undefined)[]) =>
    [...labels, ...flagLabels].filter(Boolean).join(' · ')
  if ('item' in point) {
    const { title, status, details } = describeItem(point.section, point.item, language)
    return {
      title: title || (details[0]?.text ?? ''),
      subtitle: joinLabels(status?.label ?? point.section.heading[language]),
    }
  }
  const section = view.template.sections.find(({ id }) => id === point.group)
  const columns = section ? listItemColumns(section) : Object.values(IDENTITY_COLUMNS)
  const column = columns.find(({ key }) => key === point.key)
  const value = getFields(view.minutes, point.group)[point.key]?.value ?? ''
  return {
    title:
      (column && formatValue(column, value, language, getDecisionLabels(view))) ||
      t('minutes.notSet'),
    subtitle: joinLabels(column?.label[language]),
  }
}

/** Where the user can resolve `point`. Null for a section that is calculated from others. */
export function findReviewTarget(
  point: ReviewPoint,
  { template, minutes }: MinutesView
): EditTarget | null {
  if ('item' in point) return point
  if ('group' in point) return { group: point.group, focusedKey: point.key }
  const section = template.sections.find(({ id }) => id === point.sectionId)
  if (!section || isCalculated(section)) return null
  if (point.code === 'decisions_without_quorum')
    return { group: IDENTITY_GROUP, focusedKey: 'memberCount' }
  const item = listItems(minutes, getCollection(section)).find(({ id }) => id === point.itemId)
  return item ? { section, item } : createEmptyTarget(section)
}
