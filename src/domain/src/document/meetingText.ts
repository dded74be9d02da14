import type { Minutes } from '../minutes/schema.ts'
import { getFieldValue } from '../minutes/sectionValues.ts'
import { formatValue } from '../minutes/values.ts'
import { calendarDateSchema } from '../primitives.ts'
import { IDENTITY_COLUMNS } from '../templates/labels.ts'
import type { Template } from '../templates/types.ts'
import { normalizeDigits, normalizeText } from '../text/normalize.ts'
import { formatCalendarDate, formatHijriDate } from '../time/format.ts'
import { fillFormula, WORDING } from './wording.ts'

const ONLINE_VENUE =
  /^((عبر|منصه|via|on|by) )*(online|virtual|remote|video ?(call|conference)|zoom|((microsoft|ms) )?teams|google meet|webex|عن بعد|افتراضيا?|اون ?لاين|زوو?م|تيمز|(ال)?اتصال (ال)?مريي)$/

export type MeetingValues = Record<string, string>

/** The stored value of the classification in force, or '' when the minutes are unclassified. */
export function getClassification(template: Template, minutes: Minutes): string {
  const value = minutes.identity.classification?.value || template.classification
  return value && value !== 'none' ? value : ''
}

/** The printed form of every identity field and of every key that a formula can name. */
export function getMeetingValues(template: Template, minutes: Minutes): MeetingValues {
  const { language, identity } = minutes
  const values: MeetingValues = {}
  for (const section of template.sections) {
    if (section.kind !== 'fields' || section.isPrivate) continue
    for (const column of section.columns) {
      const value = getFieldValue(minutes, section.id, column.key)
      values[column.key] ||= formatValue(column, value, language)
    }
  }
  for (const column of Object.values(IDENTITY_COLUMNS)) {
    const value =
      column.key === 'classification'
        ? getClassification(template, minutes)
        : identity[column.key]?.value
    values[column.key] = formatValue(column, value?.trim() ?? '', language)
  }

  const date = calendarDateSchema.safeParse(identity.gregorianDate?.value).data
  const typedHijriDate = values.hijriDate?.replace(/\s*(هـ?|A\.?H\.?)$/i, '')
  values.weekday = date ? formatCalendarDate(date, language, 'EEEE') : ''
  values.gregorianDate = fillFormula(WORDING.gregorianDate[language], {
    date: values.gregorianDate,
  })
  values.hijriDate = fillFormula(WORDING.hijriDate[language], {
    date: typedHijriDate || (date && formatHijriDate(date, language)),
  })
  const isOnline = ONLINE_VENUE.test(normalizeText(values.venue ?? ''))
  values.venuePhrase = fillFormula(
    WORDING[isOnline ? 'onlineVenue' : 'physicalVenue'][language],
    values
  )
  // No line ends between a day and its month, or a time and its period.
  values.dateAndVenue = fillFormula(WORDING.dateAndVenue[language], values).replace(
    /\b(\d\d?) /g,
    '$1\u00A0'
  )
  return values
}

export function getDocumentTitle(template: Template, minutes: Minutes, meetingTitle = ''): string {
  const { language } = minutes
  const values = getMeetingValues(template, minutes)
  if (template.title) return fillFormula(template.title[language], values)
  // The formula supplies these words itself.
  const name = values.bodyName?.replace(/^(the|اجتماع) /i, '')
  return name
    ? fillFormula(WORDING.bodyTitle[language], { name })
    : fillFormula(WORDING.namedTitle[language], {
        name:
          meetingTitle.trim().replace(/^(محضر|minutes( of|:)?) /i, '') || template.name[language],
      })
}

/** The body and its session number, or '' unless both are known. */
export function getSessionName({ identity, language }: Minutes): string {
  const bodyName = identity.bodyName?.value.trim()
  const sessionNumber = normalizeDigits(identity.sessionNumber?.value.trim() ?? '')
  if (!bodyName || !sessionNumber) return ''
  return `${bodyName} – ${fillFormula(WORDING.shortSession[language], { sessionNumber })}`
}
