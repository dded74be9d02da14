import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    include: ['{src,dev,bench}/**/*.models.test.ts'],
    // Each file runs a model on every core.
    fileParallelism: false,
    testTimeout: 900_000,
    hookTimeout: 900_000,
  },
})
