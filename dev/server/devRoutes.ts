import { getConnInfo } from '@hono/node-server/conninfo'
import { extractiveAnalyzer } from '@tadween/backend/ai/analysis/extractive/extractiveAnalyzer.ts'
import type { ServerContext } from '@tadween/backend/dependencies.ts'
import type { Transcriber } from '@tadween/backend/pipeline/Transcriber.ts'
import { fakeAnalyzer } from '@tadween/backend/test/fakeAnalyzer.ts'
import type { ModelStatus } from '@tadween/domain/api/health.ts'
import type { GenerationMethod } from '@tadween/domain/minutes/schema.ts'
import { instantSchema, timeZoneSchema } from '@tadween/domain/primitives.ts'
import { Hono, type MiddlewareHandler } from 'hono'
import MailComposer from 'nodemailer/lib/mail-composer'
import { z } from 'zod'
import type { PdfPrinter } from '../chromium/pdfPrinter.ts'
import { createSampleBatches } from '../samples/createSampleBatches.ts'
import type { MailMessage } from './mailbox.ts'
import { insertSeededCharges, seededChargesSchema } from './seededCharges.ts'

const LOOPBACK_ADDRESS = /^(::1|(::ffff:)?127\.[\d.]+)$/

const marginSchema = z.number().nonnegative()
const printRequestSchema = z.object({
  html: z.string(),
  marginsPt: z.object({
    top: marginSchema,
    right: marginSchema,
    bottom: marginSchema,
    left: marginSchema,
  }),
})
const sampleRequestSchema = z.object({ now: instantSchema, timeZone: timeZoneSchema })
const mailDraftSchema = z.object({
  subject: z.string(),
  body: z.string(),
  attachment: z.instanceof(File),
})

export interface DevStatus {
  isFakeAi: boolean
  model: ModelStatus
  generationMethod: GenerationMethod
  /** Null when mail goes to `SMTP_URL`. */
  messages: MailMessage[] | null
}

interface DevRouteDependencies {
  pdfPrinter: PdfPrinter
  serverContext: ServerContext
  transcriber: Transcriber
  messages: DevStatus['messages']
}

/** The mailbox holds sign-in codes, so only the preview's own page on this computer may call. */
const requireLocalPage: MiddlewareHandler = async (context, next) => {
  const isLoopback = LOOPBACK_ADDRESS.test(getConnInfo(context).remote.address ?? '')
  if (isLoopback && context.req.header('Sec-Fetch-Site') === 'same-origin') return next()
  return context.text('/dev accepts only same-origin requests from a loopback address.', 403)
}

/** The work that the browser stand-ins and the panel cannot do in a page. */
export function createDevRoutes(dependencies: DevRouteDependencies): Hono {
  const { pdfPrinter, transcriber, messages } = dependencies
  const { analyzer, database } = dependencies.serverContext
  const isFakeAi = analyzer === fakeAnalyzer

  function getStatus(): DevStatus {
    const { generationMethod } = analyzer
    return { isFakeAi, model: transcriber.getModelStatus(), generationMethod, messages }
  }

  return new Hono()
    .use(requireLocalPage)
    .onError((error, context) =>
      error instanceof z.ZodError
        ? context.text(z.prettifyError(error), 400)
        : context.text(error.message, 500)
    )
    .get('/status', (context) => context.json(getStatus()))
    .post('/samples', async (context) => {
      const request = sampleRequestSchema.parse(await context.req.json())
      return Response.json(
        await createSampleBatches(request, isFakeAi ? extractiveAnalyzer : analyzer)
      )
    })
    .post('/charges', async (context) => {
      await insertSeededCharges(database, seededChargesSchema.parse(await context.req.json()))
      return context.body(null, 204)
    })
    .post('/pdf', async (context) => {
      const pdf = await pdfPrinter.printPdf(printRequestSchema.parse(await context.req.json()))
      return context.body(pdf, 200, { 'Content-Type': 'application/pdf' })
    })
    .post('/mail-draft', async (context) => {
      const { subject, body, attachment } = mailDraftSchema.parse(await context.req.parseBody())
      const content = Buffer.from(await attachment.arrayBuffer())
      const composer = new MailComposer({
        subject,
        text: body,
        // Outlook and Thunderbird open a message with this header as a draft.
        headers: { 'X-Unsent': '1' },
        attachments: [{ filename: attachment.name, contentType: attachment.type, content }],
      })
      const draft = new Uint8Array(await composer.compile().build())
      return context.body(draft, 200, { 'Content-Type': 'message/rfc822' })
    })
}
