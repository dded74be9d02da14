import { getErrorCode } from '#src/db/errors.ts'

/** Its message names the settings at fault and is all that the operator needs to see. */
export class ConfigurationError extends Error {}

/** Reports the failure of a start-up operation as a fault of `settingName`. */
export async function attributeFailure(settingName: string, operation: Promise<unknown>) {
  try {
    await operation
  } catch (cause) {
    const reason = (cause instanceof Error && cause.message) || getErrorCode(cause)
    throw new ConfigurationError(`${settingName}: ${reason}`, { cause })
  }
}
