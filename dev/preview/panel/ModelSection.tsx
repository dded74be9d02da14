import type { DevStatus } from '../../server/devRoutes.ts'
import { Glyph, Section, type GlyphName } from '../controls/controls.tsx'
import { useText, type TextKey } from '../controls/text.ts'

const MODEL_STATES = {
  downloading: { icon: 'download', textKey: 'modelDownloading' },
  ready: { icon: 'circle-check', textKey: 'modelReady' },
  failed: { icon: 'triangle-alert', textKey: 'modelFailed' },
} as const

function StatusLine({ icon, textKey }: { icon: GlyphName; textKey: TextKey }) {
  const t = useText()
  return (
    <p className={icon === 'triangle-alert' ? 'status-line warning' : 'status-line'}>
      <Glyph name={icon} />
      {t(textKey)}
    </p>
  )
}

export function ModelSection({ status }: { status: DevStatus | null | undefined }) {
  const t = useText()
  return (
    <Section textKey="models">
      {status === null && <StatusLine icon="triangle-alert" textKey="serverStopped" />}
      {status?.isFakeAi === true && <StatusLine icon="triangle-alert" textKey="fakeAi" />}
      {status?.isFakeAi === false && (
        <>
          <StatusLine {...MODEL_STATES[status.model.state]} />
          {status.model.state === 'downloading' && (
            <progress
              aria-label={t('modelDownloading')}
              max={100}
              value={status.model.progressPercent}
            />
          )}
          <StatusLine icon="file-text" textKey={status.generationMethod} />
        </>
      )}
    </Section>
  )
}
