import { randomBytes, randomUUID } from 'node:crypto'
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { createTemporaryDirectory } from '../../../test/speech/temporaryDirectory.ts'
import { startTestHub } from '../../../test/speech/testHub.ts'
import { waitUntil } from '../../../test/waitUntil.ts'
import { resolveModel } from './resolveModel.ts'

const directory = createTemporaryDirectory()
const MODEL = 'owner/name/model.gguf'

async function startHub(files) {
  const hub = await startTestHub(files)
  return {
    hub,
    settings: { MODEL_HUB_URL: hub.url, MODEL_CACHE_DIRECTORY: join(directory, randomUUID()) },
  }
}

test.each([
  [
    'one weights file',
    { 'config.json': '{}', 'tokenizer.json': '{}', 'model.safetensors': 'weights' },
  ],
  [
    'shards and the older tokenizer files',
    {
      'config.json': '{}',
      'vocab.json': '{}',
      'merges.txt': 'a b',
      'model.safetensors.index.json':
        '{"weight_map":{"a":"model-1-of-2.safetensors","b":"model-2-of-2.safetensors"}}',
      'model-1-of-2.safetensors': 'first',
      'model-2-of-2.safetensors': 'second',
    },
  ],
])('downloads a checkpoint with %s, and then needs no hub', async (_name, files) => {
  const { hub, settings } = await startHub(files)
  const path = await resolveModel('owner/name', settings)
  const entries = readdirSync(path).map((name) => [name, readFileSync(join(path, name), 'utf8')])
  expect(Object.fromEntries(entries)).toEqual(files)

  hub.requestCount = 0
  expect(await resolveModel('owner/name', settings)).toBe(path)
  expect(hub.requestCount).toBe(0)
})

async function startStalledDownload() {
  const { hub, settings } = await startHub({ 'model.gguf': randomBytes(100_000) })
  const path = join(settings.MODEL_CACHE_DIRECTORY, MODEL)
  const controller = new AbortController()
  const percents = []
  hub.byteBudget = 40_000
  const download = resolveModel(MODEL, settings, {
    signal: controller.signal,
    onProgress: (percent) => percents.push(percent),
  })
  await waitUntil(() => statSync(`${path}.partial`, { throwIfNoEntry: false })?.size === 40_000)
  return { hub, settings, path, controller, percents, download }
}

test.each([
  ['resumes', false, 60_000],
  ['starts again if the file has changed', true, 60_000 + 100_000],
])(
  'an interrupted download leaves no model file and %s',
  async (_name, hasChanged, expectedByteCount) => {
    const { hub, settings, path, controller, download } = await startStalledDownload()
    controller.abort()
    await expect(download).rejects.toThrow('abort')
    expect(existsSync(path)).toBe(false)

    const content = hasChanged ? randomBytes(100_000) : hub.files['model.gguf']
    const secondHub = await startTestHub({ 'model.gguf': content })
    expect(await resolveModel(MODEL, { ...settings, MODEL_HUB_URL: secondHub.url })).toBe(path)
    expect(readFileSync(path).equals(content)).toBe(true)
    expect(secondHub.sentByteCount).toBe(expectedByteCount)
  }
)

test('a dropped connection resumes within the same call, with rising progress', async () => {
  const { hub, path, percents, download } = await startStalledDownload()
  hub.server.closeAllConnections()
  hub.byteBudget = Infinity
  await download
  expect(readFileSync(path).equals(hub.files['model.gguf'])).toBe(true)
  expect(percents).toEqual(percents.toSorted((first, second) => first - second))
  expect(percents).toEqual(expect.arrayContaining([0, 40, 100]))
})

test('a hub that goes away fails the download and names its setting', async () => {
  const { hub, download } = await startStalledDownload()
  hub.server.on('connection', (socket) => socket.destroy()).closeAllConnections()
  await expect(download).rejects.toThrow('The download from MODEL_HUB_URL failed')
})

test('workers that share a cache download a model once', async () => {
  const content = randomBytes(100_000)
  const { hub, settings } = await startHub({ 'model.gguf': content })
  const paths = await Promise.all([1, 2, 3].map(() => resolveModel(MODEL, settings)))
  expect(paths.every((path) => readFileSync(path).equals(content))).toBe(true)
  expect(hub.sentByteCount).toBe(content.length)
})

test.each(['whisper-small', 'owner/../name', '/absent/model.gguf', 'owner/name/../../file'])(
  'refuses %s without a request',
  async (model) => {
    const { hub, settings } = await startHub({})
    await expect(resolveModel(model, settings)).rejects.toThrow('not an existing path')
    expect(hub.requestCount).toBe(0)
  }
)
