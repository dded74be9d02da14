import { getRequestListener } from '@hono/node-server'
import { createPdfPrinter } from '../chromium/pdfPrinter.ts'
import { createDevRoutes } from '../server/devRoutes.ts'

/** Serves the routes that print a PDF and compose a mail draft, which need no backend. */
export async function handleDevRequest(request, response) {
  const pdfPrinter = createPdfPrinter()
  const routes = createDevRoutes({ pdfPrinter, serverContext: {} })
  await getRequestListener(routes.fetch)(request, response).finally(pdfPrinter.close)
}
