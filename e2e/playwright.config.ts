import { availableParallelism, tmpdir } from 'node:os'
import { join } from 'node:path'
import { defineConfig } from '@playwright/test'

// Workers inherit the variable. Playwright empties the directory, so concurrent runs cannot share it.
process.env.E2E_OUTPUT_DIRECTORY ??= join(tmpdir(), `tadween-test-results-${process.pid}`)

export default defineConfig({
  testDir: '.',
  testMatch: '*.spec.ts',
  globalSetup: './support/globalSetup.ts',
  outputDir: process.env.E2E_OUTPUT_DIRECTORY,
  reporter: 'list',
  fullyParallel: true,
  // More workers would exceed PostgreSQL's default limit of 100 connections.
  workers: Math.min(3, availableParallelism()),
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: { actionTimeout: 30_000, screenshot: 'only-on-failure' },
})
