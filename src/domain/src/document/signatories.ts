import type { Language } from '../language.ts'
import type { Attendee, Minutes } from '../minutes/schema.ts'
import type { SignatureRow } from '../records/branding.ts'
import type { SignatureRole, Template } from '../templates/types.ts'
import { normalizeText } from '../text/normalize.ts'
import { resolveOptions, type DocumentSource } from './options.ts'

const SIGNING_ORDER: SignatureRole['holder'][] = ['chair', 'member', 'other', 'secretary']

function isSameText(first: string | undefined, second: string | undefined): boolean {
  return Boolean(first && second && normalizeText(first) === normalizeText(second))
}

function isRoleNamed(role: SignatureRole, name: string | undefined): boolean {
  return [role.label.ar, role.label.en, role.feminineArabicLabel].some((label) =>
    isSameText(label, name)
  )
}

function isMember({ status, isNonMember }: Attendee): boolean {
  return status !== 'guest' && !isNonMember
}

function findRole(attendee: Attendee, template: Template, { identity }: Minutes) {
  const roles = template.signatureRoles
  const officerRole = roles.find(
    ({ holder }) =>
      (holder === 'chair' && isSameText(attendee.name, identity.chairName?.value)) ||
      (holder === 'secretary' && isSameText(attendee.name, identity.secretaryName?.value))
  )
  const ownRole = officerRole ?? roles.find((role) => isRoleNamed(role, attendee.role))
  if (ownRole || !isMember(attendee)) return ownRole
  return roles.find(({ holder }) => holder === 'member')
}

/** Everyone who attended, chair first. A non-member signs only in one of the template's roles. */
function listAttendeeSignatories(template: Template, minutes: Minutes): SignatureRow[] {
  const signers = minutes.attendees
    .filter(({ name, status }) => name.trim() && status !== 'excused' && status !== 'absent')
    .map((attendee) => ({ attendee, role: findRole(attendee, template, minutes) }))
    .filter(({ attendee, role }) => role || isMember(attendee))
  return SIGNING_ORDER.flatMap((holder) =>
    signers.filter(({ role }) => (role?.holder ?? 'other') === holder)
  ).map(({ attendee, role }) => {
    const feminineLabel =
      minutes.language === 'ar' && attendee.isFeminine && role?.feminineArabicLabel
    return {
      name: attendee.name,
      role: attendee.role?.trim() || feminineLabel || (role?.label[minutes.language] ?? ''),
    }
  })
}

export function listSignatories(source: DocumentSource): SignatureRow[] {
  return resolveOptions(source).signatorySource === 'attendees'
    ? listAttendeeSignatories(source.template, source.minutes)
    : source.branding.signatureRows.filter(({ name, role }) => name.trim() || role.trim())
}

/** A row with a blank name for each of the template's roles that `rows` lacks. */
export function listMissingRoleRows(
  template: Template,
  rows: readonly SignatureRow[],
  language: Language
): SignatureRow[] {
  return template.signatureRoles
    .filter((role) => !rows.some((row) => isRoleNamed(role, row.role)))
    .map((role) => ({ name: '', role: role.label[language] }))
}
