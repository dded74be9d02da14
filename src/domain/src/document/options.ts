import type { Minutes, Provenance } from '../minutes/schema.ts'
import type { Branding } from '../records/branding.ts'
import { isCustomSection, type Section, type Template } from '../templates/types.ts'

export interface DocumentOptions {
  hasLetterhead: boolean
  hasSignatures: boolean
  /** Approved minutes never carry the mark. */
  hasDraftMark: boolean
  signatorySource: 'branding' | 'attendees'
  includesHiddenSections: boolean
}

export interface DocumentSource {
  template: Template
  minutes: Minutes
  branding: Branding
  /** The title that the user typed for the recording. It names minutes that have no body. */
  meetingTitle?: string
  /** Overrides of the defaults in `resolveOptions`. */
  options?: Partial<DocumentOptions>
}

export function resolveOptions({ minutes, branding, options }: DocumentSource): DocumentOptions {
  return {
    hasLetterhead: true,
    hasSignatures: branding.signatureEnabled,
    signatorySource: 'branding',
    includesHiddenSections: false,
    ...options,
    hasDraftMark: minutes.approvalStatus === 'draft' && options?.hasDraftMark !== false,
  }
}

/** The sections whose content may leave the phone, in a file or in an email. */
export function listExportedSections(source: DocumentSource): Section[] {
  const { includesHiddenSections } = resolveOptions(source)
  return source.template.sections.filter(
    (section) =>
      !(isCustomSection(section) && section.isPrivate) &&
      (includesHiddenSections || !section.isHidden)
  )
}

export function hasLetterheadContent({ logo, letterheadLines }: Branding): boolean {
  return logo !== null || letterheadLines.some((line) => line.trim())
}

/** Whether the document would print an item that the editor marks with `flag`. */
export function hasFlaggedItem(
  source: DocumentSource,
  flag: 'needsReview' | 'needsTranslation'
): boolean {
  const { minutes } = source
  const sectionItems = listExportedSections(source).flatMap((section): Provenance[] => {
    if (!isCustomSection(section))
      return minutes[section.kind === 'attendance' ? 'attendees' : section.kind]
    const { items = [], rows = [], values = {} } = minutes.sections[section.id] ?? {}
    return [...items, ...rows, ...Object.values(values)]
  })
  return [...Object.values(minutes.identity), ...sectionItems].some((item) => item[flag])
}
