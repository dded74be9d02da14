import { availableParallelism } from 'node:os'
import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    // More workers would exceed PostgreSQL's default limit of 100 connections.
    maxWorkers: Math.min(3, availableParallelism()),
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
