import { MAX_JSON_BODY_BYTES } from '@tadween/domain/limits.ts'
import { bodyLimit } from 'hono/body-limit'
import { ApiError } from './ApiError.ts'

export const limitJsonBody = bodyLimit({
  maxSize: MAX_JSON_BODY_BYTES,
  onError() {
    const message = `The request body must be at most ${MAX_JSON_BODY_BYTES} bytes`
    throw new ApiError(413, 'body_too_large', message)
  },
})
