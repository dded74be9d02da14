import { getAudioDuration } from 'react-native-audio-api'
import { toFileUrl } from './paths.ts'

export async function measureDurationMs(path: string): Promise<number | null> {
  const durationSec = await getAudioDuration(toFileUrl(path)).catch(() => 0)
  return durationSec > 0 ? Math.round(durationSec * 1000) : null
}
