import { MAX_JSON_BODY_BYTES } from '@tadween/domain/limits.ts'
import { bodyLimit } from 'hono/body-limit'
import { every } from 'hono/combine'
import { ApiError } from './ApiError.ts'

/** Real records average over 8 bytes a value. Denser JSON parses to many times its size. */
const MAX_VALUE_COUNT = MAX_JSON_BODY_BYTES / 8
/** Unknown fields are stored as sent, and `JSON.stringify` and PostgreSQL recurse into them. */
const MAX_DEPTH = 64

function createLimitError(requirement: string): ApiError {
  return new ApiError(413, 'body_too_large', `The request body must ${requirement}`)
}

function assertBoundedStructure(json: string): void {
  let depth = 0
  let valueCount = 0
  let isInString = false
  for (let index = 0; index < json.length; index++) {
    const character = json[index]
    if (character === '\\') index++
    else if (character === '"') isInString = !isInString
    else if (isInString) continue
    else if (character === '[' || character === '{') depth++
    else if (character === ']' || character === '}') depth--
    if (character === ',' || character === '[' || character === '{') valueCount++
    if (depth > MAX_DEPTH) throw createLimitError(`be nested at most ${MAX_DEPTH} deep`)
    if (valueCount > MAX_VALUE_COUNT)
      throw createLimitError(`hold at most ${MAX_VALUE_COUNT} values`)
  }
}

export const limitJsonBody = every(
  bodyLimit({
    maxSize: MAX_JSON_BODY_BYTES,
    onError() {
      throw createLimitError(`be at most ${MAX_JSON_BODY_BYTES} bytes`)
    },
  }),
  async (c, next) => {
    if (c.req.header('Content-Type')) assertBoundedStructure(await c.req.text())
    await next()
  }
)
