import type { Language } from '@tadween/domain/language.ts'
import { tokenizeText } from '@tadween/domain/text/normalize.ts'
import { LANGUAGE_TOKENS, START_TOKEN, type WhisperTokenizer } from './WhisperTokenizer.ts'

/**
 * Whisper continues in the style of the preceding text. After this example it punctuates Arabic,
 * keeps dialect words, and writes English terms in Latin letters.
 */
const ARABIC_STYLE_EXAMPLE =
  ' طيب، راجعنا الخطة والنتائج مع ال team في ال meeting، وقالوا I think it is okay، يعني ما فيه problem.'
/** Leaves enough of the model's 448 positions for 30 seconds of fast Arabic. */
const MAX_VOCABULARY_TOKEN_COUNT = 100
/** Stretches of the example, in normalised spelling, that a speaker is unlikely to say. */
const EXAMPLE_ECHO =
  /طيب راجعنا الخطه والنتايج|والنتايج مع ال team|وقالوا i think it is|is okay يعني ما فيه/

/** On audio that it cannot understand, the model may copy the example instead. */
export function echoesPrompt(text: string): boolean {
  return EXAMPLE_ECHO.test(tokenizeText(text).join(' '))
}

/** `vocabulary` is in order of priority: terms past the token limit are left out. */
export function createPrompt(
  tokenizer: WhisperTokenizer,
  language: Language,
  vocabulary: readonly string[],
  { hasStyleExample = true } = {}
): number[] {
  const context: number[] = []
  for (const term of vocabulary) {
    const termTokens = tokenizer.encodeText(` ${term.trim()},`)
    if (context.length + termTokens.length <= MAX_VOCABULARY_TOKEN_COUNT)
      context.push(...termTokens)
  }
  if (language === 'ar' && hasStyleExample)
    context.push(...tokenizer.encodeText(ARABIC_STYLE_EXAMPLE))
  return [
    ...(context.length > 0 ? [tokenizer.previousTextToken, ...context] : []),
    START_TOKEN,
    LANGUAGE_TOKENS[language],
    tokenizer.transcribeToken,
    tokenizer.noTimestampsToken,
  ]
}
