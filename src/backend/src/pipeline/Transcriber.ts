import type { ModelStatus } from '@tadween/domain/api/health.ts'
import type { LanguageHint } from '@tadween/domain/language.ts'
import type { SourceRange } from '@tadween/domain/primitives.ts'
import type { Segment } from '@tadween/domain/records/transcript.ts'

/** A few minutes of speech: the unit of queueing, storage and resumption. JSON-serialisable. */
export interface TranscriptionChunk {
  /** Each window lists the speech spans, in recording time, that are decoded together. */
  windows: SourceRange[][]
}

interface AudioRequest {
  audioPath: string
  signal: AbortSignal
}

export interface ChunkRequest extends AudioRequest {
  chunk: TranscriptionChunk
  languageHint: LanguageHint
  vocabulary: readonly string[]
}

/** The `transcribe` step. Its methods reject with `PipelineError`. */
export interface Transcriber {
  getModelStatus(): ModelStatus
  /** Downloads and loads the models. Concurrent calls share one attempt; a later call retries. */
  prepareModels(): Promise<void>
  /** Detects speech. Returns no chunk for a recording without speech. */
  planChunks(request: AudioRequest): Promise<TranscriptionChunk[]>
  transcribeChunk(request: ChunkRequest): Promise<Segment[]>
  /** Sets `speaker` on the whole transcript. Returns `segments` as is without a speaker model. */
  labelSpeakers(request: AudioRequest & { segments: Segment[] }): Promise<Segment[]>
  close(): Promise<void>
}
