import { useStore } from 'zustand'
import type { Simulator } from '../simulator/createSimulator.ts'
import { PERMISSION_NAMES } from '../simulator/deviceOptions.ts'
import { Section, SwitchControl } from './controls.tsx'

const PERMISSION_ICONS = { microphone: 'mic', notifications: 'bell', calendar: 'calendar' } as const

export function PermissionsSection({
  deviceStore,
  setPermission,
}: Pick<Simulator, 'deviceStore' | 'setPermission'>) {
  const permissions = useStore(deviceStore, (state) => state.permissions)
  return (
    <Section textKey="permissions">
      {PERMISSION_NAMES.map((name) => (
        <SwitchControl
          key={name}
          icon={PERMISSION_ICONS[name]}
          textKey={name}
          value={permissions[name] !== 'blocked'}
          onChange={(isAllowed) => setPermission(name, isAllowed ? 'granted' : 'blocked')}
        />
      ))}
    </Section>
  )
}
