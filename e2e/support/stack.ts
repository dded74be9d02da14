import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createSmtpSender } from '@tadween/backend/features/auth/mail.ts'
import { fakeTranscriber } from '@tadween/backend/test/fakeTranscriber.ts'
import { startTestServer, type TestServerOptions } from '@tadween/backend/test/testServer.ts'
import { waitUntil } from '@tadween/backend/test/waitUntil.ts'
import { createFakeStoreVerifiers } from '@tadween/dev/billing/fakeStoreVerifier.ts'
import { createPdfPrinter } from '@tadween/dev/chromium/pdfPrinter.ts'
import { createDevRoutes } from '@tadween/dev/server/devRoutes.ts'
import { startMailbox } from '@tadween/dev/server/mailbox.ts'
import { buildPreview, startPreviewServer } from '@tadween/dev/server/previewServer.ts'

export type TestStackOptions = TestServerOptions
export type TestStack = Awaited<ReturnType<typeof startTestStack>>

/**
 * Builds the preview into a temporary directory that lasts as long as this process. Later calls and
 * child processes find it through `PREVIEW_BUILD_DIRECTORY`.
 */
export async function getPreviewBuild(): Promise<string> {
  if (!process.env.PREVIEW_BUILD_DIRECTORY) {
    const outputDirectory = mkdtempSync(join(tmpdir(), 'tadween-preview-'))
    process.on('exit', () => rmSync(outputDirectory, { recursive: true, force: true }))
    await buildPreview(outputDirectory)
    process.env.PREVIEW_BUILD_DIRECTORY = outputDirectory
  }
  return process.env.PREVIEW_BUILD_DIRECTORY
}

/** Starts the API and a worker with the fake AI on a new database, a mailbox and the preview. */
export async function startTestStack(options: TestStackOptions = {}) {
  const buildDirectory = await getPreviewBuild()
  const mailbox = await startMailbox()
  const server = await startTestServer({
    sendMail: createSmtpSender(mailbox.smtpUrl, 'no-reply@tadween.test'),
    storeVerifiers: createFakeStoreVerifiers(options.getCurrentTime),
    ...options,
  })
  const pdfPrinter = createPdfPrinter()
  const previewServer = await startPreviewServer({
    host: '127.0.0.1',
    port: 0,
    apiUrl: server.baseUrl,
    buildDirectory,
    devRoutes: createDevRoutes({
      pdfPrinter,
      serverContext: server.context,
      transcriber: options.transcriber ?? fakeTranscriber,
      messages: mailbox.messages,
    }),
  })
  const readMessageIds = new Set<number>()

  return {
    previewUrl: `http://127.0.0.1:${previewServer.port}`,
    server,
    /** Newest first. */
    mailMessages: mailbox.messages,
    /** Waits for a code for `recipient` that no earlier call has returned. */
    async readSignInCode(recipient: string): Promise<string> {
      const { id, signInCode } = await waitUntil(() =>
        mailbox.messages.find(
          (message) => message.recipient === recipient && !readMessageIds.has(message.id)
        )
      )
      readMessageIds.add(id)
      if (!signInCode) throw new Error(`The message to ${recipient} has no six-digit code.`)
      return signInCode
    },
    async close() {
      await previewServer.close()
      await Promise.all([server.close(), mailbox.close(), pdfPrinter.close()])
    },
  }
}
