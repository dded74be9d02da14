import { createEmptyMinutes } from '../src/minutes/createEmptyMinutes.ts'
import { editItem } from '../src/minutes/edits.ts'
import { setItemValue } from '../src/minutes/itemColumns.ts'
import { listItems } from '../src/minutes/items.ts'

export const RECORDING_ID = '0b6b57ad-0000-4000-8000-000000000001'

export function createMinutes({
  language = 'en',
  templateId = 'board-of-directors',
  recordingId = RECORDING_ID,
  ...content
} = {}) {
  const emptyMinutes = createEmptyMinutes({
    recordingId,
    templateId,
    language,
    startedAt: '2027-01-14T07:00:00.000Z',
    endedAt: '2027-01-14T08:00:00.000Z',
    timeZone: 'Asia/Riyadh',
  })
  return { ...emptyMinutes, ...content }
}

/** An item that the AI heard in the segment `segmentIndex`. */
export function createHeardItem(id, segmentIndex, fields) {
  const sourceRange = { startMs: segmentIndex * 1000, endMs: (segmentIndex + 1) * 1000 }
  return {
    id,
    valueOrigin: 'ai',
    sourceRange,
    ...(typeof fields === 'string' ? { text: fields } : fields),
  }
}

export function editValue(minutes, collection, id, value, key = 'text') {
  const item = listItems(minutes, collection).find((other) => other.id === id) ?? { id }
  return editItem(minutes, collection, item, (stored) => setItemValue(stored, key, value))
}

export function listTexts(items) {
  return items.map(({ text, name }) => text ?? name)
}
