import type { i18n } from 'i18next'
import { createStore } from 'zustand'
import { describeError } from '#src/i18n/describeError.ts'

export interface ToastRequest {
  message: string
  action?: { label: string; onPress: () => unknown }
}

export interface ConfirmationRequest {
  title: string
  message: string
  confirmLabel: string
  /** Null leaves only the confirm button, for a notice that the user must acknowledge. */
  cancelLabel?: string | null
  isDestructive?: boolean
}

export interface PendingConfirmation extends ConfirmationRequest {
  resolve: (isConfirmed: boolean) => void
}

interface FeedbackState {
  toast: ToastRequest | null
  confirmations: PendingConfirmation[]
  /** The mounted `FeedbackHost`s. The last one is on top and renders the feedback. */
  hostIds: string[]
}

/** Toasts and confirmation dialogs, usable from components and from services. */
export function createFeedback(i18next: i18n) {
  const store = createStore<FeedbackState>(() => ({ toast: null, confirmations: [], hostIds: [] }))

  function showToast(message: string, action?: ToastRequest['action']): void {
    store.setState({ toast: { message, action } })
  }

  function showUndoToast(message: string, undo: () => unknown): void {
    showToast(message, { label: i18next.t('common.undo'), onPress: undo })
  }

  function showError(error: unknown): void {
    console.warn(error)
    showToast(describeError(error, i18next.t))
  }

  function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
    return new Promise((resolvePromise) => {
      const confirmation: PendingConfirmation = {
        ...request,
        resolve(isConfirmed) {
          store.setState(({ confirmations }) => ({
            confirmations: confirmations.filter((other) => other !== confirmation),
          }))
          resolvePromise(isConfirmed)
        },
      }
      store.setState(({ confirmations }) => ({ confirmations: [...confirmations, confirmation] }))
    })
  }

  return { store, showToast, showUndoToast, showError, requestConfirmation }
}
