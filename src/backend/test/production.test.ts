import { randomBytes, randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { join } from 'node:path'
import { afterAll, expect, onTestFinished, test } from 'vitest'
import { ApiClient } from './ApiClient.ts'
import { generateAudio } from './audio.ts'
import { createUpload } from './createUpload.ts'
import { createProductionBundle, spawnProductionProcess } from './productionProcess.ts'
import { createTestStorage } from './testServer.ts'
import { waitUntil } from './waitUntil.ts'

const bundle = await createProductionBundle()
const storage = await createTestStorage()
afterAll(() => Promise.all([bundle.remove(), storage.remove()]))

function spawnServer(settings) {
  const server = spawnProductionProcess(bundle.directory, {
    DATABASE_URL: storage.databaseUrl,
    MEDIA_DIRECTORY: storage.mediaDirectory,
    SPEECH_MODEL: join(bundle.directory, 'missing.gguf'),
    VAD_MODEL: 'none',
    SPEAKER_MODEL: 'none',
    ...settings,
  })
  onTestFinished(server.terminate)
  return server
}

test.each([
  [
    'DATABASE_URL is required\nLANGUAGE_MODEL_URL is required',
    { DATABASE_URL: undefined, LANGUAGE_MODEL_URL: ' ' },
  ],
  ['SMTP_URL is required', { SMTP_URL: undefined }],
  ['TRUSTED_PROXIES: must be IP addresses', { TRUSTED_PROXIES: 'proxy.example.com' }],
  ['MEDIA_DIRECTORY: E', { MEDIA_DIRECTORY: join(bundle.directory, 'main.js') }],
  ['DATABASE_URL: ', { DATABASE_URL: storage.databaseUrl.replace('_test_', '_missing_') }],
  ['PATH: spawn ffmpeg ENOENT', { PATH: bundle.directory }],
])('the built server refuses to start with %j', async (message, settings) => {
  expect(await spawnServer(settings).exit).toEqual({
    exitCode: 1,
    output: expect.stringContaining(message),
  })
})

test('a missing model fails a job with the name of its setting, and charges nothing', async () => {
  const server = spawnServer({})
  const client = new ApiClient(await server.waitForStart())
  const recordingId = await client.uploadAudio(await generateAudio(5))
  expect((await client.waitForJob(await client.createJob({ recordingId }))).error).toEqual({
    code: 'model_unavailable',
    message: expect.stringContaining('SPEECH_MODEL'),
  })
  expect((await client.getEntitlement()).usedMin).toBe(0)
  expect((await server.terminate()).exitCode).toBe(0)
})

test('SIGTERM lets a running upload finish', async () => {
  const server = spawnServer({ ROLE: 'api' })
  const baseUrl = await server.waitForStart()
  const audio = randomBytes(3e6)
  const upload = createUpload(new ApiClient(baseUrl), randomUUID(), audio)
  const request = upload.startStalledRequest(2e6)
  await waitUntil(async () => (await upload.getStatus()).receivedBytes)
  const exit = server.terminate()
  await waitUntil(() => fetch(`${baseUrl}/health`).then(() => false, Boolean))
  const [response] = await once(request.end(audio.subarray(2e6)), 'response')
  expect([response.statusCode, (await exit).exitCode]).toEqual([200, 0])
})
