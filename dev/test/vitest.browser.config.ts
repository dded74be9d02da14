import { playwright } from '@vitest/browser-playwright'
import { tsImport } from 'tsx/esm/api'
import { defineProject, mergeConfig } from 'vitest/config'
import { findChromium } from '../chromium/findChromium.ts'
import { createViteConfig } from '../server/viteConfig.ts'

const devRoutesPlugin = {
  name: 'dev-routes',
  configureServer({ middlewares }) {
    let routesModule
    middlewares.use('/dev', async (request, response) => {
      // Node loads this file without a TypeScript loader, which the workspace packages need.
      routesModule ??= tsImport('./devRoutesListener.ts', import.meta.url)
      await (await routesModule).handleDevRequest(request, response)
    })
  },
}

export default mergeConfig(
  createViteConfig(),
  defineProject({
    plugins: [devRoutesPlugin],
    cacheDir: '../node_modules/.vite-contracts',
    test: {
      name: 'browser',
      include: ['../test/*.browser.test.ts'],
      testTimeout: 60_000,
      browser: {
        enabled: true,
        headless: true,
        screenshotFailures: false,
        connectTimeout: 180_000,
        instances: [{ browser: 'chromium' }],
        provider: playwright({
          launchOptions: {
            executablePath: findChromium(),
            args: [
              '--use-fake-device-for-media-stream',
              '--autoplay-policy=no-user-gesture-required',
            ],
          },
          contextOptions: { permissions: ['microphone'], acceptDownloads: false },
        }),
      },
    },
  })
)
