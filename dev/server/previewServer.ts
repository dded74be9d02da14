import type { AddressInfo } from 'node:net'
import { getRequestListener } from '@hono/node-server'
import type { Hono } from 'hono'
import { build, createServer, mergeConfig, preview, type Connect, type InlineConfig } from 'vite'
import { createViteConfig } from './viteConfig.ts'

interface PreviewServerOptions {
  host: string
  /** 0 selects a free port. */
  port: number
  apiUrl: string
  devRoutes: Hono
  /** The output of `buildPreview`. Without it, Vite serves the source with hot reloading. */
  buildDirectory?: string
}

export async function buildPreview(outputDirectory: string): Promise<void> {
  await build({
    ...createViteConfig(),
    logLevel: 'error',
    build: { outDir: outputDirectory, minify: false, reportCompressedSize: false },
  })
}

/** Serves the page, `/dev` and a proxy to the API at `/api`, all on one origin. */
export async function startPreviewServer(options: PreviewServerOptions) {
  const { host, port, apiUrl, devRoutes, buildDirectory } = options
  const serverOptions = {
    host,
    port,
    strictPort: true,
    cors: false,
    proxy: { '/api/': { target: apiUrl, rewrite: (path: string) => path.slice('/api'.length) } },
  }

  function mountDevRoutes({ middlewares }: { middlewares: Connect.Server }) {
    middlewares.use('/dev', getRequestListener(devRoutes.fetch))
  }

  const config = mergeConfig(createViteConfig(), {
    plugins: [
      {
        name: 'dev-routes',
        configureServer: mountDevRoutes,
        configurePreviewServer: mountDevRoutes,
      },
    ],
    server: serverOptions,
    preview: serverOptions,
    build: { outDir: buildDirectory },
  } satisfies InlineConfig)
  const server = buildDirectory
    ? await preview(config)
    : await (await createServer(config)).listen()
  return { port: (server.httpServer?.address() as AddressInfo).port, close: () => server.close() }
}
