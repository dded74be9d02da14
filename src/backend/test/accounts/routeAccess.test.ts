import { afterAll, beforeAll, expect, test } from 'vitest'
import { signIn } from '../accounts.ts'
import { generateAudio } from '../audio.ts'
import { startTestServer } from '../testServer.ts'
import { createBackupClient, createChange } from './backupClient.ts'
import { startLocalStores } from './localStores.ts'

const TITLE = 'Confidential budget committee'
const stores = await startLocalStores({ getNowMs: Date.now })
const audio = await generateAudio(5)
let server, owner, recordingId, jobId, receipt

beforeAll(async () => {
  server = await startTestServer({ storeVerifiers: stores.createVerifiers() })
  owner = await createBackupClient(server)
  ;({ receipt } = await stores.purchasePlan('app_store', { accountId: owner.account.id }))
  await owner.requestJson('POST', '/billing/verify', { json: receipt })
  ;({ recordingId, jobId } = await owner.processAudio(audio))
  await owner.pushChanges([createChange('recording', recordingId, 1, { title: TITLE })])
})
afterAll(() => Promise.all([server.close(), stores.close()]))

async function readOwnerState() {
  return {
    page: await owner.getPage(),
    job: await owner.getJob(jobId),
    entitlement: await owner.getEntitlement(),
    audio: Buffer.from(
      await (await owner.request('GET', `/media/${recordingId}`)).arrayBuffer()
    ).equals(audio),
  }
}

/** In sending order. Each request names the owner's ids. `statuses` are an account's and a guest's. */
function listRouteCases() {
  const { email } = owner.account
  const refreshToken = `${owner.account.id}.wrong`
  return {
    'get /health': { statuses: [200, 200] },
    'get /entitlement': { statuses: [200, 200] },
    'post /account/adopt': { statuses: [204, 401] },
    'get /media/{recordingId}': { statuses: [404, 404] },
    'delete /media/{recordingId}': { statuses: [404, 404] },
    'post /jobs': { statuses: [404, 404], json: { recordingId, languageHint: 'auto' } },
    'get /jobs/{id}': { statuses: [404, 404] },
    'delete /jobs/{id}': { statuses: [404, 404] },
    'post /jobs/{id}/acknowledge': { statuses: [404, 404] },
    'get /backup/snapshot': { statuses: [200, 401] },
    'post /backup/status': { statuses: [200, 401], json: { recordingIds: [recordingId] } },
    'put /media/{recordingId}': { statuses: [200, 200], body: 'other audio' },
    'post /backup/changes': {
      statuses: [200, 401],
      json: { changes: [createChange('recording', recordingId, 9, null)] },
    },
    'post /billing/verify': { statuses: [409, 401], json: receipt },
    'post /auth/verify': { statuses: [401, 401], json: { email, code: '000000' } },
    'post /auth/code': { statuses: [204, 204], json: { email } },
    'post /auth/refresh': { statuses: [401, 401], json: { refreshToken } },
    'post /auth/logout': { statuses: [204, 204], json: { refreshToken } },
    'delete /account': { statuses: [204, 401] },
  }
}

function parseRoute(route) {
  const [method, path] = route.split(' ')
  return [method.toUpperCase(), path.replace('{recordingId}', recordingId).replace('{id}', jobId)]
}

test('every route in the OpenAPI document has a case', async () => {
  const { paths } = await owner.requestJson('GET', '/openapi.json')
  const routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method} ${path}`)
  )
  expect(routes.sort()).toEqual(Object.keys(listRouteCases()).sort())
})

test.each([
  { name: 'another account', hasAccount: true },
  { name: "another account on the owner's device", hasAccount: true, sharesDevice: true },
  { name: 'a guest' },
  { name: "a guest on the owner's device", sharesDevice: true },
])(
  "$name reads and changes nothing of the owner's on any route",
  async ({ hasAccount, sharesDevice }) => {
    const expectedState = await readOwnerState()
    expect(expectedState).toMatchObject({
      audio: true,
      entitlement: { plan: 'starter' },
      job: { state: 'done' },
    })
    const client = server.createClient(sharesDevice ? owner.deviceId : undefined)
    for (const [route, { statuses, ...options }] of Object.entries(listRouteCases())) {
      if (hasAccount && (!client.accessToken || route === 'delete /account')) await signIn(client)
      const response = await client.request(...parseRoute(route), options)
      const text = await response.text()
      expect(response.status, `${route}: ${text}`).toBe(statuses[hasAccount ? 0 : 1])
      const foreignTexts = [
        TITLE,
        'starter',
        owner.account.id,
        expectedState.job.result.title,
        ...(response.ok ? [recordingId, jobId] : []),
      ]
      for (const foreignText of foreignTexts) expect(text, route).not.toContain(foreignText)
    }
    expect(await readOwnerState()).toEqual(expectedState)
  }
)

test('without credentials every route but the health check answers 401', async () => {
  for (const headers of [{}, { 'X-Device-Id': owner.deviceId, Authorization: 'Bearer wrong' }]) {
    for (const [route, { json }] of Object.entries(listRouteCases())) {
      const [method, path] = parseRoute(route)
      const { status } = await fetch(server.baseUrl + path, {
        method,
        headers: { ...headers, 'Content-Type': 'application/json' },
        body: JSON.stringify(json),
      })
      expect(status, route).toBe(path === '/health' ? 200 : 401)
    }
  }
})
