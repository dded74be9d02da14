import { useEffect, useId } from 'react'
import { useStore } from 'zustand'
import { useApp } from '#src/app/AppContext.ts'
import { ConfirmationDialog } from './ConfirmationDialog.tsx'
import { Toast } from './Toast.tsx'

/** The root view and each sheet mount one, because a native modal covers everything outside it. */
export function FeedbackHost() {
  const { store } = useApp().feedback
  const hostId = useId()
  const { toast, confirmations, hostIds } = useStore(store)

  useEffect(() => {
    store.setState((state) => ({ hostIds: [...state.hostIds, hostId] }))
    return () =>
      store.setState((state) => ({ hostIds: state.hostIds.filter((id) => id !== hostId) }))
  }, [store, hostId])

  if (hostIds.at(-1) !== hostId) return null
  return (
    <>
      {toast && <Toast toast={toast} />}
      {confirmations[0] && <ConfirmationDialog {...confirmations[0]} />}
    </>
  )
}
