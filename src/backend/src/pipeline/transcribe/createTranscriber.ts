import type { ModelStatus } from '@tadween/domain/api/health.ts'
import { createModelError } from '#src/ai/models/createModelError.ts'
import { resolveModel } from '#src/ai/models/resolveModel.ts'
import { NO_MODEL, type ModelSettingName, type SpeechSettings } from '#src/ai/speech/settings.ts'
import {
  SpeechProcessClient,
  type OperationInput,
  type OperationName,
  type OperationOutput,
  type SpeechProcessOptions,
} from '#src/ai/speech/SpeechProcessClient.ts'
import { PipelineError } from '../PipelineError.ts'
import type { Transcriber } from '../Transcriber.ts'
import { assignSpeakers } from './assignSpeakers.ts'

/** Settles as `promise` does, unless `signal` aborts first. */
function waitUnlessAborted<Value>(promise: Promise<Value>, signal: AbortSignal): Promise<Value> {
  return new Promise((resolve, reject) => {
    const rejectWithReason = () => reject(signal.reason)
    if (signal.aborted) rejectWithReason()
    signal.addEventListener('abort', rejectWithReason)
    promise
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', rejectWithReason))
  })
}

/** Nothing is downloaded or started until the first call. Calls run one at a time, in order. */
export function createTranscriber(
  settings: SpeechSettings,
  processOptions: SpeechProcessOptions = {}
): Transcriber {
  const settingNames: ModelSettingName[] = [
    'SPEECH_MODEL',
    ...(['VAD_MODEL', 'SPEAKER_MODEL'] as const).filter((name) => settings[name] !== NO_MODEL),
  ]
  const lifetime = new AbortController()
  let modelStatus: ModelStatus = { state: 'ready' }
  let client: SpeechProcessClient | undefined
  let startAttempt: Promise<SpeechProcessClient> | undefined
  let queueTail: Promise<unknown> = Promise.resolve()

  async function startProcess(): Promise<SpeechProcessClient> {
    lifetime.signal.throwIfAborted()
    const newClient = (client = new SpeechProcessClient(processOptions))
    for (const [index, settingName] of settingNames.entries()) {
      try {
        const path = await resolveModel(settings[settingName], settings, {
          signal: lifetime.signal,
          onProgress(modelPercent) {
            const progressPercent = Math.floor((100 * index + modelPercent) / settingNames.length)
            modelStatus = { state: 'downloading', progressPercent }
          },
        })
        await newClient.runOperation('loadModel', { settingName, path, settings })
      } catch (error) {
        await newClient.close()
        lifetime.signal.throwIfAborted()
        modelStatus = { state: 'failed' }
        throw createModelError(settings, settingName, error)
      }
    }
    modelStatus = { state: 'ready' }
    return newClient
  }

  async function getClient(): Promise<SpeechProcessClient> {
    if (!startAttempt && client?.isRunning) return client
    return (startAttempt ??= startProcess().finally(() => (startAttempt = undefined)))
  }

  function enqueueOperation<Name extends OperationName>(
    name: Name,
    input: OperationInput<Name>,
    signal: AbortSignal
  ): Promise<OperationOutput<Name>> {
    const output = queueTail
      .then(getClient)
      .then((client) => client.runOperation(name, input, signal))
    queueTail = output.catch(() => undefined)
    return waitUnlessAborted(output, signal)
  }

  return {
    getModelStatus: () => modelStatus,
    async prepareModels() {
      await getClient()
    },
    planChunks: ({ audioPath, signal }) => enqueueOperation('planChunks', audioPath, signal),
    transcribeChunk: ({ signal, ...input }) => enqueueOperation('transcribeChunk', input, signal),
    async labelSpeakers({ audioPath, segments, signal }) {
      if (settings.SPEAKER_MODEL === NO_MODEL) return segments
      return assignSpeakers(segments, await enqueueOperation('findSpeakerTurns', audioPath, signal))
    },
    async close() {
      lifetime.abort(
        new PipelineError('recognition_failed', 'The transcriber is closed', { isRetryable: true })
      )
      await client?.close()
    },
  }
}
