import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'node',
          include: ['{src,dev,bench}/**/*.test.{ts,tsx}'],
          exclude: ['**/node_modules/**', '**/*.{models,browser}.test.ts'],
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
      'dev/test/vitest.browser.config.ts',
    ],
  },
})
