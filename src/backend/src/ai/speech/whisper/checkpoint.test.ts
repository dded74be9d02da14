import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { createTemporaryDirectory } from '../../../../test/speech/temporaryDirectory.ts'
import { openCheckpoint } from './checkpoint.ts'

const directory = createTemporaryDirectory()

test('reads 32-bit, 16-bit and bfloat16 tensors from shards', () => {
  const expected = Float32Array.of(1, -2.5, 0, 2 ** -24)
  const encodings = {
    F32: expected,
    F16: Uint16Array.of(0x3c00, 0xc100, 0, 1),
    BF16: Uint16Array.of(0x3f80, 0xc020, 0, 0x3380),
  }
  const config = {
    model_type: 'whisper',
    d_model: 1280,
    encoder_layers: 32,
    decoder_layers: 4,
    num_mel_bins: 128,
    vocab_size: 51_866,
  }
  writeFileSync(join(directory, 'config.json'), JSON.stringify(config))
  Object.entries(encodings).forEach(([dtype, data], index) => {
    const entry = { dtype, shape: [2, 2], data_offsets: [0, data.byteLength] }
    const header = Buffer.from(JSON.stringify({ __metadata__: {}, [`model.${dtype}`]: entry }))
    const headerSize = Buffer.from(BigUint64Array.of(BigInt(header.length)).buffer)
    const path = join(directory, `model-0000${index + 1}-of-00003.safetensors`)
    writeFileSync(path, Buffer.concat([headerSize, header, Buffer.from(data.buffer)]))
  })

  const checkpoint = openCheckpoint(directory)
  for (const dtype of Object.keys(encodings)) {
    expect(checkpoint.readWeights(dtype)).toEqual({ data: expected, shape: [2, 2] })
  }
  expect(() => checkpoint.readWeights('encoder.conv1.weight')).toThrow('model.encoder.conv1.weight')
})
