import { closeSync, openSync, readdirSync, readFileSync, readSync, statSync } from 'node:fs'
import { basename, join } from 'node:path'
import { z } from 'zod'

const MULTILINGUAL_VOCABULARY_SIZE = 51_865

const configSchema = z.object({
  model_type: z.literal('whisper'),
  d_model: z.int(),
  encoder_layers: z.int(),
  decoder_layers: z.int(),
  num_mel_bins: z.int(),
  vocab_size: z.int().min(MULTILINGUAL_VOCABULARY_SIZE, 'English-only models are not supported'),
})

const headerSchema = z.record(
  z.string(),
  z.object({
    dtype: z.enum(['F32', 'F16', 'BF16']),
    shape: z.array(z.int()),
    data_offsets: z.tuple([z.int(), z.int()]),
  })
)

export type WhisperConfig = z.infer<typeof configSchema>

export interface Weights {
  data: Float32Array
  shape: number[]
}

export interface Checkpoint {
  config: WhisperConfig
  weightPaths: string[]
  /** The Transformers parameter names, without their `model.` prefix. */
  weightNames: string[]
  readWeights(name: string): Weights
}

function readBytes(path: string, start: number, end: number): ArrayBuffer {
  if (end > statSync(path).size) throw new Error(`${basename(path)} is truncated or corrupt`)
  const bytes = new Uint8Array(end - start)
  const descriptor = openSync(path, 'r')
  try {
    readSync(descriptor, bytes, { position: start })
  } finally {
    closeSync(descriptor)
  }
  return bytes.buffer
}

function decodeFloat16(bits: number): number {
  const exponent = (bits >> 10) & 0x1f
  const significand = (bits & 0x3ff) + (exponent ? 0x400 : 0)
  return (bits & 0x8000 ? -1 : 1) * significand * 2 ** (Math.max(exponent, 1) - 25)
}

const FLOAT16_VALUES = Float32Array.from({ length: 0x10000 }, (_, bits) => decodeFloat16(bits))

function decodeValues(dtype: string, bytes: ArrayBuffer): Float32Array {
  if (dtype === 'F32') return new Float32Array(bytes)
  const halves = new Uint16Array(bytes)
  if (dtype === 'F16') return new Float32Array(halves).map((bits) => FLOAT16_VALUES[bits]!)
  return new Float32Array(new Uint32Array(halves).map((bits) => bits << 16).buffer)
}

/** Opens a Transformers Whisper checkpoint: config.json and one or more safetensors files. */
export function openCheckpoint(directory: string): Checkpoint {
  const config = configSchema.safeParse(
    JSON.parse(readFileSync(join(directory, 'config.json'), 'utf8'))
  )
  if (!config.success) throw new Error(`Unsupported config.json: ${z.prettifyError(config.error)}`)

  const weightPaths = readdirSync(directory)
    .filter((fileName) => /^model(-\d+-of-\d+)?\.safetensors$/.test(fileName))
    .map((fileName) => join(directory, fileName))
  const readers = new Map<string, () => Weights>()
  for (const path of weightPaths) {
    const dataStart = 8 + Number(new DataView(readBytes(path, 0, 8)).getBigUint64(0, true))
    const { __metadata__, ...header } = JSON.parse(
      Buffer.from(readBytes(path, 8, dataStart)).toString()
    )
    for (const [name, entry] of Object.entries(headerSchema.parse(header))) {
      const [start, end] = entry.data_offsets
      readers.set(name.replace(/^model\./, ''), () => ({
        data: decodeValues(entry.dtype, readBytes(path, dataStart + start, dataStart + end)),
        shape: entry.shape,
      }))
    }
  }

  return {
    config: config.data,
    weightPaths,
    weightNames: [...readers.keys()],
    readWeights(name) {
      const readTensor = readers.get(name)
      if (!readTensor) throw new Error(`No safetensors file holds the tensor model.${name}`)
      return readTensor()
    },
  }
}
