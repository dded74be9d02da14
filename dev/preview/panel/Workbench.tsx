import { useEffect, useState } from 'react'
import { ActionButton, Section } from '../controls/controls.tsx'
import { PermissionsSection } from '../controls/PermissionsSection.tsx'
import { useText } from '../controls/text.ts'
import logoUrl from '@tadween/mobile/assets/icon.svg'
import type { Simulator } from '../simulator/createSimulator.ts'
import { DeviceSection } from './DeviceSection.tsx'
import { MailboxSection } from './MailboxSection.tsx'
import { ModelSection } from './ModelSection.tsx'
import { PhoneFrame } from './PhoneFrame.tsx'
import { useDevStatus } from './useDevStatus.ts'
import './workbench.css'

/** The wide layout: the app in a phone frame, beside the controls of the simulated phone. */
export function Workbench() {
  const t = useText()
  const status = useDevStatus()
  const [simulator, setSimulator] = useState<Simulator>()

  useEffect(() => {
    const handleReady = (event: CustomEvent<Simulator>) => setSimulator(event.detail)
    addEventListener('simulatorready', handleReady)
    return () => removeEventListener('simulatorready', handleReady)
  }, [])

  return (
    <main className="workbench">
      <PhoneFrame />
      <div className="panel">
        <header>
          <img src={logoUrl} alt="" width={60} height={60} />
          <div>
            <h1>{t('appName')}</h1>
            <p>{t('tagline')}</p>
          </div>
        </header>
        <div className="panel-column">
          <Section textKey="samples">
            <p>{t('samplesHint')}</p>
            <ActionButton
              variant="primary"
              icon="folder-down"
              textKey="loadSamples"
              onClick={() => simulator?.relaunchWithTask('loadSamples')}
            />
          </Section>
          <ModelSection status={status} />
          {status && <MailboxSection messages={status.messages} />}
        </div>
        {simulator && (
          <div className="panel-column">
            <DeviceSection simulator={simulator} />
            <PermissionsSection {...simulator} />
          </div>
        )}
      </div>
    </main>
  )
}
