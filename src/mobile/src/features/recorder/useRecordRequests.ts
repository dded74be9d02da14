import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { useApp } from '#src/app/AppContext.ts'

/** Opens the Recorder, already recording, after a tap on the widget, the control or the tile. */
export function useRecordRequests(): void {
  const navigation = useNavigation()
  const { platform, recorder, feedback } = useApp()

  useEffect(() => {
    async function handleRecordRequest() {
      if (!(await platform.links.consumeRecordRequest())) return
      navigation.navigate('Recorder', undefined, { pop: true })
      await recorder.startRecording()
    }
    const checkForRequest = () => void handleRecordRequest().catch(feedback.showError)

    checkForRequest()
    const subscriptions = [
      platform.links.subscribeToRecordRequests(checkForRequest),
      platform.device.subscribeToForeground(checkForRequest),
    ]
    return () => subscriptions.forEach((unsubscribe) => unsubscribe())
  }, [navigation, platform, recorder, feedback])
}
