import type { FailureCode } from '@tadween/domain/api/errors.ts'

/** A failure with a reason that the app can explain. `message` never holds transcript text. */
export class PipelineError extends Error {
  readonly code: FailureCode
  /** Another attempt at the same work may succeed. */
  readonly isRetryable: boolean

  constructor(
    code: FailureCode,
    message: string,
    options: { isRetryable?: boolean; cause?: unknown } = {}
  ) {
    super(message, { cause: options.cause })
    this.name = 'PipelineError'
    this.code = code
    this.isRetryable = options.isRetryable ?? false
  }
}
