import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { createServer } from 'node:net'
import { join } from 'node:path'
import { resolveModel } from '#src/ai/models/resolveModel.ts'
import { speechSettingsSchema } from '#src/ai/speech/settings.ts'
import { listenOnFreePort } from '../listenOnFreePort.ts'
import { waitUntil } from '../waitUntil.ts'
import { convertToGguf } from './convertToGguf.ts'

const MODEL_NAME = 'HuggingFaceTB/SmolLM2-135M-Instruct'
const MODEL_FILES = ['config.json', 'tokenizer.json', 'tokenizer_config.json', 'model.safetensors']
/** Twice the trained length, so that the default LANGUAGE_MODEL_CONTEXT_SIZE can be measured. */
const MAX_CONTEXT_SIZE = 16_384

async function prepareGguf(): Promise<string> {
  const settings = speechSettingsSchema.parse(process.env)
  const directory = join(settings.MODEL_CACHE_DIRECTORY, MODEL_NAME)
  const modelPath = join(directory, 'model-Q8_0.gguf')
  if (!existsSync(modelPath)) {
    for (const fileName of MODEL_FILES) await resolveModel(`${MODEL_NAME}/${fileName}`, settings)
    await convertToGguf(directory, modelPath, MAX_CONTEXT_SIZE)
  }
  return modelPath
}

async function findFreePort(): Promise<number> {
  const server = createServer()
  const port = await listenOnFreePort(server)
  await once(server.close(), 'close')
  return port
}

/** Starts llama.cpp's server, from LLAMA_SERVER_PATH or PATH, with a small real model. */
export async function startLlamaServer(contextSize: number) {
  const modelPath = await prepareGguf()
  const port = await findFreePort()
  // Several threads wait on each other at every layer, which is far slower on a busy machine.
  const options = `--host 127.0.0.1 --port ${port} --ctx-size ${contextSize} --parallel 1 --threads 1`
  const child = spawn(
    process.env.LLAMA_SERVER_PATH ?? 'llama-server',
    ['--model', modelPath, ...options.split(' ')],
    { stdio: 'ignore' }
  )
  await once(child, 'spawn').catch((cause) => {
    throw new Error('llama-server is not on PATH. Install llama.cpp or set LLAMA_SERVER_PATH.', {
      cause,
    })
  })
  const origin = `http://127.0.0.1:${port}`
  await waitUntil(
    async () => {
      if (child.exitCode !== null)
        throw new Error(`llama-server exited with code ${child.exitCode}`)
      return fetch(`${origin}/health`).then(
        (response) => response.ok,
        () => false
      )
    },
    { timeoutMs: 120_000 }
  )
  return { origin, close: () => child.kill('SIGKILL') }
}
