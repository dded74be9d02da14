import { useTranslation } from 'react-i18next'
import { useApp } from '#src/app/AppContext.ts'

/** Returns a function that calls `discard`, after asking the user when `hasChanges` is true. */
export function useDiscardGuard(hasChanges: boolean): (discard: () => void) => Promise<void> {
  const { t } = useTranslation()
  const { feedback } = useApp()
  return async (discard) => {
    const isAllowed =
      !hasChanges ||
      (await feedback.requestConfirmation({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      }))
    if (isAllowed) discard()
  }
}
