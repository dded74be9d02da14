import { existsSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import { basename, join, resolve } from 'node:path'
import { z } from 'zod'
import type { SpeechSettings } from '../speech/settings.ts'
import { downloadHubFile, HubResponseError, type DownloadOptions } from './downloadHubFile.ts'

const HUB_NAME = /^(\w[\w.-]*\/\w[\w.-]*)((?:\/\w[\w.-]*)*)$/
const SHARD_INDEX_FILE = 'model.safetensors.index.json'
const shardIndexSchema = z.object({ weight_map: z.record(z.string(), z.string()) })

/** Runs `downloadAlternative` when the repository lacks the file of `download`. */
function recoverFromNotFound(download: Promise<void>, downloadAlternative: () => Promise<void>) {
  return download.catch((error: unknown) => {
    if (error instanceof HubResponseError && error.statusCode === 404) return downloadAlternative()
    throw error
  })
}

/**
 * Returns the local path of `model`, downloading it on first use. `model` is an existing path,
 * `owner/name` for a Whisper checkpoint on the hub, or `owner/name/file` for a single file there.
 * A cached model causes no request and no call of `onProgress`.
 */
export async function resolveModel(
  model: string,
  settings: Pick<SpeechSettings, 'MODEL_CACHE_DIRECTORY' | 'MODEL_HUB_URL'>,
  { signal, onProgress }: DownloadOptions = {}
): Promise<string> {
  if (existsSync(model)) return resolve(model)
  const [, repository, filePath] = HUB_NAME.exec(model) ?? []
  if (!repository) {
    throw new Error('The value is not an existing path, owner/name or owner/name/file')
  }
  const directory = resolve(settings.MODEL_CACHE_DIRECTORY, repository)
  const baseUrl = `${settings.MODEL_HUB_URL.replace(/\/$/, '')}/${repository}/resolve/main`
  /** `getModelPercent` maps the file's progress to the model's, in which only weights count. */
  const downloadFile = (fileName: string, getModelPercent = (_filePercent: number) => 0) =>
    downloadHubFile(`${baseUrl}/${fileName}`, join(directory, fileName), {
      signal,
      onProgress: (filePercent) => onProgress?.(getModelPercent(filePercent)),
    })
  const downloadWeights = async (fileNames: string[]) => {
    for (const [index, fileName] of fileNames.entries()) {
      await downloadFile(fileName, (filePercent) => (100 * index + filePercent) / fileNames.length)
    }
  }

  if (filePath) {
    await downloadWeights([filePath.slice(1)])
    return join(directory, filePath)
  }

  // config.json is downloaded last, so it marks a complete checkpoint.
  if (existsSync(join(directory, 'config.json'))) return directory
  await recoverFromNotFound(downloadFile('tokenizer.json'), async () => {
    await downloadFile('vocab.json')
    await downloadFile('merges.txt')
  })
  await recoverFromNotFound(downloadWeights(['model.safetensors']), async () => {
    await downloadFile(SHARD_INDEX_FILE)
    const shardIndex = JSON.parse(await readFile(join(directory, SHARD_INDEX_FILE), 'utf8'))
    const shardNames = Object.values(shardIndexSchema.parse(shardIndex).weight_map)
    await downloadWeights([...new Set(shardNames.map((name) => basename(name)))])
  })
  await downloadFile('config.json', () => 100)
  return directory
}
