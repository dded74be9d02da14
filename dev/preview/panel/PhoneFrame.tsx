import { Glyph } from '../controls/controls.tsx'
import { useText } from '../controls/text.ts'
import { useClockTime } from '../controls/useClockTime.ts'

const launchPath = location.pathname + location.search

/** An iframe gives the app a phone-sized window, which also confines its modals. */
export function PhoneFrame() {
  const t = useText()
  return (
    <div className="phone">
      <div className="status-bar" aria-hidden>
        <time>{useClockTime()}</time>
        <Glyph name="signal" />
        <Glyph name="battery-full" />
      </div>
      <iframe name="phone" title={t('appName')} src={launchPath} />
    </div>
  )
}
