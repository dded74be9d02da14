import { deriveId } from '@tadween/domain/ids.ts'
import type { Attendee, Minutes } from '@tadween/domain/minutes/schema.ts'
import { ROLES } from '@tadween/domain/templates/shared/roles.ts'
import type { StepContext, StepOutputs } from '../analysisTypes.ts'
import { createProvenance } from '../items.ts'
import { isNamedSpeaker, isTitle } from '../language/names.ts'
import { parsePhrase } from '../language/phrase.ts'
import { createNameResolver } from '../roster.ts'

export function extractAttendees({
  input,
  getOutput,
}: StepContext): StepOutputs['extract_attendees'] {
  const { people, venues } = getOutput('summarise')
  const { outputLanguage } = getOutput('detect_language')
  const resolveName = createNameResolver(input, people)
  const attendees = new Map<string, Attendee>()
  const identity: Minutes['identity'] = {}

  // Names are listed without titles, unless the user wrote them with titles.
  const usesTitles = [
    ...new Set(input.segments.map(({ speaker }) => speaker ?? '')),
    ...input.vocabulary,
  ].some((name) => isTitle(parsePhrase(name).tokens[0]?.value ?? ''))

  function addAttendee(name: string, sourceRange: Attendee['sourceRange']): Attendee {
    const attendee: Attendee = attendees.get(name) ?? {
      id: deriveId('attendees', name),
      name,
      status: 'present',
      valueOrigin: 'ai',
      sourceRange,
    }
    attendees.set(name, attendee)
    return attendee
  }

  for (const person of people) {
    if (person.status === 'mentioned') continue
    const attendee = addAttendee(resolveName(person.name), person.sourceRange)
    if (usesTitles && attendee.name === person.name)
      attendee.name = person.titledName ?? person.name
    if (person.status !== 'present') attendee.status = person.status
    attendee.jobTitle ??= person.jobTitle
    attendee.entity ??= person.entity
    attendee.absenceReason ??= person.absenceReason
    attendee.proxyName ??= person.proxyName
    if (!person.office) continue
    attendee.role = ROLES[person.office].label[outputLanguage]
    identity[`${person.office}Name`] ??= { value: attendee.name, ...createProvenance(person) }
  }

  const speakers = new Set<string>()
  for (const { speaker, startMs, endMs } of input.segments) {
    if (!isNamedSpeaker(speaker) || speakers.has(speaker)) continue
    speakers.add(speaker)
    addAttendee(resolveName(speaker), { startMs, endMs })
  }

  const [venue] = venues
  if (venue) identity.venue = { value: venue.text, ...createProvenance(venue) }
  return { attendees: [...attendees.values()], identity }
}
