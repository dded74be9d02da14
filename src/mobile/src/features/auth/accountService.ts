import { signInSchema } from '@tadween/domain/api/auth.ts'
import { createRetryLoop } from '#src/api/retryLoop.ts'
import type { AppCore } from '#src/app/core.ts'
import { findBackupState } from '#src/features/backup/repository.ts'
import { activateAccount, activateGuest, transferAccountToGuest } from './ownership.ts'

/** The server removes every audio file before it answers. */
const DELETE_TIMEOUT_MS = 120_000

/** Keeps the owner of the phone's data in step with the keychain, also after a kill between the two. */
export async function startAccountService(core: AppCore) {
  const { api, database, entitlement, feedback, i18n, session, settings } = core
  const { deviceApi, updateCredentials } = session
  const adoptionLoop = createRetryLoop(
    () => session.completeAdoption().then(() => null),
    () => {}
  )

  async function reconcileOwner(): Promise<void> {
    const { status, account } = session.store.getState()
    const owner = await database.read(findBackupState)
    if (account && status === 'deleted') {
      await database.write((scope) => transferAccountToGuest(scope, account.id))
      await updateCredentials((current) => (current?.status === 'deleted' ? null : current))
      feedback.showToast(i18n.t('errors.account_deleted'))
    } else if (account && account.id !== owner?.ownerId) {
      await database.write((scope) =>
        activateAccount(scope, account, settings.store.getState().records)
      )
    } else if (!account && owner) {
      // A system backup brings the database to a new phone without the keychain.
      const ownerAccount = { id: owner.ownerId, email: owner.email }
      await updateCredentials(() => ({
        status: 'expired',
        account: ownerAccount,
        accessToken: '',
        refreshToken: '',
      }))
    }
  }

  async function signIn(json: { email: string; code: string }): Promise<void> {
    const result = await deviceApi.requestJson(
      { method: 'POST', path: '/auth/verify', json },
      signInSchema
    )
    await updateCredentials(() => ({ ...result, status: 'adopting' }))
    await reconcileOwner()
    void adoptionLoop.requestRun()
  }

  async function signOut(): Promise<void> {
    let refreshToken: string | undefined
    await database.write(activateGuest)
    await updateCredentials((current) => {
      refreshToken = current?.refreshToken
      return null
    })
    // Signing out works offline. The server's session then expires unused.
    deviceApi
      .sendRequest({ method: 'POST', path: '/auth/logout', json: { refreshToken } })
      .catch(() => {})
  }

  async function deleteAccount(): Promise<void> {
    try {
      await api.sendRequest({ method: 'DELETE', path: '/account', timeoutMs: DELETE_TIMEOUT_MS })
    } catch (error) {
      // After a lost reply, the next attempt's token refresh finds the account already deleted.
      const { status } = session.store.getState()
      if (status !== 'deleted' && status !== 'guest') throw error
    }
    await updateCredentials((current) => current && { ...current, status: 'deleted' })
    await reconcileOwner()
  }

  await reconcileOwner()
  session.store.subscribe((state, previousState) => {
    if (state.account?.id !== previousState.account?.id) {
      entitlement.setValue(null)
      if (!state.account) void entitlement.refreshValue()
    }
    if (state.status === 'deleted') reconcileOwner().catch(feedback.showError)
  })
  core.subscribeToReconnect(adoptionLoop.requestRun)
  void adoptionLoop.requestRun()

  return {
    requestCode: (email: string) =>
      deviceApi.sendRequest({ method: 'POST', path: '/auth/code', json: { email } }),
    signIn,
    signOut,
    deleteAccount,
  }
}
