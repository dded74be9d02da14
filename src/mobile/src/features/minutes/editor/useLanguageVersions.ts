import type { Minutes } from '@tadween/domain/minutes/schema.ts'
import { copyForTranslation, hasReplaceableEdits } from '@tadween/domain/minutes/translation.ts'
import { useTranslation } from 'react-i18next'
import { useHealth } from '#src/api/useServerState.ts'
import { useApp } from '#src/app/AppContext.ts'
import { useIsOnline } from '#src/app/deviceState.ts'
import {
  findOtherVersion,
  findMinutes,
  setMinutesLanguage,
  storeTranslatedMinutes,
} from '../repository.ts'

/** Switches between the two languages of `minutes`, and makes or updates a version from the other. */
export function useLanguageVersions(minutes: Minutes) {
  const { t } = useTranslation()
  const { database, feedback, processing, minutesAutosave } = useApp()
  const isSupported = useHealth()?.canTranslate
  const canTranslate = useIsOnline() && isSupported === true

  async function translateVersion(source: Minutes): Promise<void> {
    if (canTranslate) return processing.enqueueTranslation(source)
    const reason = t(
      `minutes.language.copyReasons.${isSupported === false ? 'unsupported' : 'offline'}`
    )
    const isConfirmed = await feedback.requestConfirmation({
      title: t('minutes.language.copyTitle'),
      message: `${reason} ${t('minutes.language.copyMessage')}`,
      confirmLabel: t('minutes.language.copy'),
    })
    if (!isConfirmed) return
    await database.write((scope) =>
      storeTranslatedMinutes(scope, source, copyForTranslation(source))
    )
  }

  async function readVersions() {
    await minutesAutosave.flushEdits()
    return database.read(async (scope) => ({
      current: await findMinutes(scope, minutes.recordingId, minutes.language),
      other: await findOtherVersion(scope, minutes),
    }))
  }

  async function switchLanguage(): Promise<void> {
    const { current, other } = await readVersions()
    if (other)
      await database.write((scope) => setMinutesLanguage(scope, other.recordingId, other.language))
    else if (current) await translateVersion(current)
  }

  async function updateFromOtherVersion(): Promise<void> {
    const { current, other } = await readVersions()
    if (!current || !other) return
    const isAllowed =
      !hasReplaceableEdits(current) ||
      (await feedback.requestConfirmation({
        title: t('minutes.language.replaceTitle'),
        message: t('minutes.language.replaceMessage'),
        confirmLabel: t('minutes.language.replace'),
        isDestructive: true,
      }))
    if (isAllowed) await translateVersion(other)
  }

  return { canTranslate, switchLanguage, updateFromOtherVersion }
}
