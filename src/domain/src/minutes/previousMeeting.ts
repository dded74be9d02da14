import { getTaskId } from '../ids.ts'
import type { Language } from '../language.ts'
import type { Task } from '../records/task.ts'
import { normalizeDigits } from '../text/normalize.ts'
import {
  FOLLOW_UP_SECTION_ID,
  getFields,
  IDENTITY_GROUP,
  listItems,
  setFields,
  setItems,
  type Item,
} from './items.ts'
import { matchItems } from './matchItems.ts'
import { addHeardValues, toMatchCandidates } from './mergeMinutes.ts'
import type { Minutes } from './schema.ts'
import { hasText } from './sectionValues.ts'
import { copyForTranslation } from './translation.ts'

/** The fields that hold from one meeting of a body to the next, by field group. */
// prettier-ignore
const STANDING_FIELD_KEYS: Record<string, string[]> = {
  [IDENTITY_GROUP]: ['bodyName', 'sessionNumber', 'venue', 'chairName', 'secretaryName', 'classification', 'memberCount', 'quorumRule'],
  'academic-term': ['college', 'academicYear', 'semester'],
  'school-details': ['educationDirectorate', 'schoolStage', 'semester'],
  'case-details': ['caseCode'],
  mandate: ['formingInstrument', 'supervisingEntity', 'remit', 'urgency', 'dueDate'],
  tender: ['tenderName', 'tenderNumber', 'formingInstrument', 'openingDate', 'estimate'],
  'council-term': ['term'],
  contract: ['project', 'contractNumber', 'contractor', 'contractValue', 'formingInstrument'],
  'contract-period': ['siteHandover', 'contractEnd', 'extensionDays', 'actualEnd'],
  company: ['companyName', 'commercialRegister'],
  vacancy: ['jobTitle', 'vacancyNumber', 'vacancyCount'],
}
const STANDING_TABLE_IDS = ['parties', 'selection-criteria']
/** These are claims about this meeting, which the previous one cannot support. */
const UNCONFIRMED_FIELD_KEYS = ['venue', 'chairName', 'secretaryName']

const FOLLOW_UP_STATUSES = { open: 'not_started', in_progress: 'in_progress', done: 'done' }

/** Advances the first number that is not a year. Returns '' for a session named in words. */
export function getNextSessionNumber(sessionNumber: string): string {
  const text = normalizeDigits(sessionNumber.trim())
  const nextText = text.replace(/^\d+$|(?<!\d)\d{1,3}(?!\d)/, (digits) =>
    String(Number(digits) + 1).padStart(digits.length, '0')
  )
  return nextText === text ? '' : nextText.replace(/(\d)(st|nd|rd|th)\b/i, '$1')
}

function copyStandingFields(minutes: Minutes, previous: Minutes | null): Minutes {
  return Object.entries(STANDING_FIELD_KEYS).reduce((result, [group, keys]) => {
    const fields = { ...getFields(result, group) }
    for (const key of keys) {
      if (fields[key] && fields[key].valueOrigin !== 'computed') continue
      const { value: previousValue = '', needsTranslation } =
        (previous && getFields(previous, group)[key]) ?? {}
      const value = key === 'sessionNumber' ? getNextSessionNumber(previousValue) : previousValue
      const needsReview = UNCONFIRMED_FIELD_KEYS.includes(key) || undefined
      if (value) fields[key] = { value, valueOrigin: 'computed', needsReview, needsTranslation }
      else delete fields[key]
    }
    return setFields(result, group, fields)
  }, minutes)
}

/** Guests are invited to one meeting, so they are not copied. */
function listRoster(previous: Minutes): Item[] {
  return previous.attendees
    .filter(({ name, status }) => name.trim() && status !== 'guest')
    .map(({ sourceRange, absenceReason, proxyName, isOutOfDate, ...attendee }) => ({
      ...attendee,
      status: 'present',
      valueOrigin: 'computed',
      needsReview: true,
    }))
}

/** Approving `previous` counts as reviewing all of its items. */
function createCopiedRow(row: Omit<Item, 'valueOrigin'>, previous: Minutes): Item {
  const { id, cells, needsReview, needsTranslation } = row
  const filledCells = Object.entries(cells ?? {}).filter(([, value]) => value)
  return {
    id,
    valueOrigin: 'computed',
    needsReview: previous.approvalStatus === 'approved' ? undefined : needsReview,
    needsTranslation,
    cells: Object.fromEntries(filledCells),
  }
}

function getProgressCells({ owner, status, progress }: Task, language: Language) {
  const update = language === 'ar' ? `نسبة الإنجاز ${progress}%` : `${progress}% complete`
  return {
    ...(owner && { owner }),
    status: FOLLOW_UP_STATUSES[status],
    update: status === 'in_progress' && progress > 0 ? update : '',
  }
}

/** The previous meeting's unfinished follow-up rows, then its actions. A row has its task's id. */
export function listFollowUpRows(previous: Minutes, tasks: readonly Task[] = []): Item[] {
  const carriedRows = listItems(previous, FOLLOW_UP_SECTION_ID)
    .filter(({ cells }) => cells?.decision && cells.status !== 'done')
    .map((row) => ({ ...row, cells: { ...row.cells, status: '', update: '' } }))
  const actionRows = previous.actions
    .filter(hasText)
    .map(({ id, text, owner = '', needsReview, needsTranslation }) => ({
      id: getTaskId(previous.recordingId, id),
      needsReview,
      needsTranslation,
      cells: { decision: text, owner },
    }))
  const tasksById = new Map(tasks.map((task) => [task.id, task]))
  return [...carriedRows, ...actionRows].map((row) => {
    const task = tasksById.get(row.id)
    const cells = { ...row.cells, ...(task && getProgressCells(task, previous.language)) }
    return createCopiedRow({ ...row, cells }, previous)
  })
}

/** Replaces the items copied from any earlier choice of meeting, and keeps what was typed or heard. */
function replaceCopiedItems(minutes: Minutes, collection: string, copiedItems: Item[]): Minutes {
  const ownItems = listItems(minutes, collection).flatMap((item): Item[] => {
    if (item.valueOrigin !== 'computed') return [item]
    return item.sourceRange ? [{ ...item, valueOrigin: 'ai' }] : []
  })
  const knownCandidates = [
    ...toMatchCandidates(collection, ownItems),
    ...minutes.deletedItems.filter((item) => item.collection === collection),
  ]
  const matches = matchItems(
    collection,
    knownCandidates,
    toMatchCandidates(collection, copiedItems)
  )
  const matchedIndexes = new Set(matches.values())
  const items = copiedItems.flatMap((copiedItem, index) => {
    const knownIndex = matches.get(index)
    if (knownIndex === undefined) return copiedItem
    const item = ownItems[knownIndex]
    return item?.valueOrigin === 'ai' ? addHeardValues(copiedItem, item) : (item ?? [])
  })
  const remainingItems = ownItems.filter((_, index) => !matchedIndexes.has(index))
  return setItems(minutes, collection, [...items, ...remainingItems])
}

/**
 * Carries the body, roster and open work of `previous` into `minutes`, and changes nothing that the
 * user typed. `tasks` are those of `listFollowUpRows`. A null `previous` removes what was copied.
 */
export function continueFromPreviousMeeting(
  minutes: Minutes,
  previous: Minutes | null,
  tasks: readonly Task[]
): Minutes {
  if (minutes.approvalStatus === 'approved') return minutes
  const source =
    !previous || previous.language === minutes.language
      ? previous
      : { ...copyForTranslation(previous), approvalStatus: previous.approvalStatus }
  let result = copyStandingFields(minutes, source)
  result = replaceCopiedItems(result, 'attendees', source ? listRoster(source) : [])
  result = replaceCopiedItems(
    result,
    FOLLOW_UP_SECTION_ID,
    source ? listFollowUpRows(source, tasks) : []
  )
  for (const id of STANDING_TABLE_IDS) {
    result = replaceCopiedItems(
      result,
      id,
      source ? listItems(source, id).map((row) => createCopiedRow(row, source)) : []
    )
  }
  return result
}
