import { useStore } from 'zustand'
import { PURCHASE_OUTCOMES } from '../../billing/fakeBilling.ts'
import { ActionButton, Section, SelectControl } from '../controls/controls.tsx'
import { useText } from '../controls/text.ts'
import type { Simulator } from '../simulator/createSimulator.ts'
import { STORAGE_LEVELS } from '../simulator/deviceOptions.ts'

const TOGGLES = [
  { stateKey: 'isAirplaneMode', icon: 'plane', textKey: 'airplaneMode' },
  { stateKey: 'isInCall', icon: 'phone-incoming', textKey: 'incomingCall' },
  { stateKey: 'isScreenLocked', icon: 'lock', textKey: 'lockScreen' },
] as const

export function DeviceSection({ simulator }: { simulator: Simulator }) {
  const t = useText()
  const { deviceStore } = simulator
  const state = useStore(deviceStore)

  function confirmReinstall() {
    if (confirm(t('reinstallWarning'))) simulator.relaunchWithTask('reinstall')
  }

  return (
    <Section textKey="phone">
      <div className="tiles">
        {TOGGLES.map(({ stateKey, ...label }) => (
          <ActionButton
            key={stateKey}
            {...label}
            variant="tile"
            isPressed={state[stateKey]}
            onClick={() => deviceStore.setState({ [stateKey]: !state[stateKey] })}
          />
        ))}
        <ActionButton
          variant="tile"
          icon="circle-dot"
          textKey="tapWidget"
          onClick={simulator.tapWidget}
        />
      </div>
      <SelectControl
        icon="hard-drive"
        textKey="storage"
        options={STORAGE_LEVELS}
        value={state.storageLevel}
        onChange={(storageLevel) => deviceStore.setState({ storageLevel })}
      />
      <SelectControl
        icon="credit-card"
        textKey="purchaseOutcome"
        options={PURCHASE_OUTCOMES}
        value={state.purchaseOutcome}
        onChange={(purchaseOutcome) => deviceStore.setState({ purchaseOutcome })}
      />
      {state.purchaseOutcome === 'pending' && (
        <ActionButton
          icon="check"
          textKey="approvePurchase"
          onClick={simulator.approvePendingPurchase}
        />
      )}
      <ActionButton icon="rotate-ccw" textKey="reinstall" onClick={confirmReinstall} />
    </Section>
  )
}
