import { createRoute } from '@hono/zod-openapi'
import {
  jobCreatedSchema,
  jobParametersSchema,
  jobQuerySchema,
  jobRequestSchema,
  jobSchema,
} from '@tadween/domain/api/jobs.ts'
import type { ServerContext } from '#src/dependencies.ts'
import { registerGuestDevice } from '#src/features/devices/registerGuestDevice.ts'
import {
  COMMON_ERROR_RESPONSES,
  createRouter,
  describeError,
  describeJsonBody,
  describeJsonResponse,
} from '#src/http/router.ts'
import { createJob } from './createJob.ts'
import { createJobReader } from './queries.ts'
import { acknowledgeJob, cancelOwnedJob } from './ownerActions.ts'

const ERROR_RESPONSES = { ...COMMON_ERROR_RESPONSES, 404: describeError('`not_found`') }

const createJobRoute = createRoute({
  method: 'post',
  path: '/jobs',
  summary: 'Process uploaded audio, analyse a transcript again, or translate minutes',
  request: { body: describeJsonBody(jobRequestSchema) },
  responses: {
    ...ERROR_RESPONSES,
    200: describeJsonResponse(jobCreatedSchema, 'The new job, or the existing job with this `id`'),
    402: describeError('`allowance_exceeded`'),
    409: describeError('`upload_incomplete`'),
    410: describeError('`recording_deleted`'),
    413: describeError('`body_too_large`'),
    422: describeError(
      '`audio_unreadable`, `audio_empty`, `audio_too_long`, `recording_not_charged`, `unknown_template`'
    ),
    429: describeError('`free_job_limit`, `rate_limited`'),
  },
})

const getJobRoute = createRoute({
  method: 'get',
  path: '/jobs/{id}',
  summary: 'Get the progress or result of a job',
  request: { params: jobParametersSchema, query: jobQuerySchema },
  responses: { ...ERROR_RESPONSES, 200: describeJsonResponse(jobSchema, 'The job') },
})

const cancelJobRoute = createRoute({
  method: 'delete',
  path: '/jobs/{id}',
  summary: 'Cancel a job',
  request: { params: jobParametersSchema },
  responses: {
    ...ERROR_RESPONSES,
    204: { description: 'The job has failed with the code `cancelled`' },
    409: describeError('`job_finished`'),
  },
})

const acknowledgeJobRoute = createRoute({
  method: 'post',
  path: '/jobs/{id}/acknowledge',
  summary: 'Delete the result of a job, and its audio unless that is backed up',
  request: { params: jobParametersSchema },
  responses: {
    ...ERROR_RESPONSES,
    204: { description: 'Acknowledged' },
    409: describeError('`job_unfinished`'),
  },
})

export function createJobRoutes(context: ServerContext) {
  const getJob = createJobReader(context.database)
  return createRouter()
    .openapi({ ...createJobRoute, middleware: registerGuestDevice(context) }, async (c) =>
      c.json({ id: await createJob(context, c.var.caller, c.req.valid('json')) }, 200)
    )
    .openapi(getJobRoute, async (c) => {
      const { id } = c.req.valid('param')
      const { segmentOffset } = c.req.valid('query')
      return c.json(await getJob(c.var.caller.ownerId, id, segmentOffset), 200)
    })
    .openapi(cancelJobRoute, async (c) => {
      await cancelOwnedJob(context, c.var.caller.ownerId, c.req.valid('param').id)
      return c.body(null, 204)
    })
    .openapi(acknowledgeJobRoute, async (c) => {
      await acknowledgeJob(context, c.var.caller.ownerId, c.req.valid('param').id)
      return c.body(null, 204)
    })
}
