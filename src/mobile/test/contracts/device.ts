import { isValidTimeZone } from '@tadween/domain/time/zonedTime.ts'
import { expect, onTestFinished } from 'vitest'

/** The values that `subscribe` delivers until the test ends. */
export function collectEvents(subscribe) {
  const events = []
  const unsubscribe = subscribe((event) => events.push(event))
  onTestFinished(() => void unsubscribe())
  return events
}

export function testDevice(test) {
  test('reports a language tag and a time zone', ({ device }) => {
    expect(device.getLanguageTag()).toMatch(/^[a-z]{2,3}\b/)
    expect(isValidTimeZone(device.getTimeZone())).toBe(true)
  })

  test('reports foreground changes until unsubscribed', ({ device }, harness) => {
    const states = []
    const unsubscribe = device.subscribeToForeground((isForeground) => states.push(isForeground))
    harness.setForeground(false)
    harness.setForeground(true)
    unsubscribe()
    harness.setForeground(false)
    expect(states).toEqual([false, true])
  })
}

export function testNetwork(test) {
  test('reports the current state, then each change', async ({ network }, harness) => {
    const states = collectEvents(network.subscribe)
    await harness.waitUntil(() => expect(states).toEqual([true]))
    harness.setOnline(false)
    harness.setOnline(true)
    expect(states).toEqual([true, false, true])
  })
}

export function testPermissions(test) {
  for (const name of ['microphone', 'notifications', 'calendar']) {
    test(`${name} is denied until requested`, async ({ permissions }) => {
      expect(await permissions.check(name)).toBe('denied')
      expect(await permissions.request(name)).toBe('granted')
      expect(await permissions.check(name)).toBe('granted')
    })

    test(`a request leaves ${name} blocked`, async ({ permissions }, harness) => {
      harness.blockPermission(name)
      expect(await permissions.request(name)).toBe('blocked')
    })
  }
}

export function testLinks(test) {
  test('delivers a link without requesting a recording', async ({ links }, harness) => {
    const urls = collectEvents(links.subscribeToUrls)
    harness.openLink('tadween://record?token=guess')
    expect(urls).toEqual(['tadween://record?token=guess'])
    expect(await links.consumeRecordRequest()).toBe(false)
  })

  test('a widget tap is consumed once, in the foreground', async ({ links }, harness) => {
    const requests = collectEvents(links.subscribeToRecordRequests)
    harness.setForeground(false)
    harness.tapWidget()
    expect(requests).toHaveLength(1)
    expect(await links.consumeRecordRequest()).toBe(false)
    harness.setForeground(true)
    expect(await links.consumeRecordRequest()).toBe(true)
    expect(await links.consumeRecordRequest()).toBe(false)
  })

  test('a widget tap expires after 30 seconds', async ({ links }, harness) => {
    harness.tapWidget({ ageMs: 30_001 })
    expect(await links.consumeRecordRequest()).toBe(false)
  })
}
