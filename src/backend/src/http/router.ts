import { OpenAPIHono } from '@hono/zod-openapi'
import { errorResponseSchema } from '@tadween/domain/api/errors.ts'
import { z } from 'zod'
import { ApiError } from './ApiError.ts'
import type { ApiEnvironment } from './caller.ts'

const MAX_REPORTED_ISSUES = 5
const MAX_DIAGNOSED_BODY_LENGTH = 64 * 1024

export function createRouter() {
  return new OpenAPIHono<ApiEnvironment>({
    defaultHook(result) {
      if (result.success) return
      const descriptions = result.error.issues
        .slice(0, MAX_REPORTED_ISSUES)
        .map((issue) => `${issue.path.join('.') || result.target}: ${issue.message}`)
      throw new ApiError(400, 'invalid_request', descriptions.join('; '))
    },
  })
}

/** Parsing collects every issue, which can exhaust memory; `validate` stops at the first. */
export function describeJsonBody<Schema extends z.ZodType>(bodySchema: Schema) {
  const schema = z.preprocess((body, context) => {
    if (!bodySchema.validate(body) && JSON.stringify(body).length > MAX_DIAGNOSED_BODY_LENGTH) {
      context.addIssue('The body does not match its schema in /openapi.json')
    }
    return body
  }, bodySchema)
  return { required: true, content: { 'application/json': { schema } } }
}

export function describeJsonResponse<Schema extends z.ZodType>(
  schema: Schema,
  description: string
) {
  return { description, content: { 'application/json': { schema } } }
}

export function describeError(description: string) {
  return describeJsonResponse(errorResponseSchema, description)
}

export const COMMON_ERROR_RESPONSES = {
  400: describeError('`invalid_request`'),
  401: describeError('`unauthorized`'),
}
