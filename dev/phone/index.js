import '@tadween/mobile/platform/native/polyfills.ts'
import { createApp } from '@tadween/mobile/App.tsx'
import { createNativeServices } from '@tadween/mobile/platform/native/createNativeServices.ts'
import { registerRootComponent } from 'expo'
import { Alert } from 'react-native'
import { createFakeBilling } from '../billing/fakeBilling.ts'

const services = createNativeServices(process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:8787')
const billing = createFakeBilling({
  storage: services.keychain,
  openSubscriptionSettings: () => Alert.alert('Fake store', 'It has no subscription settings.'),
})

registerRootComponent(createApp({ ...services, billing }))
