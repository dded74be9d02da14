import { fork, type ChildProcess } from 'node:child_process'
import { extname } from 'node:path'
import type { FailureCode } from '@tadween/domain/api/errors.ts'
import { PipelineError } from '#src/pipeline/PipelineError.ts'
import type { SpeechOperations } from '#src/pipeline/transcribe/speechOperations.ts'

export type OperationName = keyof SpeechOperations
export type OperationInput<Name extends OperationName> = Parameters<SpeechOperations[Name]>[0]
export type OperationOutput<Name extends OperationName> = Awaited<
  ReturnType<SpeechOperations[Name]>
>

export type ProcessRequest =
  { type: 'run'; name: OperationName; input: unknown } | { type: 'abort' }

export type ProcessReply =
  | { type: 'progress' }
  | { type: 'result'; value: unknown }
  | { type: 'error'; code: FailureCode; message: string; isRetryable: boolean }

export interface SpeechProcessOptions {
  entryUrl?: URL
  /** Node's options for the process. By default they are the parent's. */
  execArgv?: string[]
}

/** The entry point lies beside this module, both as source and in the production bundle. */
const ENTRY_URL = new URL('./speechProcess' + extname(import.meta.url), import.meta.url)
/** The process is killed after this long without a result or a progress message. */
const TIMEOUT_MS = 600_000

/** One child process. Native code that crashes or hangs there cannot stop the worker. */
export class SpeechProcessClient {
  private readonly child: ChildProcess
  private readonly exit: Promise<void>
  private exitReason?: string
  private handleReply?: (reply: ProcessReply) => void

  constructor({ entryUrl = ENTRY_URL, execArgv }: SpeechProcessOptions) {
    this.child = fork(entryUrl, { execArgv, stdio: ['ignore', 'ignore', 'inherit', 'ipc'] })
    this.child.on('message', (reply: ProcessReply) => this.handleReply?.(reply))
    this.exit = new Promise<string>((resolve) => {
      this.child.on('exit', (code, signal) => resolve(`exited with ${signal ?? `code ${code}`}`))
      this.child.on('error', (error) => resolve(`failed: ${error.message}`))
    }).then((reason) => this.terminate(reason))
  }

  get isRunning(): boolean {
    return this.exitReason === undefined
  }

  /** Calls must not overlap. After `signal` aborts, the operation stops at its next checkpoint. */
  async runOperation<Name extends OperationName>(
    name: Name,
    input: OperationInput<Name>,
    signal?: AbortSignal
  ): Promise<OperationOutput<Name>> {
    signal?.throwIfAborted()
    const sendRequest = (request: ProcessRequest) => this.child.send(request)
    const sendAbort = () => sendRequest({ type: 'abort' })
    const startTimer = () =>
      setTimeout(() => this.terminate(`made no progress for ${TIMEOUT_MS} ms`), TIMEOUT_MS)
    let timer = startTimer()
    signal?.addEventListener('abort', sendAbort)
    try {
      return await new Promise<OperationOutput<Name>>((resolve, reject) => {
        this.handleReply = (reply) => {
          clearTimeout(timer)
          if (reply.type === 'progress') timer = startTimer()
          if (reply.type === 'result') resolve(reply.value as OperationOutput<Name>)
          if (reply.type === 'error') reject(new PipelineError(reply.code, reply.message, reply))
        }
        if (this.exitReason) this.terminate(this.exitReason)
        else sendRequest({ type: 'run', name, input })
      })
    } finally {
      clearTimeout(timer)
      signal?.removeEventListener('abort', sendAbort)
      this.handleReply = undefined
    }
  }

  close(): Promise<void> {
    this.terminate('was closed')
    return this.exit
  }

  private terminate(reason: string): void {
    this.exitReason ??= reason
    this.child.kill('SIGKILL')
    const message = `The speech process ${this.exitReason}`
    this.handleReply?.({ type: 'error', code: 'recognition_failed', message, isRetryable: true })
  }
}
