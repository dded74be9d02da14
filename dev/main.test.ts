import { execFile } from 'node:child_process'
import { createServer } from 'node:net'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { listenOnFreePort } from '@tadween/backend/test/listenOnFreePort.ts'
import { expect, onTestFinished, test } from 'vitest'
import { checkNodeVersion } from './server/prerequisites.ts'

async function readStartupError(environment) {
  const nodeArguments = ['--import', 'tsx', join(import.meta.dirname, 'main.ts'), '--fake-ai']
  const env = { ...process.env, PORT: '0', PREVIEW_PORT: '0', ...environment }
  const result = await promisify(execFile)(process.execPath, nodeArguments, {
    env,
    timeout: 50_000,
  }).catch((error) => error)
  expect(result.code).toBe(1)
  return result.stderr.trim()
}

test.each([
  [{ PATH: '' }, 'FFmpeg was not found. Install it, and put ffmpeg on PATH.'],
  [{ CHROMIUM_PATH: '/missing' }, 'CHROMIUM_PATH is /missing, which does not exist.'],
])('%o stops the command with one line', async (environment, expectedMessage) => {
  expect(await readStartupError(environment)).toBe(expectedMessage)
})

test('a port in use is named with its setting', async () => {
  const server = createServer()
  onTestFinished(() => void server.close())
  const port = await listenOnFreePort(server)

  expect(await readStartupError({ PREVIEW_PORT: `${port}` })).toBe(
    `Port ${port} is in use. Stop the program that uses it, or set PREVIEW_PORT.`
  )
})

test('Node versions compare by number', () => {
  expect(() => checkNodeVersion('20.9.0')).toThrow('Node 20.20 or later is required')
  expect(() => checkNodeVersion('20.20.0')).not.toThrow()
  expect(() => checkNodeVersion('22.1.0')).not.toThrow()
})
