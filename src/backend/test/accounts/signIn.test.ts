import { buffer } from 'node:stream/consumers'
import PostalMime from 'postal-mime'
import { SMTPServer } from 'smtp-server'
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest'
import { createSmtpSender } from '#src/features/auth/mail.ts'
import { createLogger } from '#src/logger.ts'
import { createEmailAddress, readSignInCode, signIn } from '../accounts.ts'
import { listenOnFreePort } from '../listenOnFreePort.ts'
import { startTestServer } from '../testServer.ts'
import { expectError, startScopedServer } from '../vitestHelpers.ts'
import { dumpTables } from '../postgres.ts'
import { createTestClock, DAY_MS, HOUR_MS, MINUTE_MS } from './testClock.ts'

const clock = createTestClock()
let server

beforeAll(async () => {
  server = await startTestServer({
    getCurrentTime: clock.getCurrentTime,
    workerCount: 0,
    trustedProxies: ['127.0.0.1'],
  })
})
afterAll(() => server.close())

const postJson = (client, path, json, headers?) => client.request('POST', path, { json, headers })

async function requestCode() {
  const client = server.createClient()
  const email = createEmailAddress()
  await postJson(client, '/auth/code', { email })
  const code = readSignInCode(email)
  const incorrectCode = code === '000000' ? '000001' : '000000'
  const verifyCode = (value) => postJson(client, '/auth/verify', { email, code: value })
  return { client, email, code, incorrectCode, verifyCode }
}

describe('sign-in codes', () => {
  test('a code works once, also when it is sent twice at the same time', async () => {
    const { code, verifyCode } = await requestCode()
    const responses = await Promise.all([verifyCode(code), verifyCode(code)])
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401])
    await expectError(verifyCode(code), 401, 'invalid_code')
  })

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i concurrent wrong attempts the right code gets %i', async (attemptCount, status) => {
    const { code, incorrectCode, verifyCode } = await requestCode()
    await Promise.all(Array.from({ length: attemptCount }, () => verifyCode(incorrectCode)))
    expect((await verifyCode(code)).status).toBe(status)
  })

  test.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 401],
  ])('after %i ms the code gets %i', async (ageMs, status) => {
    const { code, verifyCode } = await requestCode()
    clock.advanceTime(ageMs)
    expect((await verifyCode(code)).status).toBe(status)
  })

  test("one address's code does not sign in another address", async () => {
    const { client, code } = await requestCode()
    await expectError(
      postJson(client, '/auth/verify', { email: createEmailAddress(), code }),
      401,
      'invalid_code'
    )
  })

  test.each(['٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹'])(
    'a code typed in %s with a pasted address reaches the same account',
    async (digits) => {
      const { account } = await signIn(server.createClient())
      const client = server.createClient()
      const email = ` \u200f${account.email.toUpperCase()}\u00a0`
      await postJson(client, '/auth/code', { email })
      const code = readSignInCode(account.email).replace(/\d/g, (digit) => `${digits[digit]} `)
      const response = await postJson(client, '/auth/verify', { email, code })
      expect((await response.json()).account).toEqual(account)
    }
  )

  test.each([
    '',
    'hind',
    'hind@example',
    'a@example.com\r\nBcc: b@example.com',
    'a@example.com, b@example.com',
  ])('the address %j is refused', (email) =>
    expectError(
      postJson(server.createClient(), '/auth/code', { email }),
      400,
      'invalid_request',
      'email'
    )
  )

  test('an email address gets 5 codes in 15 minutes and 20 in a day', async () => {
    const email = createEmailAddress()
    const sendCode = () => postJson(server.createClient(), '/auth/code', { email })
    for (let windowIndex = 0; windowIndex < 4; windowIndex++) {
      for (let index = 0; index < 5; index++) expect((await sendCode()).status).toBe(204)
      await expectError(sendCode(), 429, 'rate_limited', 'At most 5')
      clock.advanceTime(15 * MINUTE_MS)
    }
    await expectError(sendCode(), 429, 'rate_limited', 'At most 20')
  })

  test('a network address gets 200 codes in an hour', async () => {
    const sendCode = (address) =>
      postJson(
        server.createClient(),
        '/auth/code',
        { email: createEmailAddress() },
        { 'X-Forwarded-For': address }
      )
    const responses = await Promise.all(Array.from({ length: 201 }, () => sendCode('192.0.2.1')))
    expect(responses.filter(({ status }) => status === 204)).toHaveLength(200)
    expect((await sendCode('192.0.2.2')).status).toBe(204)
  })
})

describe('tokens', () => {
  async function startSession() {
    const client = server.createClient()
    const tokens = await signIn(client)
    const refreshTokens = ({ refreshToken }) =>
      postJson(server.createClient(client.deviceId), '/auth/refresh', { refreshToken })
    async function getAccessStatus({ accessToken }) {
      client.accessToken = accessToken
      return (await client.request('GET', '/backup/snapshot')).status
    }
    return { client, tokens, refreshTokens, getAccessStatus }
  }

  test('a refresh is repeatable until its pair is used, and never afterwards', async () => {
    const { tokens, refreshTokens, getAccessStatus } = await startSession()
    const lostPair = await (await refreshTokens(tokens)).json()
    clock.advanceTime(30 * DAY_MS)
    const pair = await (await refreshTokens(tokens)).json()
    expect(pair).toEqual(lostPair)
    expect(pair.refreshToken).not.toBe(tokens.refreshToken)
    expect(await getAccessStatus(pair)).toBe(200)
    await expectError(refreshTokens(tokens), 401, 'unauthorized')
    expect((await refreshTokens(pair)).status).toBe(200)
  })

  test('an access token lasts an hour and a refresh token 180 days', async () => {
    const { tokens, refreshTokens, getAccessStatus } = await startSession()
    clock.advanceTime(HOUR_MS - 1)
    expect(await getAccessStatus(tokens)).toBe(200)
    clock.advanceTime(1)
    expect(await getAccessStatus(tokens)).toBe(401)
    clock.advanceTime(181 * DAY_MS)
    await expectError(refreshTokens(tokens), 401, 'unauthorized')
  })

  test('a refresh token works only on its device, and is no access token', async () => {
    const { tokens, getAccessStatus } = await startSession()
    await expectError(postJson(server.createClient(), '/auth/refresh', tokens), 401, 'unauthorized')
    expect(await getAccessStatus({ accessToken: tokens.refreshToken })).toBe(401)
  })

  test.each(['access', 'refresh'])(
    'logout by %s token ends that session and no other',
    async (tokenKind) => {
      const { client, tokens, refreshTokens, getAccessStatus } = await startSession()
      const otherTokens = await signIn(server.createClient(), tokens.account.email)
      if (tokenKind === 'access') await client.requestJson('POST', '/auth/logout')
      else await postJson(server.createClient(client.deviceId), '/auth/logout', tokens)
      expect(await getAccessStatus(tokens)).toBe(401)
      await expectError(refreshTokens(tokens), 401, 'unauthorized')
      expect(await getAccessStatus(otherTokens)).toBe(200)
    }
  )
})

test('the code goes out by SMTP in both languages, survives an outage, and is neither stored nor logged', async () => {
  const messages = []
  const logLines = []
  let isSmtpDown = false
  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onConnect: (_session, callback) =>
      callback(isSmtpDown ? new Error('Service unavailable') : null),
    onData: async (stream, _session, callback) => {
      messages.push(await PostalMime.parse(await buffer(stream)))
      callback()
    },
  })
  const smtpPort = await listenOnFreePort(smtpServer.server)
  onTestFinished(() => smtpServer.close())
  const mailServer = await startScopedServer({
    workerCount: 0,
    sendMail: createSmtpSender(`smtp://127.0.0.1:${smtpPort}`, 'Tadween <no-reply@example.com>'),
    logger: createLogger('debug', { write: (line) => logLines.push(line) }),
  })
  const client = mailServer.createClient()
  const email = 'hind@example.com'

  await postJson(client, '/auth/code', { email })
  const [{ to, subject, text, html }] = messages
  const [code] = text.match(/\d{6}/)
  expect(to).toMatchObject([{ address: email }])
  expect(subject).toBe('رمز الدخول إلى تدوين | Your Tadween sign-in code')
  expect(html).toContain(code)
  expect(JSON.stringify(await dumpTables(mailServer.context.databaseUrl))).not.toMatch(
    new RegExp(`"${code}"|${email}`)
  )

  isSmtpDown = true
  for (let index = 0; index < 6; index++)
    await expectError(postJson(client, '/auth/code', { email }), 503, 'mail_unavailable')
  const { accessToken, refreshToken } = await client.requestJson('POST', '/auth/verify', {
    json: { email, code },
  })
  isSmtpDown = false
  expect((await postJson(client, '/auth/code', { email })).status).toBe(204)

  const databaseText = JSON.stringify(await dumpTables(mailServer.context.databaseUrl))
  for (const secret of [accessToken, refreshToken, client.deviceId])
    expect(databaseText).not.toContain(secret)
  for (const secret of [accessToken, refreshToken, email, `"${code}"`])
    expect(logLines.join()).not.toContain(secret)
})
