import { useEffect, useState } from 'react'
import type { DevStatus } from '../../server/devRoutes.ts'
import { callDevEndpoint } from '../devClient.ts'

const POLL_INTERVAL_MS = 1500

/** Undefined until the first reply, and null while the server does not answer. */
export function useDevStatus(): DevStatus | null | undefined {
  const [status, setStatus] = useState<DevStatus | null>()
  useEffect(() => {
    const refreshStatus = () =>
      callDevEndpoint('status')
        .then((response) => response.json())
        .then(setStatus, () => setStatus(null))
    void refreshStatus()
    const timerId = setInterval(refreshStatus, POLL_INTERVAL_MS)
    return () => clearInterval(timerId)
  }, [])
  return status
}
