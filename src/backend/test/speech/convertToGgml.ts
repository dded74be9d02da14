import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { openCheckpoint } from '#src/ai/speech/whisper/checkpoint.ts'
import { HEAD_SIZE, MAX_FRAME_COUNT, MAX_TOKEN_COUNT } from '#src/ai/speech/whisper/dimensions.ts'
import { createMelFilters } from '#src/ai/speech/whisper/spectrogram.ts'
import { END_TOKEN } from '#src/ai/speech/whisper/WhisperTokenizer.ts'

const GGML_MAGIC = 0x67676d6c
const RENAMES = {
  layers: 'blocks',
  self_attn: 'attn',
  encoder_attn: 'cross_attn',
  final_layer_norm: 'mlp_ln',
  _layer_norm: '_ln',
  q_proj: 'query',
  k_proj: 'key',
  v_proj: 'value',
  out_proj: 'out',
  fc1: 'mlp.0',
  fc2: 'mlp.2',
  'encoder.layer_norm': 'encoder.ln_post',
  'decoder.layer_norm': 'decoder.ln',
  'embed_positions.weight': 'positional_embedding',
  embed_tokens: 'token_embedding',
}

/** The character that byte-level BPE writes for each byte. */
export function listByteCharacters(): string[] {
  let nextCodePoint = 256
  return Array.from({ length: 256 }, (_, byte) => String.fromCodePoint(byte)).map((character) =>
    /[!-~¡-¬®-ÿ]/.test(character) ? character : String.fromCodePoint(nextCodePoint++)
  )
}

/** Writes a Transformers checkpoint in whisper.cpp's 32-bit format, which transcribe-cpp loads. */
export function convertToGgml(checkpointDirectory: string, outputPath: string): void {
  const { config, weightNames, readWeights } = openCheckpoint(checkpointDirectory)
  const parts: Buffer[] = []
  const addIntegers = (...values: number[]) =>
    parts.push(Buffer.from(Int32Array.from(values).buffer))
  const size = [config.d_model, config.d_model / HEAD_SIZE]
  const filters = createMelFilters(config.num_mel_bins)
  addIntegers(GGML_MAGIC, config.vocab_size, MAX_FRAME_COUNT, ...size, config.encoder_layers)
  addIntegers(MAX_TOKEN_COUNT, ...size, config.decoder_layers, config.num_mel_bins, 0)
  addIntegers(config.num_mel_bins, filters.length / config.num_mel_bins)
  parts.push(Buffer.from(filters.buffer))

  const { vocab } = JSON.parse(
    readFileSync(join(checkpointDirectory, 'tokenizer.json'), 'utf8')
  ).model
  const tokens = Object.keys(vocab).sort((first, second) => vocab[first] - vocab[second])
  const byteCharacters = listByteCharacters()
  addIntegers(END_TOKEN)
  for (const token of tokens.slice(0, END_TOKEN)) {
    addIntegers(token.length)
    parts.push(Buffer.from([...token].map((character) => byteCharacters.indexOf(character))))
  }

  for (const name of weightNames) {
    const { data, shape } = readWeights(name)
    const ggmlName = Object.entries(RENAMES).reduce((text, rename) => text.replace(...rename), name)
    const ggmlShape = /conv\d\.bias/.test(name) ? [1, ...shape] : shape.toReversed()
    addIntegers(ggmlShape.length, ggmlName.length, 0, ...ggmlShape)
    parts.push(Buffer.from(ggmlName), Buffer.from(data.buffer))
  }
  writeFileSync(outputPath, Buffer.concat(parts))
}
