import { afterAll, expect, test } from 'vitest'
import { generateAudio } from '../audio.ts'
import { startTestServer } from '../testServer.ts'
import { expectError } from '../vitestHelpers.ts'

const server = await startTestServer({ workerCount: 0 })
const client = server.createClient()
afterAll(server.close)

test('the health check and the OpenAPI document need no credentials', async () => {
  expect(await (await fetch(`${server.baseUrl}/health`)).json()).toEqual({
    status: 'ok',
    generationMethod: 'abstractive',
    canTranslate: true,
  })
  const { paths } = await (await fetch(`${server.baseUrl}/openapi.json`)).json()
  expect(Object.keys(paths['/media/{recordingId}'])).toEqual(['put', 'get', 'delete'])
  const { schema } = paths['/jobs'].post.requestBody.content['application/json']
  expect(schema.required).toEqual(['recordingId', 'languageHint'])
})

test('a request without a device id or with a bad token gets 401', async () => {
  await expectError(fetch(`${server.baseUrl}/entitlement`), 401, 'unauthorized', 'X-Device-Id')
  const headers = { Authorization: 'Bearer invalid' }
  await expectError(client.request('GET', '/entitlement', { headers }), 401, 'unauthorized')
})

test('ids are case-insensitive', async () => {
  const recordingId = (await client.uploadAudio(await generateAudio(5))).toUpperCase()
  await server.createClient(client.deviceId.toUpperCase()).createJob({ recordingId })
  expect((await client.getEntitlement()).usedMin).toBe(1)
})

test('every refusal has the same JSON shape', async () => {
  const headers = { 'Content-Type': 'application/json' }
  await expectError(client.request('GET', '/unknown'), 404, 'not_found')
  await expectError(client.request('GET', '/jobs/1'), 400, 'invalid_request', 'id')
  for (const body of ['{', '', 'null', '[]']) {
    await expectError(client.request('POST', '/jobs', { headers, body }), 400, 'invalid_request')
  }
})
