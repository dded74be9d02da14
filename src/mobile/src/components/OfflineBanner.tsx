import { useIsOnline } from '#src/app/deviceState.ts'
import { Banner } from './Banner.tsx'

/** `message` says what still works on this screen without a connection. */
export function OfflineBanner({ message }: { message: string }) {
  return useIsOnline() ? null : <Banner tone="warning" icon="wifi-off" message={message} />
}
