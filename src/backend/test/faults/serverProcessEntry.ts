import { setTimeout as delay } from 'node:timers/promises'
import { createServer } from '#src/createServer.ts'
import { createSmtpSender } from '#src/features/auth/mail.ts'
import { createLogger } from '#src/logger.ts'
import { PipelineError } from '#src/pipeline/PipelineError.ts'
import { createWorker } from '#src/worker/createWorker.ts'
import { fakeAnalyzer } from '../fakeAnalyzer.ts'
import { fakeTranscriber } from '../fakeTranscriber.ts'
import { createTestDependencies } from '../testServer.ts'
import type { FaultPoint, ProcessOptions, ProcessStatus, WorkerFault } from './serverProcess.ts'

const {
  role,
  modelDelayMs = 0,
  smtpUrl,
  ...options
}: ProcessOptions = JSON.parse(process.argv[2] ?? '')
let pendingFault: WorkerFault | undefined

async function triggerFault(point: FaultPoint): Promise<void> {
  if (!pendingFault || pendingFault.point !== point) return
  const { action } = pendingFault
  pendingFault = undefined
  if (action === 'hang') return new Promise(() => {})
  if (action === 'crash') {
    throw new PipelineError('recognition_failed', 'The model crashed', { isRetryable: true })
  }
  process.kill(process.pid, action)
}

function wrapModelCall<Request, Result>(
  point: FaultPoint,
  callModel: (request: Request) => Promise<Result>
) {
  return async (request: Request) => {
    await triggerFault(point)
    if (modelDelayMs > 0) await delay(modelDelayMs)
    return callModel(request)
  }
}

const dependencies = createTestDependencies({
  ...options,
  ...(smtpUrl && { sendMail: createSmtpSender(smtpUrl, 'tadween@example.com') }),
  // The worker logs each analysis step synchronously, just before it runs.
  logger: createLogger('debug', {
    write(line) {
      if (process.env.LOG_LEVEL) process.stdout.write(line)
      void triggerFault(JSON.parse(line).step)
    },
  }),
  transcriber: {
    ...fakeTranscriber,
    planChunks: wrapModelCall('planChunks', fakeTranscriber.planChunks),
    transcribeChunk: wrapModelCall('transcribeChunk', fakeTranscriber.transcribeChunk),
    labelSpeakers: wrapModelCall('labelSpeakers', fakeTranscriber.labelSpeakers),
  },
  analyzer: {
    ...fakeAnalyzer,
    analyzeMeeting: wrapModelCall('analyzeMeeting', fakeAnalyzer.analyzeMeeting),
  },
})

process.on('disconnect', () => process.exit())
const port = role === 'api' ? (await createServer(dependencies)).port : 0
if (role === 'worker') await createWorker(dependencies)

// Sampled, because on Linux `maxRSS` starts from the parent's size at the fork.
let peakMemoryBytes = process.memoryUsage.rss()
setInterval(() => (peakMemoryBytes = Math.max(peakMemoryBytes, process.memoryUsage.rss())), 10)

function sendStatus(): void {
  process.send?.({ port, peakMemoryBytes, pendingFault } satisfies ProcessStatus)
}

process.on('message', (message: { fault?: WorkerFault }) => {
  pendingFault = message.fault ?? pendingFault
  sendStatus()
})
sendStatus()
