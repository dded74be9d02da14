import { createRoute } from '@hono/zod-openapi'
import {
  pushRequestSchema,
  pushResponseSchema,
  snapshotPageSchema,
  snapshotQuerySchema,
  statusRequestSchema,
  statusResponseSchema,
} from '@tadween/domain/api/backup.ts'
import { runTransaction } from '#src/db/database.ts'
import type { ServerContext } from '#src/dependencies.ts'
import {
  ACCOUNT_ERROR_RESPONSES,
  ACCOUNT_ROUTE_OPTIONS,
} from '#src/features/account/routeOptions.ts'
import { purgeReleasedMedia } from '#src/features/media/retention.ts'
import { requireAccountId } from '#src/http/caller.ts'
import {
  createRouter,
  describeError,
  describeJsonBody,
  describeJsonResponse,
} from '#src/http/router.ts'
import { storeChanges } from './push.ts'
import { listSyncedRecordingIds, readSnapshotPage } from './snapshot.ts'

const pushRoute = createRoute({
  ...ACCOUNT_ROUTE_OPTIONS,
  method: 'post',
  path: '/backup/changes',
  summary: 'Store changed and deleted records. The latest updatedAt wins',
  request: { body: describeJsonBody(pushRequestSchema) },
  responses: {
    ...ACCOUNT_ERROR_RESPONSES,
    200: describeJsonResponse(pushResponseSchema, 'The outcome of each change'),
    413: describeError('`body_too_large`, `storage_quota_exceeded`'),
  },
})

const snapshotRoute = createRoute({
  ...ACCOUNT_ROUTE_OPTIONS,
  method: 'get',
  path: '/backup/snapshot',
  summary: 'List the records that changed after a cursor',
  request: { query: snapshotQuerySchema },
  responses: {
    ...ACCOUNT_ERROR_RESPONSES,
    200: describeJsonResponse(snapshotPageSchema, 'One page, in revision order'),
  },
})

const statusRoute = createRoute({
  ...ACCOUNT_ROUTE_OPTIONS,
  method: 'post',
  path: '/backup/status',
  summary: 'Ask which recordings have both their record and their audio in the backup',
  request: { body: describeJsonBody(statusRequestSchema) },
  responses: {
    ...ACCOUNT_ERROR_RESPONSES,
    200: describeJsonResponse(statusResponseSchema, 'The synced recordings'),
  },
})

export function createBackupRoutes(context: ServerContext) {
  const { database } = context
  return createRouter()
    .openapi(pushRoute, async (c) => {
      const request = c.req.valid('json')
      const response = await runTransaction(database, (transaction) =>
        storeChanges(context, transaction, c.var.caller, request)
      )
      if (request.changes.some((change) => !change.data)) await purgeReleasedMedia(context)
      return c.json(response, 200)
    })
    .openapi(snapshotRoute, async (c) => {
      const { cursor } = c.req.valid('query')
      return c.json(await readSnapshotPage(database, requireAccountId(c.var.caller), cursor), 200)
    })
    .openapi(statusRoute, async (c) => {
      const accountId = requireAccountId(c.var.caller)
      const { recordingIds } = c.req.valid('json')
      const syncedRecordingIds = await listSyncedRecordingIds(database, accountId, recordingIds)
      return c.json({ syncedRecordingIds }, 200)
    })
}
