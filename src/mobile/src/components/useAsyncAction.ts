import { useRef, useState } from 'react'
import { useApp } from '#src/app/AppContext.ts'

/** An action that ends sooner shows no spinner, which would only flicker. */
const PENDING_DELAY_MS = 150

/** Wraps a handler so that it ignores repeated presses while it runs and reports its failure. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => unknown
) {
  const { feedback } = useApp()
  const isRunningRef = useRef(false)
  const [isPending, setIsPending] = useState(false)

  async function runAction(...args: Arguments): Promise<void> {
    if (isRunningRef.current) return
    isRunningRef.current = true
    const pendingTimer = setTimeout(() => setIsPending(true), PENDING_DELAY_MS)
    try {
      await action(...args)
    } catch (error) {
      feedback.showError(error)
    }
    clearTimeout(pendingTimer)
    isRunningRef.current = false
    setIsPending(false)
  }

  return { runAction, isPending }
}
