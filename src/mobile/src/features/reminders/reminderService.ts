import { computeReminders } from '@tadween/domain/rules/reminders.ts'
import { getTableName } from 'drizzle-orm'
import { createStore } from 'zustand'
import { createRetryLoop } from '#src/api/retryLoop.ts'
import type { AppCore } from '#src/app/core.ts'
import { activeOwner, events, tasks } from '#src/db/schema.ts'
import type { PermissionStatus } from '#src/platform/services/device.ts'
import { reconcileNotifications } from './reconcileNotifications.ts'
import { readReminderSources } from './repository.ts'

const WATCHED_TABLE_NAMES = [tasks, events, activeOwner].map(getTableName)
const MAX_IDLE_MS = 3_600_000
/** Lets the screens read a change first, and joins the many writes of a restore. */
const WRITE_DELAY_MS = 200

interface ReminderState {
  taskBadgeCount: number
  eventBadgeCount: number
  /** Null until it has been checked. */
  permission: PermissionStatus | null
  hasExactAlarms: boolean
}

/** Keeps the device's scheduled notifications and the in-app badges level with the data. */
export function startReminders({ database, platform, settings, deviceState, i18n }: AppCore) {
  const store = createStore<ReminderState>(() => ({
    taskBadgeCount: 0,
    eventBadgeCount: 0,
    permission: null,
    hasExactAlarms: true,
  }))

  async function refreshReminders(): Promise<number | null> {
    const nowMs = Date.now()
    const { reminderLeadMin, uiLanguage: language } = settings.getSettings()
    const { timeZone } = deviceState.getState()
    const sources = await database.read((scope) =>
      readReminderSources(scope, new Date(nowMs).toISOString())
    )
    const reminders = computeReminders({ ...sources, reminderLeadMin, timeZone, nowMs })
    const activeEventEndsMs = reminders.active.flatMap((reminder) =>
      'event' in reminder ? [Date.parse(reminder.event.end)] : []
    )

    const previousState = store.getState()
    const permission = await platform.permissions.check('notifications')
    const hasExactAlarms = (await platform.notifications.exactAlarms?.checkIsAllowed()) ?? true
    store.setState({
      permission,
      hasExactAlarms,
      eventBadgeCount: activeEventEndsMs.length,
      taskBadgeCount: sources.earlierTaskCount + reminders.active.length - activeEventEndsMs.length,
    })

    // This is also true at launch, when Android may have dropped its alarms after a force stop.
    const replacesAll =
      permission !== previousState.permission || hasExactAlarms !== previousState.hasExactAlarms
    const allowedReminders = permission === 'granted' ? reminders : { upcoming: [], active: [] }
    await reconcileNotifications(
      platform.notifications,
      allowedReminders,
      { t: i18n.getFixedT(language), language, timeZone },
      replacesAll
    )

    if (!deviceState.getState().isForeground) return null
    const nextChangeMs = Math.min(
      nowMs + MAX_IDLE_MS,
      reminders.upcoming[0]?.fireAtMs ?? Infinity,
      ...activeEventEndsMs
    )
    return nextChangeMs - Date.now() + WRITE_DELAY_MS
  }

  const { requestRun } = createRetryLoop(refreshReminders, console.warn)
  let writeTimer: ReturnType<typeof setTimeout> | undefined
  database.subscribe((tableNames) => {
    if (!WATCHED_TABLE_NAMES.some((tableName) => tableNames.has(tableName))) return
    clearTimeout(writeTimer)
    // Android suspends timers in the background.
    if (deviceState.getState().isForeground) writeTimer = setTimeout(requestRun, WRITE_DELAY_MS)
    else void requestRun()
  })
  settings.store.subscribe(requestRun)
  deviceState.subscribe(requestRun)
  void requestRun()

  async function requestPermission(): Promise<PermissionStatus> {
    const permission = await platform.permissions.request('notifications')
    void requestRun()
    return permission
  }

  return { store, requestPermission }
}
