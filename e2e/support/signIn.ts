import { expect } from '@playwright/test'
import type { Device } from './Device.ts'
import type { TestStack } from './stack.ts'

export const SAMPLE_EMAIL = 'secretary@example.com'

/** Completes the sign-in form that is on screen. */
export async function submitSignIn(
  { page, t }: Device,
  stack: TestStack,
  email = SAMPLE_EMAIL
): Promise<void> {
  const codeInput = page.getByRole('textbox', { name: t('account.code') })
  await page.getByRole('textbox', { name: t('account.email') }).fill(email)
  await page.getByRole('button', { name: t('account.sendCode') }).click()
  await codeInput.fill(await stack.readSignInCode(email))
  await expect(codeInput).toBeHidden()
}

/** Signs in from the Backup screen, which it leaves open. */
export async function signIn(
  device: Device,
  stack: TestStack,
  email = SAMPLE_EMAIL
): Promise<void> {
  const { page, t } = device
  await device.launchApp('/backup')
  await page.getByRole('button', { name: t('backup.signIn') }).click()
  await submitSignIn(device, stack, email)
  await expect(page.getByRole('button', { name: t('backup.backUpNow') })).toBeVisible()
}

/** The Backup screen must be open. */
export async function waitForBackup({ page, t }: Device): Promise<void> {
  await expect(page.getByRole('heading', { name: t('backup.statuses.complete') })).toBeVisible({
    timeout: 90_000,
  })
}
