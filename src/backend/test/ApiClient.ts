import { createHash, randomUUID } from 'node:crypto'
import { entitlementSchema, type Entitlement } from '@tadween/domain/api/entitlement.ts'
import {
  jobCreatedSchema,
  jobResultSchema,
  jobSchema,
  type Job,
  type JobRequest,
  type JobResult,
} from '@tadween/domain/api/jobs.ts'
import { waitUntil } from './waitUntil.ts'

interface RequestOptions {
  json?: unknown
  body?: Uint8Array | string
  headers?: Record<string, string>
}

type WaitOptions = Parameters<typeof waitUntil>[1]

export class HttpError extends Error {
  readonly status: number

  constructor(requestLine: string, status: number, body: string) {
    super(`${requestLine} returned ${status}: ${body}`)
    this.status = status
  }
}

export function computeSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex')
}

/** One device. `request` returns any response; the other methods throw on a refusal. */
export class ApiClient {
  baseUrl: string
  readonly deviceId: string
  accessToken?: string

  constructor(baseUrl: string, deviceId: string = randomUUID()) {
    this.baseUrl = baseUrl
    this.deviceId = deviceId
  }

  request(method: string, path: string, options: RequestOptions = {}): Promise<Response> {
    const hasJson = options.json !== undefined
    return fetch(this.baseUrl + path, {
      method,
      body: (hasJson ? JSON.stringify(options.json) : options.body) as RequestInit['body'],
      headers: {
        'X-Device-Id': this.deviceId,
        ...(this.accessToken && { Authorization: `Bearer ${this.accessToken}` }),
        ...(hasJson && { 'Content-Type': 'application/json' }),
        ...options.headers,
      },
    })
  }

  async requestJson(method: string, path: string, options?: RequestOptions): Promise<unknown> {
    const response = await this.request(method, path, options)
    const text = await response.text()
    if (!response.ok) throw new HttpError(`${method} ${path}`, response.status, text)
    return text ? JSON.parse(text) : undefined
  }

  /** Returns the recording id. */
  async uploadAudio(audio: Uint8Array, recordingId: string = randomUUID()): Promise<string> {
    const headers = { 'X-Content-Sha256': computeSha256(audio) }
    await this.requestJson('PUT', `/media/${recordingId}`, { body: audio, headers })
    return recordingId
  }

  /** Returns the job id. `languageHint` defaults to `auto`. */
  async createJob(request: Partial<JobRequest> & { recordingId: string }): Promise<string> {
    const json = { languageHint: 'auto', ...request }
    return jobCreatedSchema.parse(await this.requestJson('POST', '/jobs', { json })).id
  }

  async getJob(jobId: string, segmentOffset = 0): Promise<Job> {
    const path = `/jobs/${jobId}?segmentOffset=${segmentOffset}`
    return jobSchema.parse(await this.requestJson('GET', path))
  }

  /** Waits until the job is `done` or `failed`. */
  waitForJob(jobId: string, options?: WaitOptions): Promise<Job> {
    return waitUntil(async () => {
      const job = await this.getJob(jobId, Number.MAX_SAFE_INTEGER)
      return (job.state === 'done' || job.state === 'failed') && job
    }, options)
  }

  /** Uploads `audio` and runs a job on it to its result. */
  async processAudio(
    audio: Uint8Array,
    request: Partial<JobRequest> = {},
    options?: WaitOptions
  ): Promise<{ recordingId: string; jobId: string; result: JobResult }> {
    const recordingId = await this.uploadAudio(audio, request.recordingId)
    const jobId = await this.createJob({ ...request, recordingId })
    const { error, result } = await this.waitForJob(jobId, options)
    if (error) throw new Error(`Job ${jobId} failed with ${error.code}: ${error.message}`)
    return { recordingId, jobId, result: jobResultSchema.parse(result) }
  }

  async getEntitlement(): Promise<Entitlement> {
    return entitlementSchema.parse(await this.requestJson('GET', '/entitlement'))
  }
}
