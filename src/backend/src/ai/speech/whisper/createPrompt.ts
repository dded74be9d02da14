import type { Language } from '@tadween/domain/language.ts'
import { LANGUAGE_TOKENS, START_TOKEN, type WhisperTokenizer } from './WhisperTokenizer.ts'

/**
 * Whisper continues in the style of the preceding text. After this example it punctuates Arabic,
 * keeps dialect words, and writes English terms in Latin letters.
 */
const STYLE_EXAMPLES: Record<Language, string> = {
  ar: ' طيب، راجعنا ال plan مع ال team في ال meeting و I think it is okay، يعني ما فيه problem.',
  en: '',
}
/** Leaves enough of the model's 448 positions for 30 seconds of fast Arabic. */
const MAX_VOCABULARY_TOKEN_COUNT = 100

/** `vocabulary` is in order of priority: terms past the token limit are left out. */
export function createPrompt(
  tokenizer: WhisperTokenizer,
  language: Language,
  vocabulary: readonly string[]
): number[] {
  const context: number[] = []
  for (const term of vocabulary) {
    const termTokens = tokenizer.encodeText(` ${term.trim()},`)
    if (context.length + termTokens.length <= MAX_VOCABULARY_TOKEN_COUNT)
      context.push(...termTokens)
  }
  context.push(...tokenizer.encodeText(STYLE_EXAMPLES[language]))
  return [
    ...(context.length > 0 ? [tokenizer.previousTextToken, ...context] : []),
    START_TOKEN,
    LANGUAGE_TOKENS[language],
    tokenizer.transcribeToken,
    tokenizer.noTimestampsToken,
  ]
}
