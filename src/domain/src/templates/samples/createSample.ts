import { deriveId } from '../../ids.ts'
import type { Language } from '../../language.ts'
import { createEmptyMinutes } from '../../minutes/createEmptyMinutes.ts'
import type {
  Attendee,
  FieldValue,
  Minutes,
  MinutesItem,
  SectionContent,
} from '../../minutes/schema.ts'
import { DEFAULT_BRANDING, type Branding } from '../../records/branding.ts'
import { toInstant } from '../../time/zonedTime.ts'
import { toLocalizedText, type TextPair } from '../builders.ts'
import { ROLES } from '../shared/roles.ts'
import { getSample } from './registry.ts'
import type { Sample, SampleCells, SampleSection, SampleTopic } from './types.ts'

const SAMPLE_TIME_ZONE = 'Asia/Riyadh'

/** `Value` with every `TextPair` in it replaced by a string. */
type Localized<Value> = Value extends TextPair
  ? string
  : Value extends object
    ? { [Key in keyof Value]: Localized<Value[Key]> }
    : Value

function isTextPair(value: unknown): value is TextPair {
  return Array.isArray(value) && typeof value[0] === 'string'
}

/** Returns a deep copy, so a caller's edits never reach the bundled sample. */
function localizeSample(templateId: string, language: Language): Localized<Sample> {
  return JSON.parse(
    JSON.stringify(getSample(templateId), (_key, value: unknown) =>
      isTextPair(value) ? toLocalizedText(value)[language] : value
    )
  )
}

function mapValues<Input, Output>(
  record: Record<string, Input>,
  convert: (value: Input, key: string) => Output
): Record<string, Output> {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, convert(value, key)])
  )
}

function createItem(collection: string, index: number): MinutesItem {
  return { id: `${collection}-${index + 1}`, valueOrigin: 'user' }
}

function toCanonicalValue(value: string | number): string {
  return typeof value === 'number' ? createItem('decisions', value - 1).id : value
}

function createFieldValues(cells: Localized<SampleCells>): Record<string, FieldValue> {
  return mapValues(cells, (value) => ({ value: toCanonicalValue(value), valueOrigin: 'user' }))
}

function createSectionContent(
  { items, values, rows, ...flags }: Localized<SampleSection>,
  sectionId: string
): SectionContent {
  if (items)
    return { items: items.map((text, index) => ({ ...createItem(sectionId, index), text })) }
  if (values) return { values: createFieldValues(values) }
  if (!rows) return flags
  return {
    rows: rows.map((cells, index) => ({
      ...createItem(sectionId, index),
      cells: mapValues(cells, toCanonicalValue),
    })),
  }
}

function createAttendees(sample: Localized<Sample>, language: Language): Attendee[] {
  return sample.attendees.map((attendee, index) => ({
    ...createItem('attendees', index),
    ...(sample.identity.memberCount && { role: ROLES.member.label[language] }),
    status: 'present',
    ...attendee,
  }))
}

function appendTopic(minutes: Minutes, topic: Localized<SampleTopic>): void {
  const { agenda, discussions, decisions, actions } = minutes
  const agendaItem = { ...createItem('agenda', agenda.length), text: topic.title }
  const agendaItemId = agendaItem.id
  const decision = topic.decision && {
    ...createItem('decisions', decisions.length),
    agendaItemId,
    ...topic.decision,
  }
  agenda.push(agendaItem)
  discussions.push({
    ...createItem('discussions', discussions.length),
    agendaItemId,
    text: topic.discussion,
  })
  if (decision) decisions.push(decision)
  for (const action of topic.actions ?? []) {
    actions.push({
      ...createItem('actions', actions.length),
      ...(decision && { decisionId: decision.id }),
      agendaItemId,
      priority: 'medium',
      ...action,
    })
  }
}

/** The minutes of the template's fictitious meeting. Both languages have the same item ids. */
export function createSampleMinutes(templateId: string, language: Language): Minutes {
  const sample = localizeSample(templateId, language)
  const { gregorianDate, startTime, endTime } = sample.identity
  const minutes: Minutes = {
    ...createEmptyMinutes({
      recordingId: deriveId('sample', templateId),
      templateId,
      language,
      startedAt: toInstant(gregorianDate, startTime, SAMPLE_TIME_ZONE).toISOString(),
      endedAt: toInstant(gregorianDate, endTime, SAMPLE_TIME_ZONE).toISOString(),
      timeZone: SAMPLE_TIME_ZONE,
    }),
    identity: createFieldValues(sample.identity),
    attendees: createAttendees(sample, language),
    sections: mapValues(sample.sections, createSectionContent),
  }
  for (const topic of sample.topics) appendTopic(minutes, topic)
  return minutes
}

/** The letterhead and signatories of the organisation in `createSampleMinutes`. It has no logo. */
export function createSampleBranding(templateId: string, language: Language): Branding {
  const sample = localizeSample(templateId, language)
  const signatories =
    sample.signatories ??
    createAttendees(sample, language).filter(
      ({ status }) => status === 'present' || status === 'remote'
    )
  return {
    ...DEFAULT_BRANDING,
    ...(language === 'ar' && sample.arabicConventions),
    letterheadLines: sample.letterhead,
    signatureRows: signatories.map(({ name, role = '' }) => ({ name, role })),
  }
}
