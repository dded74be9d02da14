import { createFakeBilling } from '../../billing/fakeBilling.ts'
import { deviceStore } from '../simulator/deviceState.ts'
import { createKeyValueStore } from './keyValueStore.ts'

export const fakeBilling = createFakeBilling({
  storage: createKeyValueStore('store'),
  getOutcome() {
    const { isAirplaneMode, purchaseOutcome } = deviceStore.getState()
    return isAirplaneMode ? 'failed' : purchaseOutcome
  },
  openSubscriptionSettings: () => deviceStore.setState({ isSystemSettingsOpen: true }),
})
