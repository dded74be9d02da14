import { createWriteStream, existsSync } from 'node:fs'
import { mkdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises'
import { dirname } from 'node:path'
import { pipeline } from 'node:stream/promises'
import { lock } from 'proper-lockfile'

export interface DownloadOptions {
  signal?: AbortSignal
  onProgress?: (progressPercent: number) => void
}

export class HubResponseError extends Error {
  constructor(
    url: string,
    readonly statusCode: number
  ) {
    super(`GET ${new URL(url).pathname} on MODEL_HUB_URL returned status ${statusCode}`)
  }
}

async function getFileSize(path: string): Promise<number> {
  return existsSync(path) ? (await stat(path)).size : 0
}

/** Appends the rest of `url` to `partialPath`. A file that has changed on the hub starts again. */
async function continueDownload(
  url: string,
  partialPath: string,
  options: DownloadOptions
): Promise<void> {
  const etagPath = `${partialPath}.etag`
  let byteCount = await getFileSize(partialPath)
  const response = await fetch(url, {
    headers: {
      'Accept-Encoding': 'identity',
      ...(byteCount > 0 && { Range: `bytes=${byteCount}-` }),
    },
    signal: options.signal,
  })
  if (!response.ok && response.status !== 416) throw new HubResponseError(url, response.status)
  const etag = response.headers.get('ETag') ?? ''
  if (byteCount > 0 && (response.status !== 206 || etag !== (await readFile(etagPath, 'utf8')))) {
    await response.body?.cancel()
    await rm(partialPath)
    return continueDownload(url, partialPath, options)
  }

  await writeFile(etagPath, etag)
  const totalByteCount = byteCount + Number(response.headers.get('Content-Length') ?? Infinity)
  async function* readBody() {
    for await (const block of response.body ?? []) {
      byteCount += block.length
      options.onProgress?.((100 * byteCount) / totalByteCount)
      yield block
    }
  }
  await pipeline(readBody, createWriteStream(partialPath, { flags: 'a', flush: true }))
}

/**
 * Downloads `url` unless `savePath` exists, through a partial file that a later call resumes.
 * Workers that share a cache take turns.
 */
export async function downloadHubFile(
  url: string,
  savePath: string,
  options: DownloadOptions
): Promise<void> {
  if (existsSync(savePath)) return
  options.onProgress?.(0)
  await mkdir(dirname(savePath), { recursive: true })
  const releaseLock = await lock(savePath, {
    realpath: false,
    retries: { forever: true, retries: 1, minTimeout: 500 },
    // The default throws outside any promise, which would end the worker after a system sleep.
    onCompromised: () => undefined,
  })
  const partialPath = `${savePath}.partial`
  try {
    while (!existsSync(savePath)) {
      const startByteCount = await getFileSize(partialPath)
      try {
        await continueDownload(url, partialPath, options)
        await rename(partialPath, savePath)
        await rm(`${partialPath}.etag`)
      } catch (error) {
        // fetch reports network faults as TypeError. They are retried while attempts make progress.
        if (!(error instanceof TypeError)) throw error
        if ((await getFileSize(partialPath)) > startByteCount) continue
        throw new Error(`The download from MODEL_HUB_URL failed: ${error.cause ?? error}`)
      }
    }
  } finally {
    await releaseLock().catch(() => undefined)
  }
}
