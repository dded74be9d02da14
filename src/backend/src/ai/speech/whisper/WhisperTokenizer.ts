import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { Tokenizer } from '@huggingface/tokenizers'
import { MAX_FRAME_COUNT } from './dimensions.ts'

export const END_TOKEN = 50_257
export const START_TOKEN = 50_258
export const LANGUAGE_TOKENS = { ar: 50_272, en: 50_259 }

/**
 * Tokens of Arabic or Latin text, in byte-level BPE spelling: Ġ is a space, Ã and Ø to Û are UTF-8
 * lead bytes, and Ģ to Ń and ¡ to ¿ are continuation bytes. A token may start or end inside a
 * character. Other scripts, and the symbols of subtitle annotations, do not match.
 */
const TEXT_TOKEN = /^(?!Ġ[-']|--)[Ģ-Ń¡-¿]?(?:[A-Za-z0-9Ġ.,?!'%$&-]|[ÃØ-Û](?:[Ģ-Ń¡-¿]|$))*$/

interface BpeModel {
  vocab: Record<string, number>
  merges: unknown[]
}

/** Transformers saves either tokenizer.json or vocab.json with merges.txt. */
function readBpeModel(directory: string): BpeModel {
  const readText = (fileName: string) => readFileSync(join(directory, fileName), 'utf8')
  if (!existsSync(join(directory, 'merges.txt')))
    return JSON.parse(readText('tokenizer.json')).model
  return {
    vocab: JSON.parse(readText('vocab.json')),
    merges: readText('merges.txt').match(/^(?!#version)\S+ \S+/gm) ?? [],
  }
}

export class WhisperTokenizer {
  readonly noTimestampsToken: number
  readonly noSpeechToken: number
  readonly previousTextToken: number
  readonly transcribeToken: number
  /** The tokens that the decoder scores, ascending: text, `END_TOKEN`, then control tokens. */
  readonly outputTokenIds: number[]
  /** The number of text tokens in `outputTokenIds`. */
  readonly textOutputCount: number
  private readonly tokenizer: Tokenizer

  constructor(checkpointDirectory: string, vocabularySize: number) {
    // Versions differ in their number of languages, but all end with the timestamp tokens.
    const firstTimestampToken = vocabularySize - MAX_FRAME_COUNT - 1
    this.noTimestampsToken = firstTimestampToken - 1
    this.noSpeechToken = firstTimestampToken - 2
    this.previousTextToken = firstTimestampToken - 3
    this.transcribeToken = firstTimestampToken - 5

    const { vocab, merges } = readBpeModel(checkpointDirectory)
    const byteLevel = { type: 'ByteLevel', add_prefix_space: false }
    const definition = {
      model: { type: 'BPE', vocab, merges },
      added_tokens: [],
      normalizer: null,
      pre_tokenizer: byteLevel,
      post_processor: null,
      decoder: byteLevel,
    }
    this.tokenizer = new Tokenizer(definition, {})
    this.outputTokenIds = [...Array(firstTimestampToken).keys()].filter(
      (tokenId) =>
        tokenId >= END_TOKEN || TEXT_TOKEN.test(this.tokenizer.id_to_token(tokenId) || '#')
    )
    this.textOutputCount = this.outputTokenIds.indexOf(END_TOKEN)
  }

  /** The index in `outputTokenIds` of a token that is not text. */
  getOutputIndex(specialToken: number): number {
    return specialToken - END_TOKEN + this.textOutputCount
  }

  encodeText(text: string): number[] {
    return this.tokenizer.encode(text).ids
  }

  hasLatinLetter(token: number): boolean {
    return token < END_TOKEN && /[a-z]/i.test(this.tokenizer.id_to_token(token) ?? '')
  }

  startsWord(token: number): boolean {
    return this.tokenizer.id_to_token(token)?.startsWith('Ġ') ?? false
  }

  /** Decodes the tokens together, since a character's bytes may span two of them. */
  decodeTokens(tokens: number[]): string {
    const text = this.tokenizer.decode(tokens, { clean_up_tokenization_spaces: false })
    return text.replaceAll('\uFFFD', '').trim()
  }
}
