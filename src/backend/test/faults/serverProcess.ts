import { spawn } from 'node:child_process'
import { once } from 'node:events'
import type { AnalysisStep } from '@tadween/domain/api/jobs.ts'
import type { WorkerOptions } from '#src/worker/context.ts'

export const MODEL_CALLS = [
  'planChunks',
  'transcribeChunk',
  'labelSpeakers',
  'analyzeMeeting',
] as const

/** Every process runs under this cap, so a handler that buffers its input ends the process. */
const MAX_HEAP_MB = 192

export type FaultPoint = (typeof MODEL_CALLS)[number] | AnalysisStep

/** Occurs once, when the worker next reaches `point`. Only a model call can hang or crash. */
export interface WorkerFault {
  point: FaultPoint
  action: 'SIGKILL' | 'SIGSTOP' | 'hang' | 'crash'
}

export interface ProcessOptions {
  role: 'api' | 'worker'
  databaseUrl: string
  mediaDirectory: string
  workerOptions?: Partial<WorkerOptions>
  modelDelayMs?: number
  smtpUrl?: string
  /** Writes past this many 512-byte blocks of a file fail, as they do on a full disk. */
  fileSizeLimitBlocks?: number
}

export interface ProcessStatus {
  port: number
  peakMemoryBytes: number
  pendingFault?: WorkerFault
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>

/** Runs the API or a worker, with the fake AI, from the bundle of `serverProcessEntry.ts`. */
export async function startServerProcess(bundlePath: string, options: ProcessOptions) {
  const { role, fileSizeLimitBlocks } = options
  const script = `${fileSizeLimitBlocks ? `ulimit -f ${fileSizeLimitBlocks};` : ''} exec "$@"`
  const command = [process.execPath, `--max-old-space-size=${MAX_HEAP_MB}`, bundlePath]
  const child = spawn('sh', ['-c', script, 'sh', ...command, JSON.stringify(options)], {
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  })
  const exit = once(child, 'exit')

  async function receiveStatus(): Promise<ProcessStatus> {
    const failure = exit.then(([code, signal]) => {
      throw new Error(`The ${role} process ended with ${signal ?? code}`)
    })
    return (await Promise.race([once(child, 'message'), failure]))[0]
  }

  function sendMessage(message: { fault?: WorkerFault }): Promise<ProcessStatus> {
    child.send(message, () => {})
    return receiveStatus()
  }

  const { port } = await receiveStatus()
  return {
    port,
    baseUrl: `http://127.0.0.1:${port}`,
    exit,
    getStatus: () => sendMessage({}),
    scheduleFault: (fault: WorkerFault) => sendMessage({ fault }),
    resume: () => child.kill('SIGCONT'),
    async kill() {
      child.kill('SIGKILL')
      await exit
    },
  }
}
