import { createRoute } from '@hono/zod-openapi'
import { healthSchema } from '@tadween/domain/api/health.ts'
import { sql } from 'drizzle-orm'
import type { ServerContext } from '#src/dependencies.ts'
import { createRouter, describeError, describeJsonResponse } from '#src/http/router.ts'

const getHealthRoute = createRoute({
  method: 'get',
  path: '/health',
  summary: 'Check the database connection and get the analysis capabilities',
  security: [],
  responses: {
    200: describeJsonResponse(healthSchema, 'The API can serve requests'),
    503: describeError('`service_unavailable`'),
  },
})

export function createHealthRoutes({ database, analyzer }: ServerContext) {
  return createRouter().openapi(getHealthRoute, async (c) => {
    await database.execute(sql`select 1`)
    const { generationMethod } = analyzer
    const canTranslate = analyzer.translateTexts !== undefined
    return c.json({ status: 'ok' as const, generationMethod, canTranslate }, 200)
  })
}
