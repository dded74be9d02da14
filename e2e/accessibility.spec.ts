import AxeBuilder from '@axe-core/playwright'
import { RESOURCES } from '@tadween/mobile/i18n/resources.ts'
import { visitScreens } from './screenshots/visitScreens.ts'
import { expect, test } from './support/fixtures.ts'

const UNTRANSLATED_TEXT = new RegExp(`\\b(${Object.keys(RESOURCES.en).join('|')})\\.[a-z]\\w+|{{`)

for (const [language, colorScheme] of [
  ['ar', 'light'],
  ['en', 'dark'],
]) {
  test(`every screen is translated and has no serious axe violation (${language}, ${colorScheme})`, async ({
    openDevice,
    stack,
  }) => {
    test.slow()
    const device = await openDevice({ language, colorScheme, width: 320 })
    const { page } = device

    async function checkScreen(screenName) {
      // The document preview's frame runs no scripts, so axe cannot enter it.
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ iframes: false, resultTypes: ['violations'] })
        .analyze()
      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`)
      expect.soft(seriousViolations, screenName).toEqual([])
      expect.soft(await page.locator('body').innerText(), screenName).not.toMatch(UNTRANSLATED_TEXT)
    }
    await visitScreens({ device, stack, language, onScreen: checkScreen })
  })
}
