import { expect, type Page } from '@playwright/test'
import type { Device } from './Device.ts'

/** Screens lower in the stack stay in the DOM, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true })
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true })
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click()
}

export async function selectMenuItem({ page, t }: Device, name: string) {
  await getButton(page, t('common.more')).click()
  await page.getByRole('dialog').getByRole('button', { name }).click()
}

export async function waitForMinutes({ page, t }: Device) {
  await expect(getButton(page, t('detail.emailDraft'))).toBeVisible({ timeout: 90_000 })
}

export async function processRecording(device: Device) {
  await getButton(device.page, device.t('processing.process')).click()
  await waitForMinutes(device)
}

export async function readElapsedSec(page: Page): Promise<number> {
  const time = await page.getByRole('timer').innerText()
  return time.split(':').reduce((totalSec, part) => totalSec * 60 + Number(part), 0)
}

export async function waitForElapsedSec(page: Page, elapsedSec: number) {
  await expect
    .poll(() => readElapsedSec(page), { timeout: 90_000, intervals: [200] })
    .toBeGreaterThanOrEqual(elapsedSec)
}

/** The duration that the open recording's player shows. */
export async function readDurationSec({ page, t }: Device): Promise<number> {
  return (
    Number(
      await page.getByRole('slider', { name: t('detail.position') }).getAttribute('aria-valuemax')
    ) / 1000
  )
}

/** Opens the select that is labelled `label` and picks the option named `optionName`. */
export async function selectOption(page: Page, label: string, optionName: string) {
  await page.getByRole('button', { name: label }).first().click()
  await page.getByRole('dialog').getByRole('radio', { name: optionName }).first().click()
}

/** Types a date or a time into the picker of the field that is labelled `label`. */
export async function fillPickerField({ page }: Device, label: string, text: string) {
  await page.getByRole('button', { name: label }).click()
  const input = page.getByRole('dialog').getByRole('textbox')
  await input.fill(text)
  await input.press('Enter')
}
