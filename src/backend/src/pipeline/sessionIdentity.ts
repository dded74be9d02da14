import type { Minutes } from '@tadween/domain/minutes/schema.ts'
import type { VerifiedCandidates } from './evidence/verifyCandidates.ts'
import { createProvenance } from './items.ts'
import { parsePhrase } from './language/phrase.ts'
import { collapseNumbers } from './language/spokenNumbers.ts'

const ARABIC_TITLE = /^ال(?:جلس[ةه]|اجتماع) (?:رقم )?(.+?) ل((?:مجلس|لجن[ةه]) .+)$/
const ENGLISH_TITLE = /^(.+) (?:meeting|session) of the (.*(?:committee|council|board).*)$/i

/** Reads the body and its session number from a title such as «الجلسة الخامسة لمجلس القسم». */
export function readSessionIdentity([title]: VerifiedCandidates['titles']): Minutes['identity'] {
  if (!title || title.needsReview) return {}
  const [, spokenNumber = '', bodyName] =
    ARABIC_TITLE.exec(title.text) ?? ENGLISH_TITLE.exec(title.text) ?? []
  const sessionNumber = collapseNumbers(parsePhrase(spokenNumber)).folded
  if (!bodyName || !/^\d{1,3}$/.test(sessionNumber)) return {}
  const provenance = createProvenance(title)
  return {
    bodyName: {
      value: bodyName.replace(/^[a-z]/, (letter) => letter.toUpperCase()),
      ...provenance,
    },
    sessionNumber: { value: sessionNumber, ...provenance },
  }
}
