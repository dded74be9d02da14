import { randomUUID } from 'node:crypto'
import { MAX_AUDIO_BYTES, MAX_AUDIO_SEC, MAX_JSON_BODY_BYTES } from '@tadween/domain/limits.ts'
import type { ApiClient } from '../ApiClient.ts'
import { generateAudio } from '../audio.ts'

type SendRequest = () => Promise<Response>

interface LimitCase {
  name: string
  status: number
  code: string
  messagePart: string
  prepareRequest(client: ApiClient): SendRequest | Promise<SendRequest>
}

function prepareTranscriptRequest(client: ApiClient, segmentsJson: string): SendRequest {
  const body = `{"recordingId":"${randomUUID()}","languageHint":"en","transcript":{"segments":[${segmentsJson}]}}`
  const headers = { 'Content-Type': 'application/json' }
  return () => client.request('POST', '/jobs', { headers, body })
}

export const LIMIT_CASES: LimitCase[] = [
  {
    name: 'audio over 2 GB',
    status: 413,
    code: 'audio_too_large',
    messagePart: `${MAX_AUDIO_BYTES} bytes`,
    prepareRequest: (client) => () =>
      client.request('PUT', `/media/${randomUUID()}`, {
        headers: { 'Content-Range': `bytes 0-9/${MAX_AUDIO_BYTES + 1}` },
        body: Buffer.alloc(10),
      }),
  },
  {
    name: 'audio over 4 hours',
    status: 422,
    code: 'audio_too_long',
    messagePart: '4 hours',
    async prepareRequest(client) {
      const audio = await generateAudio(MAX_AUDIO_SEC + 3, { isSilent: true })
      const json = { recordingId: await client.uploadAudio(audio), languageHint: 'en' }
      return () => client.request('POST', '/jobs', { json })
    },
  },
  {
    name: 'JSON over 8 MB',
    status: 413,
    code: 'body_too_large',
    messagePart: `${MAX_JSON_BODY_BYTES} bytes`,
    prepareRequest: (client) => prepareTranscriptRequest(client, ' '.repeat(MAX_JSON_BODY_BYTES)),
  },
  {
    name: 'JSON with 2.7 million objects',
    status: 413,
    code: 'body_too_large',
    messagePart: 'values',
    prepareRequest: (client) => prepareTranscriptRequest(client, `${'{},'.repeat(2.7e6)}{}`),
  },
  {
    name: 'JSON nested 100,000 deep',
    status: 413,
    code: 'body_too_large',
    messagePart: 'deep',
    prepareRequest: (client) => prepareTranscriptRequest(client, '['.repeat(1e5) + ']'.repeat(1e5)),
  },
  {
    name: '400,000 invalid segments',
    status: 400,
    code: 'invalid_request',
    messagePart: 'schema',
    prepareRequest: (client) => prepareTranscriptRequest(client, `${'{},'.repeat(4e5)}{}`),
  },
]
