import type { AttendanceStatus } from '@tadween/domain/minutes/schema.ts'
import type { PersonCandidate } from '#src/ai/analysis/candidates.ts'
import { compileCues, hasCue } from '../language/cues.ts'
import { getNameKey, isTitle, keepHeardNameWords, listNameKeys } from '../language/names.ts'
import { createPhrase, parsePhrase, type Phrase } from '../language/phrase.ts'
import { ADDRESS_CUES, ATTENDANCE_CUES } from '../language/procedureCues.ts'
import type { Source } from './source.ts'
import { keepSupportedField, keepSupportedName } from './support.ts'

const ABSENCE_CUES: [AttendanceStatus, RegExp][] = [
  [
    'excused',
    compileCues('(اعتذر|معتذر|يعتذر|تعتذر)[ت|ة] @, @ {و*} (اعتذر|معتذر)[ت|ة], apologies from @'),
  ],
  ['absent', compileCues('(غاب|تغيب)[ت] @, @ (غائب|غايب)[ة], @ is absent')],
]
const OBJECT_CUES = compileCues(
  '(ب|ل|إلى|عن|to|about|call|email|contact|ask) @, (نتصل|نكلم|نتواصل|سن*) [مع] @'
)
const OFFICE_CUES = {
  chair: compileCues('*رئيس*, *رئاسة, *رأس*, chair*, presid*'),
  secretary: compileCues(
    '*أمين*, *أمانة, *مقرر*, *سكرتير*, *كاتب*, *محضر, secretary, clerk*, rapporteur, minut*, notes'
  ),
}

/** The sentences of the context that hold `name`, with the name replaced by `@`. */
function listMentions(name: string, source: Source): Phrase[] {
  const keys = listNameKeys(name)
  const replaceName = (word: string) => {
    if ([word, word.replace(/^و/, '')].some((form) => keys.includes(getNameKey(form)))) return '@'
    return /^[بل]/.test(word) && keys.includes(getNameKey(word.slice(1))) ? `${word[0]} @` : word
  }
  return source.contextText
    .split(/[.!?؟](?!\s*(?:و|and ))/i)
    .filter((sentence) => keepHeardNameWords(name, sentence))
    .map((sentence) =>
      createPhrase(
        parsePhrase(sentence)
          .tokens.filter((token) => !isTitle(token.value))
          .map((token) => ({ ...token, value: replaceName(token.value) }))
      )
    )
}

function verifyStatus(status: PersonCandidate['status'], name: string, source: Source) {
  if (status === 'mentioned') return status
  const mentions = listMentions(name, source)
  const isSaid = (cues: RegExp) => mentions.some((mention) => hasCue(mention, cues))
  const spokenStatuses = ATTENDANCE_CUES.filter(([, cues]) => isSaid(cues)).map(([key]) => key)
  if (status === 'excused' || status === 'absent') {
    return spokenStatuses.some((key) => key === 'excused' || key === 'absent')
      ? status
      : 'mentioned'
  }
  const [absence] = ABSENCE_CUES.find(([, cues]) => isSaid(cues)) ?? []
  if (absence) return absence
  const isOnlyObject = mentions.every(
    (mention) => hasCue(mention, OBJECT_CUES) && mention.folded.split(/(?:@ ?)+/).length === 2
  )
  const isAddressed = isSaid(ADDRESS_CUES)
  return isAddressed || (spokenStatuses.length > 0 && !isOnlyObject) ? status : 'mentioned'
}

/** A person who neither spoke nor was said to attend becomes `mentioned`. */
export function verifyPerson(
  person: PersonCandidate,
  source: Source,
  { isSpeaker, meetingDate }: { isSpeaker: boolean; meetingDate: string }
): Partial<PersonCandidate> | undefined {
  const name = isSpeaker ? person.name : keepSupportedName(person.name, source)
  if (!name) return undefined
  const isOfficeSaid =
    person.office && hasCue(parsePhrase(source.contextText), OFFICE_CUES[person.office])
  const speakerStatus = ['remote', 'guest'].includes(person.status) ? person.status : 'present'
  return {
    name,
    status: isSpeaker ? speakerStatus : verifyStatus(person.status, name, source),
    office: isOfficeSaid ? person.office : undefined,
    jobTitle: keepSupportedField(person.jobTitle, source, meetingDate),
    entity: keepSupportedField(person.entity, source, meetingDate),
    absenceReason: keepSupportedField(person.absenceReason, source, meetingDate),
    proxyName: keepSupportedName(person.proxyName, source),
  }
}
