import { afterAll, expect, test } from 'vitest'
import { ApiClient } from '../ApiClient.ts'
import { expectError } from '../vitestHelpers.ts'
import { createCluster } from './cluster.ts'
import { LIMIT_CASES } from './limitCases.ts'

const cluster = await createCluster()
afterAll(cluster.close)
const client = new ApiClient((await cluster.startProcess('api')).baseUrl)

test.each(LIMIT_CASES)('$name is refused under a memory cap', async (limitCase) => {
  const sendRequest = await limitCase.prepareRequest(client)
  await expectError(sendRequest(), limitCase.status, limitCase.code, limitCase.messagePart)
  expect((await client.getEntitlement()).usedMin).toBe(0)
})

test('a valid body just under 8 MB is parsed, and its transcript is too long', async () => {
  const segments = Array(140_000).fill({ startMs: 1000, endMs: 2000, text: '"[[{{,,,,,,\\' })
  const json = { recordingId: client.deviceId, languageHint: 'en', transcript: { segments } }
  await expectError(
    client.request('POST', '/jobs', { json }),
    413,
    'body_too_large',
    '20000 segments'
  )
})
