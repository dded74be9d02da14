import { OpenAPIHono } from '@hono/zod-openapi'
import { errorResponseSchema } from '@tadween/domain/api/errors.ts'
import type { z } from 'zod'
import { ApiError } from './ApiError.ts'
import type { ApiEnvironment } from './caller.ts'

const MAX_REPORTED_ISSUES = 5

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

export function describeJsonBody<Schema extends z.ZodType>(schema: Schema) {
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
