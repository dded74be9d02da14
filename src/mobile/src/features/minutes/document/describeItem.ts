import type { Language } from '@tadween/domain/language.ts'
import {
  getItemValue,
  listItemColumns,
  type ItemColumn,
} from '@tadween/domain/minutes/itemColumns.ts'
import type { Item } from '@tadween/domain/minutes/items.ts'
import { formatValue } from '@tadween/domain/minutes/values.ts'
import { getAttendanceStatusLabel } from '@tadween/domain/templates/labels.ts'
import type { Section } from '@tadween/domain/templates/types.ts'
import type { IconName } from '#src/components/Icon.tsx'
import type { Tone } from '#src/theme/tokens.ts'

export interface ItemDescription {
  title: string
  status?: { label: string; tone: Tone }
  /** Short values that need no label, shown on one line. */
  facts: { text: string; icon?: IconName }[]
  details: { label: string; text: string; tone?: Tone }[]
  /** The labels of the values that are still to be filled. */
  missingLabels: string[]
}

const FACT_KEYS = ['role', 'jobTitle', 'entity', 'outcome', 'result', 'owner', 'due', 'dueTime']
const FACT_ICONS: Record<string, IconName> = { owner: 'user', due: 'calendar', dueTime: 'clock' }
const EXPECTED_KEYS = ['name', 'text', 'owner', 'due']

export function getChoiceTone(column: ItemColumn, value: string): Tone | undefined {
  const tone = column.choices?.find((choice) => choice.value === value)?.tone
  return tone && (tone === 'positive' ? 'primary' : 'warning')
}

export function describeItem(
  section: Section,
  item: Item,
  language: Language,
  decisionLabels?: ReadonlyMap<string, string>
): ItemDescription {
  const description: ItemDescription = { title: '', facts: [], details: [], missingLabels: [] }
  const columns = listItemColumns(section)
  const titleColumn = columns.find(({ type }) => type === 'text' || type === 'decision')
  const isTable = section.kind === 'table'
  if (item.status) {
    description.status = {
      label: getAttendanceStatusLabel({ ...item, status: item.status }, language),
      tone: item.status === 'present' || item.status === 'remote' ? 'primary' : 'neutral',
    }
  }

  function addFact(text: string, icon?: IconName) {
    const lastFact = description.facts.at(-1)
    if (lastFact && !lastFact.icon && !icon) lastFact.text += ` · ${text}`
    else description.facts.push({ text, icon })
  }

  for (const column of columns) {
    const { key, type, subtype } = column
    const label = column.label[language]
    const value = getItemValue(item, key)
    const text = value && formatValue(column, value, language, decisionLabels)
    if (!text) {
      const isExpected = isTable ? column.valueOrigin !== 'computed' : EXPECTED_KEYS.includes(key)
      if (isExpected) description.missingLabels.push(label)
    } else if (column === titleColumn) description.title = text
    else if (isTable) description.details.push({ label, text, tone: getChoiceTone(column, value) })
    else if (FACT_KEYS.includes(key)) addFact(text, FACT_ICONS[key])
    else if (subtype === 'count') addFact(`${label} ${text}`)
    else if (key === 'priority' && value === 'high') addFact(text, 'flag')
    else if (type === 'text' && !subtype) description.details.push({ label, text })
  }
  return description
}
