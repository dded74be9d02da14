import { afterAll, beforeAll, expect, it } from 'vitest'
import { runAnalysis } from '#src/pipeline/runAnalysis.ts'
import { startLlamaServer } from '../../../../test/analysis/llamaServer.ts'
import { createInput } from '../../../../test/analysis/meetingInput.ts'
import { createAbstractiveAnalyzer } from './abstractiveAnalyzer.ts'
import { createLanguageModel } from './languageModel.ts'

const CONTEXT_SIZE = 4096

let server
let model

beforeAll(async () => {
  server = await startLlamaServer(CONTEXT_SIZE)
  model = createLanguageModel({
    LANGUAGE_MODEL_URL: server.origin,
    LANGUAGE_MODEL_CONTEXT_SIZE: CONTEXT_SIZE,
  })
})

afterAll(() => server?.close())

// The model is too small to write minutes. It invents freely, which exercises the evidence check.
it("keeps none of a real model's invented attendees, votes, owners or dates", async () => {
  const answers = []
  const analyzer = createAbstractiveAnalyzer({
    ...model,
    async completeChat(request) {
      const completion = await model.completeChat(request)
      answers.push(JSON.parse(completion.content))
      return completion
    },
  })
  const { generationMethod, minutes, events } = await runAnalysis(
    createInput(['Tom will pay tax']),
    analyzer
  )

  expect(generationMethod).toBe('abstractive')
  expect(answers.flatMap((answer) => answer.people ?? [])).not.toEqual([])
  expect(minutes.attendees).toEqual([])
  expect(minutes.decisions.filter((decision) => decision.vote)).toEqual([])
  expect(minutes.actions.filter(({ owner = 'Tom', due }) => owner !== 'Tom' || due)).toEqual([])
  expect(events.map((event) => event.kind)).toEqual(['meeting'])
})

it('lets the server reuse the transcript for a second question', async () => {
  const usages = []
  const analyzer = createAbstractiveAnalyzer({
    ...model,
    async completeChat({ messages }) {
      const response = await fetch(`${server.origin}/v1/chat/completions`, {
        method: 'POST',
        body: JSON.stringify({ messages, max_tokens: 1 }),
      })
      if (usages.push((await response.json()).usage) === 2) throw new Error('measured')
      return { content: '{"topics": [], "points": []}' }
    },
  })
  const lines = Array(10).fill('The regional teams went through their figures for the quarter.')
  await expect(runAnalysis(createInput(lines), analyzer)).rejects.toThrow('measured')
  expect(usages[1].prompt_tokens_details.cached_tokens).toBeGreaterThan(
    0.75 * usages[0].prompt_tokens
  )
})

it.each([
  ['context_exceeded', 'word '.repeat(CONTEXT_SIZE)],
  ['cut_off', 'Hello'],
])('recognises %s', async (failure, content) => {
  const completion = await model.completeChat({
    messages: [{ role: 'user', content }],
    jsonSchema: { type: 'object', properties: { text: { type: 'string' } }, required: ['text'] },
    maxTokenCount: 2,
    signal: new AbortController().signal,
  })
  expect(completion).toEqual({ failure })
})
