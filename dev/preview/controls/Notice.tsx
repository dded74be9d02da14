import logoUrl from '@tadween/mobile/assets/icon.svg'
import './controls.css'
import { useText, type TextKey } from './text.ts'

export function Notice({ textKey, detail }: { textKey: TextKey; detail?: string }) {
  const t = useText()
  return (
    <div className="notice" role="status">
      <img src={logoUrl} alt="" width={72} height={72} />
      <p>{t(textKey)}</p>
      {detail && <code dir="ltr">{detail}</code>}
    </div>
  )
}
