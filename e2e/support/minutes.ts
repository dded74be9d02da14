import { getMinutesId } from '@tadween/domain/ids.ts'
import type { Language } from '@tadween/domain/language.ts'
import type { Minutes } from '@tadween/domain/minutes/schema.ts'
import { createSampleMinutes } from '@tadween/domain/templates/samples/createSample.ts'
import type { Device } from './Device.ts'
import { createMeetingRecords, createRecording } from './records.ts'
import { getButton, selectMenuItem } from './steps.ts'

/** Tall enough for the virtualised page to render every row. */
export const FULL_PAGE_HEIGHT = 2400

export function getEditorPath(recordingId: string): string {
  return `/recordings/${recordingId}/minutes`
}

/** The topmost sheet or dialog. */
export function getDialog({ page }: Device) {
  return page.getByRole('dialog').last()
}

export function pressDialogButton(device: Device, name: string) {
  return getDialog(device).getByRole('button', { name, exact: true }).click()
}

/** The pressable row of the page that contains `text`. */
export function getRow({ page }: Device, text: string | RegExp) {
  return page.getByRole('button').filter({ hasText: text })
}

/** A recording whose minutes are the sample of `templateId`. */
export function createSampleRecords(templateId: string, language: Language) {
  const recording = createRecording({ minutesLanguage: language })
  const ids = { id: getMinutesId(recording.id, language), recordingId: recording.id }
  const minutes: Minutes = { ...createSampleMinutes(templateId, language), ...ids }
  return { records: { recording: [recording], minutes: [minutes] }, minutes }
}

/** Opens the editor on the fake AI's meeting, and resolves the editor's path. */
export async function openMeetingEditor(
  device: Device,
  templateId: string,
  change: (minutes: Minutes) => Minutes = (minutes) => minutes
): Promise<string> {
  const { id } = createRecording()
  const records = await createMeetingRecords('en', { id, templateId })
  await device.seedRecords({ ...records, minutes: records.minutes.map(change) }, getEditorPath(id))
  return getEditorPath(id)
}

/** Types `inputs`, by label, into the open sheet. */
export async function fillInputs(device: Device, inputs: Record<string, string>) {
  for (const [name, text] of Object.entries(inputs)) {
    await getDialog(device).getByRole('textbox', { name, exact: true }).fill(text)
  }
}

export async function submitSheet(device: Device, inputs: Record<string, string> = {}) {
  await fillInputs(device, inputs)
  await pressDialogButton(device, device.t('common.done'))
}

export function openNewItem({ page, t }: Device, heading: string) {
  return getButton(page, t('minutes.addTo', { heading })).click()
}

/** Calls `startJob`, and resolves once the app has stored that job's result. */
export async function runJob({ page }: Device, startJob: () => Promise<void>) {
  await Promise.all([page.waitForResponse(/\/acknowledge$/, { timeout: 90_000 }), startJob()])
}

export function rerunMinutes(device: Device) {
  return runJob(device, () => selectMenuItem(device, device.t('templates.fill')))
}

/** In the template picker. */
export async function selectTemplate(device: Device, name: string) {
  await device.page.getByRole('searchbox', { name: device.t('templates.search') }).fill(name)
  await getRow(device, name).first().click()
  await pressDialogButton(device, device.t('templates.use'))
}
