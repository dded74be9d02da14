import { useTranslation } from 'react-i18next'
import { useApp } from '#src/app/AppContext.ts'
import { ListRow } from '#src/components/ListRow.tsx'
import { listPendingItems } from '#src/features/backup/pendingItems.ts'
import { listCaptures } from '#src/features/recorder/captures.ts'

export function SignOutRow() {
  const { t } = useTranslation()
  const { account, database, feedback } = useApp()

  async function confirmSignOut() {
    // A recording is saved to whoever is signed in when it stops.
    if ((await database.read(listCaptures)).length > 0)
      return feedback.showToast(t('account.finishRecordingFirst'))
    // Settings stay in force after signing out, so they are not counted.
    const { length: count } = await database.read((scope) => listPendingItems(scope, []))
    const warning = count > 0 ? `${t('account.notBackedUp', { count })}\n\n` : ''
    const isConfirmed = await feedback.requestConfirmation({
      title: t('account.signOutTitle'),
      message: warning + t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
      isDestructive: count > 0,
    })
    if (isConfirmed) await account.signOut()
  }

  return (
    <ListRow icon="log-out" title={t('account.signOut')} trailing={null} onPress={confirmSignOut} />
  )
}
