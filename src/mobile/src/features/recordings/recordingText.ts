import type { Language } from '@tadween/domain/language.ts'
import type { Minutes } from '@tadween/domain/minutes/schema.ts'
import type { SourceRange } from '@tadween/domain/primitives.ts'
import type { Recording } from '@tadween/domain/records/recording.ts'
import type { Summary } from '@tadween/domain/records/summary.ts'
import { parseSpeakerLabel, type Segment } from '@tadween/domain/records/transcript.ts'
import { formatCalendarDate, formatClockTime, formatDuration } from '@tadween/domain/time/format.ts'
import { toCalendarDate, toClockTime } from '@tadween/domain/time/zonedTime.ts'
import type { TFunction } from 'i18next'

export function getRecordingTitle(recording: Pick<Recording, 'title'>, t: TFunction): string {
  return recording.title || t('home.untitledRecording')
}

/** The date and time at the place of the meeting. */
export function formatRecordingStart(
  { createdAt, timeZone }: Pick<Recording, 'createdAt' | 'timeZone'>,
  language: Language
): string {
  return `${formatCalendarDate(toCalendarDate(createdAt, timeZone), language)} · ${formatClockTime(toClockTime(createdAt, timeZone), language)}`
}

export function getSpeakerName({ speaker }: Segment, t: TFunction): string {
  const speakerNumber = speaker ? parseSpeakerLabel(speaker) : null
  return speakerNumber === null
    ? (speaker ?? '')
    : t('detail.speakerNumber', { number: speakerNumber })
}

export function formatTranscriptText(segments: Segment[], t: TFunction): string {
  return segments
    .map((segment) => {
      const speaker = segment.speaker ? `${getSpeakerName(segment, t)}: ` : ''
      const note = segment.isUnclear ? ` (${t('detail.unclear')})` : ''
      return `[${formatDuration(segment.startMs)}] ${speaker}${segment.text}${note}`
    })
    .join('\n')
}

export interface SummaryLine {
  text: string
  detail?: string
  sourceRange?: SourceRange
}

export interface SummaryGroup {
  key: 'insights' | 'decisions' | 'actions'
  lines: SummaryLine[]
}

/** Decisions and actions come from the minutes as edited, so that struck text never shows or leaves. */
export function listSummaryGroups(
  summary: Summary | null,
  minutes: Minutes | null
): SummaryGroup[] {
  const insights = summary?.insights.map((text, index) => ({
    text,
    sourceRange: summary.insightSourceRanges[index],
  }))
  const actions = minutes?.actions.map(({ text, owner, due, sourceRange }) => ({
    text,
    detail: [owner, due && formatCalendarDate(due, minutes.language)].filter(Boolean).join(' · '),
    sourceRange,
  }))
  const groups: SummaryGroup[] = [
    { key: 'insights', lines: insights ?? [] },
    { key: 'decisions', lines: minutes?.decisions ?? [] },
    { key: 'actions', lines: actions ?? [] },
  ]
  return groups.filter((group) => group.lines.length > 0)
}

export function formatSummaryText(groups: SummaryGroup[], t: TFunction): string {
  return groups
    .map(({ key, lines }) =>
      [
        t(`detail.summaryGroups.${key}`),
        ...lines.map(({ text, detail }) => (detail ? `• ${text} (${detail})` : `• ${text}`)),
      ].join('\n')
    )
    .join('\n\n')
}
