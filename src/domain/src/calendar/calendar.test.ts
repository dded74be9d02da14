import fc from 'fast-check'
import { expect, it } from 'vitest'
import { computeReminders } from '../rules/reminders.ts'
import { addCalendarDays } from '../time/zonedTime.ts'
import { groupEventsByDate, layOutEvents } from './calendarDays.ts'
import { applyEventForm, eventFormSchema, getShiftedEnd, toEventForm } from './eventForm.ts'

const PARAMETERS = { seed: 20270107, numRuns: 300 }
const timeZones = fc.constantFrom(
  'Asia/Riyadh',
  'Africa/Cairo',
  'America/Los_Angeles',
  'Pacific/Kiritimati'
)
/** Around the daylight-saving changes of Los Angeles and Cairo, whose change is at midnight, and the new year. */
const dates = fc
  .tuple(
    fc.constantFrom('2027-03-14', '2027-11-07', '2027-04-30', '2027-10-29', '2028-01-01'),
    fc.integer({ min: -1, max: 1 })
  )
  .map(([date, offset]) => addCalendarDays(date, offset))
const FORM = {
  title: 'Council',
  location: '',
  timeZone: 'Asia/Riyadh',
  isAllDay: false,
  reminderMin: null,
  startDate: '2027-03-15',
  startTime: '10:00',
  endDate: '2027-03-15',
  endTime: '11:30',
}

/** The oracle: `YYYY-MM-DD HH:mm:ss` straight from Intl. */
function formatWallClock(instantMs, timeZone) {
  return new Date(instantMs).toLocaleString('sv-SE', { timeZone })
}

function listShownDates(event, centerDate, timeZone) {
  const week = Array.from({ length: 9 }, (_, index) => addCalendarDays(centerDate, index - 4))
  const groups = groupEventsByDate([event], week, timeZone)
  return week.filter((_, index) => groups[index].length > 0)
}

function createTimedEvent(startMs, lengthMin) {
  return {
    start: new Date(startMs).toISOString(),
    end: new Date(startMs + lengthMin * 60_000).toISOString(),
    timeZone: 'UTC',
    isAllDay: false,
  }
}

it("shows a timed event on exactly the viewer's days that it touches", () => {
  fc.assert(
    fc.property(
      dates,
      fc.nat(47),
      fc.integer({ min: 1, max: 60 }),
      timeZones,
      (date, startHalfHours, lengthHalfHours, timeZone) => {
        const event = createTimedEvent(
          Date.parse(date) + startHalfHours * 1_800_000,
          lengthHalfHours * 30
        )
        const shownDates = listShownDates(event, date, timeZone)
        expect(shownDates[0]).toBe(formatWallClock(Date.parse(event.start), timeZone).slice(0, 10))
        expect(shownDates.at(-1)).toBe(
          formatWallClock(Date.parse(event.end) - 1, timeZone).slice(0, 10)
        )
      }
    ),
    PARAMETERS
  )
})

it('keeps an all-day event on its date wherever it is made and viewed', () => {
  fc.assert(
    fc.property(dates, timeZones, timeZones, (date, timeZone, viewerTimeZone) => {
      const event = applyEventForm(
        { timeZone },
        { ...FORM, timeZone, isAllDay: true, startDate: date, endDate: date }
      )
      expect(listShownDates(event, date, viewerTimeZone)).toEqual([date])
      expect(toEventForm(event)).toMatchObject({ startDate: date, endDate: date })
    }),
    PARAMETERS
  )
})

it("counts a task's reminder back from 09:00 local time on its due date", () => {
  fc.assert(
    fc.property(dates, timeZones, fc.nat(2880), (due, timeZone, reminderLeadMin) => {
      const { upcoming } = computeReminders({
        tasks: [{ id: 'task', due, status: 'open' }],
        events: [],
        reminderLeadMin,
        timeZone,
        nowMs: 0,
      })
      expect(formatWallClock(upcoming[0].fireAtMs + reminderLeadMin * 60_000, timeZone)).toBe(
        `${due} 09:00:00`
      )
    }),
    PARAMETERS
  )
})

it('never draws two events over each other', () => {
  const intervals = fc.array(fc.tuple(fc.nat(1439), fc.integer({ min: 1, max: 300 })), {
    maxLength: 12,
  })
  fc.assert(
    fc.property(intervals, (pairs) => {
      const events = pairs.map(([startMin, lengthMin]) =>
        createTimedEvent(Date.parse('2027-01-07') + startMin * 60_000, lengthMin)
      )
      const blocks = layOutEvents(events, '2027-01-07', 'UTC', 44)
      expect(blocks).toHaveLength(events.length)
      for (const [index, block] of blocks.entries()) {
        for (const other of blocks
          .slice(index + 1)
          .filter(({ startMin }) => startMin < block.endMin)) {
          expect(other.columnIndex).not.toBe(block.columnIndex)
          expect(other.columnCount).toBe(block.columnCount)
        }
      }
    }),
    PARAMETERS
  )
})

it('keeps the length of an event whose start moves across midnight', () => {
  expect(getShiftedEnd(FORM, { startTime: '23:00' })).toEqual({
    endDate: '2027-03-16',
    endTime: '00:30',
  })
})

it.each([
  [{ title: '  ' }, 'title'],
  [{ endTime: '09:00' }, 'endDate'],
  [{ isAllDay: true, endDate: '2027-03-14' }, 'endDate'],
])('refuses %o at the field %s', (changes, expectedField) => {
  expect(eventFormSchema.safeParse({ ...FORM, ...changes }).error.issues).toMatchObject([
    { path: [expectedField] },
  ])
})
