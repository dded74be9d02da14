import { startAccountService } from '#src/features/auth/accountService.ts'
import { startBackup } from '#src/features/backup/backupService.ts'
import { startMinutesAutosave } from '#src/features/minutes/autosaveService.ts'
import { startPlans } from '#src/features/plans/plansService.ts'
import { startProcessing } from '#src/features/processing/processingService.ts'
import { startRecorderController } from '#src/features/recorder/recorderController.ts'
import { startReminders } from '#src/features/reminders/reminderService.ts'
import type { PlatformServices } from '#src/platform/PlatformServices.ts'
import { createAppCore } from './core.ts'

export type AppServices = Awaited<ReturnType<typeof startAppServices>>

/** The services live outside React, so that no screen's error or unmount stops their work. */
export async function startAppServices(platform: PlatformServices) {
  const core = await createAppCore(platform)
  const account = await startAccountService(core)

  function refreshServerState() {
    void core.entitlement.refreshValue()
    void core.health.refreshValue()
  }
  refreshServerState()
  core.subscribeToReconnect(refreshServerState)

  return {
    ...core,
    reminders: startReminders(core),
    account,
    backup: startBackup(core),
    plans: startPlans(core),
    recorder: startRecorderController(core),
    processing: startProcessing(core),
    minutesAutosave: startMinutesAutosave(core),
  }
}
