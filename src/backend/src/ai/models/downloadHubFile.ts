import { existsSync } from 'node:fs'
import { mkdir } from 'node:fs/promises'
import { dirname } from 'node:path'
import { downloadFile, StatusCodeError } from 'ipull'
import { lock } from 'proper-lockfile'

const RETRY_OPTIONS = { retries: 5, factor: 2, minTimeout: 100, maxTimeout: 2000 }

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

/**
 * Downloads `url` unless `savePath` exists. ipull keeps its progress in a partial file, resumes
 * from it, and renames it when it is complete. Workers that share a cache take turns.
 */
export async function downloadHubFile(
  url: string,
  savePath: string,
  { signal, onProgress }: DownloadOptions
): Promise<void> {
  if (existsSync(savePath)) return
  onProgress?.(0)
  await mkdir(dirname(savePath), { recursive: true })
  const releaseLock = await lock(savePath, {
    realpath: false,
    retries: { forever: true, retries: 1, minTimeout: 500 },
    // A lock goes stale while a laptop sleeps. Another holder would write the same bytes.
    onCompromised: () => undefined,
  })
  try {
    if (existsSync(savePath)) return
    const download = await downloadFile({
      url,
      savePath,
      retry: RETRY_OPTIONS,
      retryFetchDownloadInfo: RETRY_OPTIONS,
    })
    download.on('progress', ({ percentage }) => onProgress?.(Math.min(percentage || 0, 100)))
    const closeDownload = () => download.close()
    signal?.addEventListener('abort', closeDownload)
    try {
      if (!signal?.aborted) await download.download()
      signal?.throwIfAborted()
    } finally {
      signal?.removeEventListener('abort', closeDownload)
      await closeDownload()
    }
  } catch (error) {
    if (error instanceof StatusCodeError) throw new HubResponseError(url, error.statusCode)
    throw new Error(`The download from MODEL_HUB_URL failed: ${String(error)}`, { cause: error })
  } finally {
    await releaseLock().catch(() => undefined)
  }
}
