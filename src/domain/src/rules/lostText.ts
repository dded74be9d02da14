import { CORE_COLLECTIONS, type Minutes } from '../minutes/schema.ts'
import type { RecordKind, RecordOfKind } from '../records/kinds.ts'
import { parseSpeakerLabel } from '../records/transcript.ts'

type OptionalText = string | null | undefined

const TEXT_KEYS = [
  'text',
  'value',
  'name',
  'role',
  'jobTitle',
  'entity',
  'owner',
  'absenceReason',
  'proxyName',
  'legalBasis',
  'referredTo',
]

function joinParts(parts: unknown[]): string {
  return parts.filter(Boolean).join(' · ')
}

function listMinutesText(minutes: Minutes): string[] {
  const items = [
    ...Object.values(minutes.identity),
    ...CORE_COLLECTIONS.map((collection) => minutes[collection]).flat(),
    ...Object.values(minutes.sections).flatMap(({ items = [], values = {}, rows = [] }) => [
      ...items,
      ...Object.values(values),
      ...rows,
    ]),
  ]
  return items
    .filter((item) => item.valueOrigin === 'user')
    .map((item: Record<string, unknown>) =>
      joinParts([...TEXT_KEYS.map((key) => item[key]), ...Object.values(item.cells ?? {})])
    )
}

const TYPED_TEXT_READERS: { [Kind in RecordKind]: (record: RecordOfKind<Kind>) => OptionalText[] } =
  {
    recording: ({ title, isTitleEdited, vocabulary }) => [
      isTitleEdited ? title : null,
      ...vocabulary,
    ],
    transcript: ({ segments }) =>
      segments.flatMap(({ speaker, text }) => [
        speaker && parseSpeakerLabel(speaker) === null ? speaker : null,
        text,
      ]),
    summary: () => [],
    minutes: listMinutesText,
    task: ({ title, owner }) => [title, owner],
    event: ({ title, location }) => [title, location],
    branding: ({ letterheadLines, signatureRows }) => [
      ...letterheadLines,
      ...signatureRows.map(({ name, role }) => joinParts([name, role])),
    ],
    setting: () => [],
  }

/** The distinct lines that the user may have typed in `losingVersion` and that `winningVersion` lacks. */
export function listLostText<Kind extends RecordKind>(
  kind: Kind,
  losingVersion: RecordOfKind<Kind>,
  winningVersion: RecordOfKind<Kind> | null
): string[] {
  if (!winningVersion && 'segments' in losingVersion && !losingVersion.edited) return []
  const listText = TYPED_TEXT_READERS[kind]
  const keptLines = new Set(winningVersion ? listText(winningVersion) : [])
  return [...new Set(listText(losingVersion))].flatMap((line) =>
    line && !keptLines.has(line) ? line : []
  )
}
