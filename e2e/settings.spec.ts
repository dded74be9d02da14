import { expect, test } from './support/fixtures.ts'
import { selectOption } from './support/steps.ts'

test.use({ deviceOptions: { launchPath: '/settings' } })

test('appearance, backup and language apply at once and survive a relaunch', async ({
  device,
  page,
  t,
}) => {
  await page.getByRole('switch').click()
  await selectOption(page, t('settings.colorScheme'), t('settings.colorSchemes.dark'))
  await selectOption(page, t('settings.uiLanguage'), 'العربية')

  async function expectChangedSettings() {
    await expect(page.getByRole('heading', { name: 'الإعدادات' })).toHaveCSS(
      'color',
      'rgb(236, 242, 239)'
    )
    await expect(page.getByRole('tablist')).toHaveCSS('direction', 'rtl')
    await expect(page.getByRole('switch')).not.toBeChecked()
  }
  await expectChangedSettings()
  await device.relaunchApp('/settings')
  await expectChangedSettings()
})
