import './src/platform/native/polyfills.ts'
import { registerRootComponent } from 'expo'
import { createApp } from './App.tsx'
import { createNativeServices } from './src/platform/native/createNativeServices.ts'

registerRootComponent(createApp(createNativeServices(process.env.EXPO_PUBLIC_SERVER_URL)))
