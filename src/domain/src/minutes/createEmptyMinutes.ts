import { getMinutesId } from '../ids.ts'
import type { Language } from '../language.ts'
import { toCalendarDate, toClockTime } from '../time/zonedTime.ts'
import type { FieldValue, Minutes } from './schema.ts'

interface EmptyMinutesOptions {
  recordingId: string
  templateId: string
  language: Language
  startedAt: string
  endedAt: string
  timeZone: string
}

function createComputedValue(value: string): FieldValue {
  return { value, valueOrigin: 'computed' }
}

export function createEmptyMinutes(options: EmptyMinutesOptions): Minutes {
  const { recordingId, templateId, language, startedAt, endedAt, timeZone } = options
  return {
    id: getMinutesId(recordingId, language),
    recordingId,
    templateId,
    language,
    generationMethod: null,
    approvalStatus: 'draft',
    isOutOfDate: false,
    identity: {
      gregorianDate: createComputedValue(toCalendarDate(startedAt, timeZone)),
      startTime: createComputedValue(toClockTime(startedAt, timeZone)),
      endTime: createComputedValue(toClockTime(endedAt, timeZone)),
    },
    attendees: [],
    agenda: [],
    discussions: [],
    decisions: [],
    actions: [],
    sections: {},
    deletedItems: [],
    updatedAt: new Date(endedAt).toISOString(),
  }
}
