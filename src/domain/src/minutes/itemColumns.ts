import type { LocalizedText } from '../language.ts'
import {
  ACTION_COLUMN_LABELS,
  ATTENDANCE_COLUMN_LABELS,
  ATTENDANCE_STATUS_LABELS,
  createChoices,
  DECISION_COLUMN_LABELS,
  OUTCOME_LABELS,
  PRIORITY_LABELS,
  VOTE_COUNT_KEYS,
  VOTE_COUNT_LABELS,
  VOTE_RESULT_LABELS,
} from '../templates/labels.ts'
import type { Column, Section } from '../templates/types.ts'
import type { Item } from './items.ts'

/** One editable value of an item or of a field group. */
export interface ItemColumn extends Column {
  /** Narrows `type`. A `count` is a non-negative integer, and a `flag` is `true` or empty. */
  subtype?: 'line' | 'paragraph' | 'person' | 'role' | 'agendaItem' | 'count' | 'flag'
  isRequired?: boolean
}

const LABELS = {
  agendaText: { ar: 'البند', en: 'Item' },
  agendaItemId: { ar: 'بند جدول الأعمال', en: 'Agenda item' },
  decisionId: { ar: 'تنفيذًا لـ', en: 'Arises from' },
  isOtherBusiness: { ar: 'مما يستجد من أعمال', en: 'Any other business' },
  isFeminine: { ar: 'بصيغة المؤنث', en: 'Feminine forms in Arabic' },
  isNonMember: { ar: 'من غير الأعضاء، خارج النصاب', en: 'Not a member, outside the quorum' },
}
const FLAG_KEYS = ['isOtherBusiness', 'isFeminine', 'isNonMember'] as const
const VOTE_KEYS = ['result', ...VOTE_COUNT_KEYS] as const

function defineColumn(
  key: string,
  label: LocalizedText,
  options?: Partial<ItemColumn>
): ItemColumn {
  return { key, label, type: options?.choices ? 'choice' : 'text', valueOrigin: 'ai', ...options }
}

function defineFlag(key: (typeof FLAG_KEYS)[number]): ItemColumn {
  return defineColumn(key, LABELS[key], { type: 'boolean', subtype: 'flag' })
}

const TEXT = defineColumn('text', DECISION_COLUMN_LABELS.text, { subtype: 'paragraph' })
const AGENDA_ITEM = defineColumn('agendaItemId', LABELS.agendaItemId, { subtype: 'agendaItem' })

/** In form order. The first column holds the item's main text. */
export function listItemColumns(section: Section): readonly ItemColumn[] {
  switch (section.kind) {
    case 'fields':
    case 'table':
      return section.columns
    case 'paragraph':
    case 'list':
      return [TEXT]
    case 'agenda':
      return [{ ...TEXT, label: LABELS.agendaText }, defineFlag('isOtherBusiness')]
    case 'discussions':
      return [TEXT, AGENDA_ITEM]
    case 'attendance':
      return [
        defineColumn('name', ATTENDANCE_COLUMN_LABELS.name, { subtype: 'line' }),
        defineColumn('status', ATTENDANCE_COLUMN_LABELS.status, {
          choices: createChoices(ATTENDANCE_STATUS_LABELS),
          isRequired: true,
        }),
        defineColumn('role', ATTENDANCE_COLUMN_LABELS.role, { subtype: 'role' }),
        ...section.optionalColumns.map((key) => defineColumn(key, ATTENDANCE_COLUMN_LABELS[key])),
        defineFlag('isFeminine'),
        defineFlag('isNonMember'),
      ]
    case 'decisions':
      return [
        TEXT,
        AGENDA_ITEM,
        defineColumn('outcome', DECISION_COLUMN_LABELS.outcome, {
          choices: createChoices(OUTCOME_LABELS),
        }),
        defineColumn('result', DECISION_COLUMN_LABELS.vote, {
          choices: createChoices(VOTE_RESULT_LABELS),
        }),
        ...VOTE_COUNT_KEYS.map((key) =>
          defineColumn(key, VOTE_COUNT_LABELS[key], { type: 'number', subtype: 'count' })
        ),
        ...section.optionalColumns.map((key) => defineColumn(key, DECISION_COLUMN_LABELS[key])),
      ]
    case 'actions':
      return [
        { ...TEXT, label: ACTION_COLUMN_LABELS.text },
        defineColumn('owner', ACTION_COLUMN_LABELS.owner, { subtype: 'person' }),
        defineColumn('due', ACTION_COLUMN_LABELS.due, { type: 'date' }),
        ...section.optionalColumns
          .filter((key) => key !== 'priority')
          .map((key) =>
            defineColumn(key, ACTION_COLUMN_LABELS[key], {
              type: key === 'dueTime' ? 'time' : 'text',
            })
          ),
        defineColumn('priority', ACTION_COLUMN_LABELS.priority, {
          choices: createChoices(PRIORITY_LABELS),
          isRequired: true,
        }),
        defineColumn('decisionId', LABELS.decisionId, { type: 'decision' }),
      ]
  }
}

/** The canonical value of the column `key`, or ''. */
export function getItemValue(item: Item, key: string): string {
  const values: Record<string, unknown> = item.cells ?? { ...item, ...item.vote }
  return values[key] === false ? '' : String(values[key] ?? '')
}

/** `value` is canonical. An empty value removes an optional property. */
export function setItemValue(item: Item, key: string, value: string): Item {
  if (item.cells) {
    const { [key]: _, ...cells } = item.cells
    return { ...item, cells: value ? { ...item.cells, [key]: value } : cells }
  }
  if (VOTE_KEYS.some((voteKey) => voteKey === key)) {
    const voteValue = key === 'result' ? value : Number(value)
    const vote = { ...item.vote, [key]: value ? voteValue : undefined }
    const hasVote = Object.values(vote).some((entry) => entry !== undefined)
    return { ...item, vote: hasVote ? vote : undefined }
  }
  if (key === 'text' || key === 'name') return { ...item, [key]: value }
  const isFlag = FLAG_KEYS.some((flagKey) => flagKey === key)
  return { ...item, [key]: value ? isFlag || value : undefined }
}
