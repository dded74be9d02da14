import type { Segment } from '@tadween/domain/records/transcript.ts'
import { mergeCandidates, type Candidates } from '#src/ai/analysis/candidates.ts'
import { extractiveAnalyzer } from '#src/ai/analysis/extractive/extractiveAnalyzer.ts'
import type { AnalysisInput } from '#src/pipeline/analysisTypes.ts'
import { runAnalysis } from '#src/pipeline/runAnalysis.ts'

type Line = string | (Partial<Segment> & { text: string })

/** A meeting on Monday 2 November 2026. Line `n` lasts from `n * 5` to `n * 5 + 4` seconds. */
export function createInput(
  lines: readonly Line[],
  overrides: Partial<AnalysisInput> = {}
): AnalysisInput {
  return {
    recordingId: '0b6b57ad-5d0a-4c53-9a57-6f1c2b0e3e11',
    segments: lines.map((line, index) => ({
      startMs: index * 5000,
      endMs: index * 5000 + 4000,
      ...(typeof line === 'string' ? { text: line } : line),
    })),
    templateId: 'team-meeting',
    outputLanguage: 'meeting',
    recordedAt: '2026-11-02T07:00:00Z',
    timeZone: 'Asia/Riyadh',
    durationSec: lines.length * 5,
    vocabulary: [],
    ...overrides,
  }
}

export function runExtractive(lines: readonly Line[], overrides?: Partial<AnalysisInput>) {
  return runAnalysis(createInput(lines, overrides), extractiveAnalyzer)
}

/** Runs the shared steps on candidates that a model might have proposed. */
export function runOnCandidates(
  lines: readonly Line[],
  candidates: Partial<Candidates>,
  overrides?: Partial<AnalysisInput>
) {
  return runAnalysis(createInput(lines, overrides), {
    generationMethod: 'abstractive',
    analyzeMeeting: async () => mergeCandidates(candidates),
  })
}
