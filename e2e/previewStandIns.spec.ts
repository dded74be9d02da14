import { execFileSync } from 'node:child_process'
import { readDownload, readMailDraft } from './support/files.ts'
import { expect, test } from './support/fixtures.ts'

test.use({ deviceOptions: { launchPath: '/?stopped' } })

test('joining keeps the audio of a segment that was cut off at any byte', async ({
  device,
  page,
}) => {
  await page.evaluate(async () => {
    const { recorder } = window.simulator.platformServices
    await recorder.start('source', {})
    await new Promise((resolve) =>
      recorder.subscribe(({ elapsedMs }) => elapsedMs > 3000 && resolve())
    )
    await recorder.pause()
  })
  await device.relaunchApp('/?stopped')

  const durationsMs = await page.evaluate(async () => {
    const { recorder, files } = window.simulator.platformServices
    const segment = await files.readBytes('recordings/source/segments/0.webm', 0, 1e6)
    const results = []
    for (const byteCount of [0, 1, 20, 50, 100, 150, segment.length >> 1, segment.length]) {
      await files.writeBytes(`recordings/${results.length}/segments/0.webm`, segment)
      await files.writeBytes(
        `recordings/${results.length}/segments/1.webm`,
        segment.slice(0, byteCount)
      )
      results.push((await recorder.joinSegments(`${results.length}`)).durationMs)
    }
    return results
  })
  const [segmentMs] = durationsMs
  expect(segmentMs).toBeGreaterThan(1000)
  expect(durationsMs.slice(0, 6)).toEqual(Array(6).fill(segmentMs))
  expect(durationsMs[6]).toBeGreaterThan(segmentMs)
  expect(durationsMs[7]).toBeCloseTo(2 * segmentMs, -2)

  const sharedFile = { path: 'recordings/7/audio.ogg', fileName: 'a.ogg', mediaType: 'audio/ogg' }
  const { bytes } = await readDownload(page, () =>
    page.evaluate((file) => window.simulator.platformServices.share.shareFile(file), sharedFile)
  )
  const oneBytePerMs = ['-f', 'u8', '-ac', '1', '-ar', '1000']
  const samples = execFileSync('ffmpeg', ['-v', 'error', '-i', '-', ...oneBytePerMs, '-'], {
    input: bytes,
  })
  expect(samples.length).toBeCloseTo(durationsMs[7], -1)
})

test('a notification survives a relaunch, fires on time and opens its link', async ({
  openDevice,
}) => {
  const device = await openDevice({ startTime: '2027-03-15T06:00:00Z' })
  const { page } = device
  await device.setPermission('notifications', 'granted')
  await page.evaluate(() =>
    window.simulator.platformServices.notifications.schedule({
      id: 'council',
      title: 'Council meeting',
      body: 'In 15 minutes',
      url: 'tadween://calendar',
      channelName: 'Reminders',
      fireAtMs: Date.parse('2027-03-15T06:45:00Z'),
    })
  )
  await device.relaunchApp('/?stopped')

  await page.clock.pauseAt('2027-03-15T06:44:59Z')
  expect((await device.getState()).shownNotifications).toEqual([])
  await page.clock.runFor(1000)
  expect(await device.getState()).toMatchObject({
    scheduledNotifications: [],
    shownNotifications: [{ id: 'council' }],
  })

  await page.clock.resume()
  await device.launchApp()
  await device.getNotificationBanners().getByText('Council meeting').click()
  await expect(page).toHaveURL('/calendar')
  await expect(device.getNotificationBanners()).toHaveCount(0)
})

test('a mail draft keeps its Arabic subject, body and attachment', async ({ page }) => {
  const draft = await readMailDraft(page, () =>
    page.evaluate(async () => {
      const { files, share } = window.simulator.platformServices
      await files.writeBytes('exports/minutes.pdf', new Uint8Array([0, 10, 13, 255]))
      await share.composeEmail({
        subject: 'محضر الجلسة <5>',
        body: 'السلام عليكم\nمرفق المحضر.',
        attachment: {
          path: 'exports/minutes.pdf',
          fileName: 'محضر الجلسة 5.pdf',
          mediaType: 'application/pdf',
        },
      })
    })
  )
  expect(draft.subject).toBe('محضر الجلسة <5>')
  expect(draft.body.trim()).toMatch(/^السلام عليكم\r?\nمرفق المحضر\.$/)
  expect(draft.attachments).toEqual([
    {
      fileName: 'محضر الجلسة 5.pdf',
      mediaType: 'application/pdf',
      bytes: Buffer.from([0, 10, 13, 255]),
    },
  ])
})

test('saving a calendar event again keeps its UID and raises its SEQUENCE', async ({
  device,
  page,
}) => {
  async function saveEvent(changes) {
    const event = {
      deviceEventId: null,
      title: 'مجلس القسم',
      location: 'Hall 2, floor 1',
      start: '2027-03-14T21:00:00.000Z',
      end: '2027-03-15T21:00:00.000Z',
      timeZone: 'Asia/Riyadh',
      isAllDay: false,
      ...changes,
    }
    const { fileName, bytes } = await readDownload(page, () =>
      page.evaluate((value) => window.simulator.platformServices.calendar.saveEvent(value), event)
    )
    expect(fileName).toBe('مجلس القسم.ics')
    return Object.fromEntries(`${bytes}`.split('\r\n').map((line) => line.split(':')))
  }
  await device.setPermission('calendar', 'granted')

  const created = await saveEvent({})
  expect(created).toMatchObject({
    SUMMARY: 'مجلس القسم',
    LOCATION: 'Hall 2\\, floor 1',
    DTSTART: '20270314T210000Z',
  })
  expect(await saveEvent({ deviceEventId: created.UID, isAllDay: true })).toMatchObject({
    UID: created.UID,
    SEQUENCE: '1',
    'DTSTART;VALUE=DATE': '20270315',
    'DTEND;VALUE=DATE': '20270316',
  })
})
