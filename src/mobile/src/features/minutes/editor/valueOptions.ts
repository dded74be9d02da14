import { listAgendaItems } from '@tadween/domain/document/content/topics.ts'
import type { ItemColumn } from '@tadween/domain/minutes/itemColumns.ts'
import { hasText } from '@tadween/domain/minutes/sectionValues.ts'
import { ROLES } from '@tadween/domain/templates/shared/roles.ts'
import { normalizeText } from '@tadween/domain/text/normalize.ts'
import { truncateText } from '@tadween/domain/text/truncate.ts'
import type { SelectOption } from '#src/components/Select.tsx'
import { getDecisionLabels } from '../document/documentRows.ts'
import type { MinutesView } from '../useMinutesView.ts'

const MAX_OPTION_LENGTH = 120
const MAX_SUGGESTED_NAME_COUNT = 6

/** The agenda items or the decisions that a column can link to. */
export function listLinkOptions(column: ItemColumn, view: MinutesView): SelectOption<string>[] {
  const getExcerpt = (text: string) => truncateText(text, MAX_OPTION_LENGTH)
  if (column.subtype === 'agendaItem') {
    return listAgendaItems(view.minutes).map(({ id, text }) => ({
      value: id,
      label: getExcerpt(text),
    }))
  }
  const labels = getDecisionLabels(view)
  return view.minutes.decisions.filter(hasText).map(({ id, text }) => ({
    value: id,
    label: labels.get(id) ?? '',
    description: getExcerpt(text),
  }))
}

/** The attendees whose name contains `input`, or any of them once `input` is a full name. */
export function listSuggestedNames({ minutes }: MinutesView, input: string): string[] {
  const names = [...new Set(minutes.attendees.flatMap(({ name }) => name.trim() || []))]
  const query = names.includes(input) ? '' : normalizeText(input)
  return names
    .filter((name) => normalizeText(name).includes(query))
    .filter((name, index) => index < MAX_SUGGESTED_NAME_COUNT || name === input)
}

export function listRoleLabels({ template, minutes }: MinutesView, isFeminine: boolean): string[] {
  const { signatureRoles } = template
  const generalRoles = [ROLES.chair, ROLES.member, ROLES.secretary].filter(
    ({ holder }) => !signatureRoles.some((role) => role.holder === holder)
  )
  return [...signatureRoles, ...generalRoles].map(
    ({ label, feminineArabicLabel }) =>
      (isFeminine && minutes.language === 'ar' && feminineArabicLabel) || label[minutes.language]
  )
}

/** The other gender's form of a known Arabic role. Any other role is returned unchanged. */
export function inflectRole({ template }: MinutesView, role: string, isFeminine: boolean): string {
  const knownRole = [...template.signatureRoles, ...Object.values(ROLES)].find(
    ({ label, feminineArabicLabel }) => label.ar === role || feminineArabicLabel === role
  )
  return (isFeminine ? knownRole?.feminineArabicLabel : knownRole?.label.ar) ?? role
}
