import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    include: ['{src,dev,bench}/**/*.test.{ts,tsx}'],
    exclude: ['**/node_modules/**', '**/*.models.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
})
