import { createRoute } from '@hono/zod-openapi'
import {
  downloadHeadersSchema,
  mediaParametersSchema,
  uploadHeadersSchema,
  uploadStatusSchema,
} from '@tadween/domain/api/media.ts'
import { runTransaction } from '#src/db/database.ts'
import type { ServerContext } from '#src/dependencies.ts'
import { registerGuestDevice } from '#src/features/devices/registerGuestDevice.ts'
import { deleteAudioAndJobs } from '#src/features/ownership/recordings.ts'
import {
  COMMON_ERROR_RESPONSES,
  createRouter,
  describeError,
  describeJsonResponse,
} from '#src/http/router.ts'
import { getUploadRange } from './contentRange.ts'
import { createMissingAudioError, openDownload } from './download.ts'
import { purgeReleasedMedia } from './retention.ts'
import { receiveUpload } from './upload.ts'

const MEDIA_PATH = '/media/{recordingId}'
const BINARY_CONTENT = { '*/*': { schema: { type: 'string', format: 'binary' } } } as const

const uploadRoute = createRoute({
  method: 'put',
  path: MEDIA_PATH,
  summary: 'Upload audio whole or by range, or ask for the received offset',
  request: {
    params: mediaParametersSchema,
    headers: uploadHeadersSchema,
    body: { content: BINARY_CONTENT },
  },
  responses: {
    ...COMMON_ERROR_RESPONSES,
    200: describeJsonResponse(uploadStatusSchema, 'The received bytes are stored'),
    409: describeError('`upload_gap`'),
    410: describeError('`recording_deleted`'),
    411: describeError('`invalid_request`'),
    413: describeError('`audio_too_large`, `storage_quota_exceeded`'),
    422: describeError('`checksum_mismatch`'),
    429: describeError('`rate_limited`'),
    507: describeError('`server_storage_full`'),
  },
})

const downloadRoute = createRoute({
  method: 'get',
  path: MEDIA_PATH,
  summary: 'Download audio',
  request: { params: mediaParametersSchema, headers: downloadHeadersSchema },
  responses: {
    ...COMMON_ERROR_RESPONSES,
    200: { description: 'The whole file', content: BINARY_CONTENT },
    206: { description: 'The requested range', content: BINARY_CONTENT },
    404: describeError('`not_found`'),
    416: describeError('`invalid_request`'),
  },
})

const deleteRoute = createRoute({
  method: 'delete',
  path: MEDIA_PATH,
  summary: "Delete a recording's audio, and cancel and delete its jobs",
  request: { params: mediaParametersSchema },
  responses: {
    ...COMMON_ERROR_RESPONSES,
    204: { description: 'Deleted' },
    404: describeError('`not_found`'),
  },
})

export function createMediaRoutes(context: ServerContext) {
  return createRouter()
    .openapi({ ...uploadRoute, middleware: registerGuestDevice(context) }, async (c) => {
      const headers = c.req.valid('header')
      const status = await receiveUpload(context, {
        ...getUploadRange(headers),
        ...c.req.valid('param'),
        caller: c.var.caller,
        expectedSha256: headers['x-content-sha256']?.toLowerCase() ?? null,
        isWholeFile: headers['content-range'] === undefined,
        // The default iterator would destroy the socket before a refusal could be sent.
        body: c.env.incoming.iterator({ destroyOnReturn: false }),
      })
      return c.json(status, 200)
    })
    .openapi(downloadRoute, async (c) => {
      const key = { ownerId: c.var.caller.ownerId, ...c.req.valid('param') }
      const request = { rangeHeader: c.req.valid('header').range, hasBody: c.req.method === 'GET' }
      const { stream, status, headers } = await openDownload(context, key, request)
      return c.newResponse(stream, status, headers)
    })
    .openapi(deleteRoute, async (c) => {
      const key = { ownerId: c.var.caller.ownerId, ...c.req.valid('param') }
      const hadData = await runTransaction(context.database, (transaction) =>
        deleteAudioAndJobs(context, transaction, key)
      )
      if (!hadData) throw createMissingAudioError(key.recordingId)
      await purgeReleasedMedia(context)
      return c.body(null, 204)
    })
}
