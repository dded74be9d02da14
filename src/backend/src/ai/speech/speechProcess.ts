// The entry point of the child process that runs FFmpeg and the audio models.
import { PipelineError } from '#src/pipeline/PipelineError.ts'
import { createSpeechOperations } from '#src/pipeline/transcribe/speechOperations.ts'
import type { ProcessReply, ProcessRequest } from './SpeechProcessClient.ts'

function sendReply(reply: ProcessReply): void {
  if (process.connected) process.send?.(reply)
}

let activeRequest = new AbortController()

const operations = createSpeechOperations(() => {
  activeRequest.signal.throwIfAborted()
  sendReply({ type: 'progress' })
})

process.on('message', async (request: ProcessRequest) => {
  if (request.type === 'abort') return activeRequest.abort()
  activeRequest = new AbortController()
  try {
    sendReply({ type: 'result', value: await operations[request.name](request.input as never) })
  } catch (error) {
    const { code, message, isRetryable } =
      error instanceof PipelineError
        ? error
        : new PipelineError(
            'recognition_failed',
            error instanceof Error ? error.message : String(error),
            { isRetryable: true }
          )
    sendReply({ type: 'error', code, message, isRetryable })
  }
})

// A terminal or a service manager signals the whole process group, but the parent decides when
// work stops. The channel closes when the parent exits for any reason.
process.on('SIGINT', () => undefined)
process.on('SIGTERM', () => undefined)
process.on('disconnect', () => process.exit())
