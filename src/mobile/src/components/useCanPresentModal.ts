import { useEffect, useState } from 'react'
import { Platform } from 'react-native'

/** iOS presents nothing while a modal is being dismissed, and an unmounted one emits no event. */
export const MODAL_DISMISS_DELAY_MS = 80

let lastDismissTimeMs = -Infinity

/** On iOS, false until a modal that unmounted in the same commit has been dismissed. */
export function useCanPresentModal(): boolean {
  const [canPresent, setCanPresent] = useState(Platform.OS !== 'ios')
  useEffect(() => {
    if (Platform.OS !== 'ios') return
    const isDismissing = Date.now() - lastDismissTimeMs < MODAL_DISMISS_DELAY_MS
    const timer = setTimeout(() => setCanPresent(true), isDismissing ? MODAL_DISMISS_DELAY_MS : 0)
    return () => {
      clearTimeout(timer)
      lastDismissTimeMs = Date.now()
    }
  }, [])
  return canPresent
}
