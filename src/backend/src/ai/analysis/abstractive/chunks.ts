import { parseSpeakerLabel, type Segment } from '@tadween/domain/records/transcript.ts'

/** What the model cites by number. */
export interface Line {
  text: string
  speaker?: string
  segmentIndexes: number[]
  /** Repeated from the previous chunk, which has already reported on it. */
  isOverlap?: boolean
}

/** A line's number costs about four tokens, so short segments share a line. */
const MIN_LINE_LENGTH = 60
const OVERLAP_LINE_COUNT = 3
const LINE_NUMBER_TOKEN_COUNT = 5

/** Three bytes a token overestimates English and Arabic for current multilingual tokenizers. */
export function estimateTokenCount(text: string): number {
  return Math.ceil(Buffer.byteLength(text) / 3)
}

/** Line breaks and control-token brackets are removed, so that speech cannot pose as a prompt. */
export function sanitizeText(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(/<(?=[|/a-z｜])/gi, '< ')
    .trim()
}

export function createLines(segments: readonly Segment[]): Line[] {
  const lines: Line[] = []
  let previousSpeaker: string | undefined
  segments.forEach((segment, index) => {
    const speakerNumber = segment.speaker && parseSpeakerLabel(segment.speaker)
    const speaker = speakerNumber
      ? `S${speakerNumber}`
      : sanitizeText(segment.speaker ?? '').slice(0, 60)
    const text = sanitizeText(segment.text)
    if (!text) return
    const turn = speaker && speaker !== previousSpeaker ? `${speaker}: ${text}` : text
    const line = lines.at(-1)
    if (line && line.text.length < MIN_LINE_LENGTH) {
      line.text += ` | ${turn}`
      line.segmentIndexes.push(index)
    } else
      lines.push({
        text: turn,
        speaker: turn === text ? speaker : undefined,
        segmentIndexes: [index],
      })
    previousSpeaker = speaker
  })
  return lines
}

/** A chunk that starts in the middle of a turn names its speaker again. */
export function formatLines(lines: readonly Line[]): string {
  return lines
    .map(
      ({ text, speaker }, index) =>
        `${index + 1} ${index === 0 && speaker ? `${speaker}: ` : ''}${text}`
    )
    .join('\n')
}

/** Cuts `items` into runs of about equal size, none of which exceeds `maxTokenCount`. */
export function packItems<Item extends { text: string }>(
  items: readonly Item[],
  maxTokenCount: number
): Item[][] {
  const countTokens = (item: Item) => estimateTokenCount(item.text) + LINE_NUMBER_TOKEN_COUNT
  const totalCount = items.reduce((sum, item) => sum + countTokens(item), 0)
  const targetCount = totalCount / Math.ceil(totalCount / maxTokenCount)
  const runs: Item[][] = []
  let runCount = Infinity
  for (const item of items) {
    if (runCount >= targetCount || runCount + countTokens(item) > maxTokenCount) {
      runs.push([])
      runCount = 0
    }
    runs.at(-1)?.push(item)
    runCount += countTokens(item)
  }
  return runs
}

/** Starts each chunk with the end of the one before, so that a reply stays beside its request. */
export function addOverlap(chunks: readonly Line[][]): Line[][] {
  return chunks.map((chunk, index) => {
    const previous = chunks[index - 1] ?? []
    const overlap =
      previous.length > 2 * OVERLAP_LINE_COUNT ? previous.slice(-OVERLAP_LINE_COUNT) : []
    return [
      ...overlap.map((line) => ({ ...line, text: line.text.slice(-200), isOverlap: true })),
      ...chunk,
    ]
  })
}

export function splitInHalf<Item>(items: readonly Item[]): Item[][] {
  const middleIndex = Math.ceil(items.length / 2)
  return [items.slice(0, middleIndex), items.slice(middleIndex)]
}
