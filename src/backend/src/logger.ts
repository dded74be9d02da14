import pino, { type DestinationStream, type Logger } from 'pino'
import { PipelineError } from '#src/pipeline/PipelineError.ts'

export type { Logger }

/**
 * Database, mail and JSON errors quote their input, which may be transcript text or an email
 * address. Only messages that are known to hold neither are logged.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error }
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: error instanceof PipelineError || 'syscall' in error ? error.message : undefined,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  }
}

/** Log an error as `logger.error({ error }, 'message')`, so that it is sanitised. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, errorKey: 'error', serializers: { error: serializeError } }, destination)
}
