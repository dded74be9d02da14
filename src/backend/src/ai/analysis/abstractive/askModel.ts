import { createHash } from 'node:crypto'
import type { Language } from '@tadween/domain/language.ts'
import { detectTextDirection, getLanguageDirection } from '@tadween/domain/text/direction.ts'
import { z } from 'zod'
import { PipelineError } from '#src/pipeline/PipelineError.ts'
import type { ExecutionContext } from '../MeetingAnalyzer.ts'
import { parseJson, type ChatMessage, type LanguageModel } from './languageModel.ts'

export const LANGUAGE_NAMES: Record<Language, string> = {
  ar: 'Modern Standard Arabic',
  en: 'English',
}

/** How many times an input is halved before its step fails. */
export const MAX_SPLIT_DEPTH = 4

const FAILURE_MESSAGES = {
  context_exceeded:
    "The prompt does not fit the language model's context. Set LANGUAGE_MODEL_CONTEXT_SIZE to the size that the server gives one request.",
  cut_off: "The language model's answer was cut off at the token limit on every attempt.",
  invalid: "The language model's answer did not match the JSON schema on any attempt.",
  wrong_language: 'The language model answered in the wrong language on every attempt.',
}

export type AnswerFailure = keyof typeof FAILURE_MESSAGES

const completionSchema = z.union([
  z.object({ content: z.string() }),
  z.object({ failure: z.enum(['context_exceeded', 'cut_off']) }),
])

interface ModelQuestion<Answer> extends ExecutionContext {
  /** Identical for every question on one chunk, so that the server reuses its cache. */
  prefix: ChatMessage[]
  question: string
  schema: z.ZodType<Answer>
  language: Language
  /** The texts of an answer that must be in `language`. */
  listTexts(answer: Answer): string[]
  /** Narrows each node of the JSON schema that the server enforces. */
  narrowSchema?: (node: z.core.JSONSchema.BaseSchema) => void
}

export function getMaxAnswerTokenCount(model: LanguageModel): number {
  return Math.min(4096, Math.floor(model.contextSize / 5))
}

export function createAnswerError(failure: AnswerFailure): PipelineError {
  return new PipelineError('analysis_failed', FAILURE_MESSAGES[failure])
}

/** A short text may be a term or a name in the other language; a sentence or the whole may not. */
function isInLanguage(texts: string[], language: Language): boolean {
  const direction = getLanguageDirection(language)
  return [texts.join(' '), ...texts]
    .filter((text) => text.split(' ').length > 3)
    .every((text) => (detectTextDirection(text) ?? direction) === direction)
}

/** Asks once, and once more with a correction when the answer is invalid or in the wrong language. */
export async function askModel<Answer>(
  model: LanguageModel,
  {
    prefix,
    question,
    schema,
    language,
    listTexts,
    narrowSchema,
    signal,
    answerStore,
  }: ModelQuestion<Answer>
): Promise<{ answer: Answer } | { failure: AnswerFailure }> {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, {
    override: (context) => narrowSchema?.(context.jsonSchema),
  })

  async function ask(content: string): Promise<{ answer: Answer } | { failure: AnswerFailure }> {
    const messages: ChatMessage[] = [...prefix, { role: 'user', content }]
    const key = createHash('sha256')
      .update(JSON.stringify([messages, jsonSchema]))
      .digest('hex')
    let completion = completionSchema.safeParse(await answerStore.get(key)).data
    if (!completion) {
      const maxTokenCount = getMaxAnswerTokenCount(model)
      completion = await model.completeChat({ messages, jsonSchema, maxTokenCount, signal })
      await answerStore.set(key, completion)
    }
    if ('failure' in completion) return completion
    const parsed = schema.safeParse(parseJson(completion.content))
    if (!parsed.success) return { failure: 'invalid' }
    return isInLanguage(listTexts(parsed.data), language)
      ? { answer: parsed.data }
      : { failure: 'wrong_language' }
  }

  const result = await ask(question)
  if ('answer' in result || !['invalid', 'wrong_language'].includes(result.failure)) return result
  return ask(
    `${question}\nYour previous answer was rejected. Reply with only the JSON object, and write its text in ${LANGUAGE_NAMES[language]}.`
  )
}
