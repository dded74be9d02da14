import type { Decision } from '@tadween/domain/minutes/schema.ts'
import type { StepContext } from '../analysisTypes.ts'
import type { VerifiedCandidates } from '../evidence/verifyCandidates.ts'
import {
  createTextItem,
  findAgendaItemId,
  findMostSimilar,
  getSegmentDistance,
  removeDuplicateIds,
} from '../items.ts'
import { collectStems } from '../language/stems.ts'

type Ruling = VerifiedCandidates['decisions'][number] & {
  stems: Set<string>
  agendaItemId?: string
}

/** Words that any decision may hold, and that therefore do not show two to share a subject. */
const FORMULA_STEMS = collectStems(
  'قرر قرار المجلس اللجنة الجمعية وافق الموافقة اتفقنا نعتمد اعتماد المعتمد يوصي التوصية بالإجماع بالأغلبية يوم board committee council decision decided agreed approves resolves resolution recommends motion final'
)
/** In segments. The less a correction says of its subject, the nearer that subject must be. */
const MAX_RELATED_DISTANCE = 12
const MAX_UNRELATED_DISTANCE = 4

function findReversed(correction: Ruling, rulings: Ruling[]): Ruling | undefined {
  const isWithin = (earlier: Ruling, distance: number) =>
    earlier.agendaItemId === correction.agendaItemId &&
    getSegmentDistance(earlier, correction) <= distance
  const match = findMostSimilar(correction.stems, rulings)
  if (match && correction.isCorrection && match.sharedCount >= 2) return match.item
  if (match && isWithin(match.item, MAX_RELATED_DISTANCE)) return match.item
  const previous = rulings.at(-1)
  return correction.isCorrection && previous && isWithin(previous, MAX_UNRELATED_DISTANCE)
    ? previous
    : undefined
}

export function extractDecisions({ getOutput }: StepContext): Decision[] {
  const { topicStarts } = getOutput('agenda')
  const rulings: Ruling[] = []
  for (const decision of getOutput('summarise').decisions) {
    const ruling: Ruling = {
      ...decision,
      stems: new Set([...collectStems(decision.text)].filter((stem) => !FORMULA_STEMS.has(stem))),
      agendaItemId: findAgendaItemId(topicStarts, decision.sourceRange),
    }
    const reversed =
      ruling.isCorrection || ruling.isRevision ? findReversed(ruling, rulings) : undefined
    if (reversed) {
      rulings.splice(rulings.lastIndexOf(reversed), 1)
      ruling.agendaItemId = reversed.agendaItemId
    }
    const match = findMostSimilar(ruling.stems, rulings)
    if (match?.containment === 1 && match.similarity >= 0.5) {
      const vote = ruling.vote ?? match.item.vote
      const isFuller = ruling.stems.size > match.item.stems.size
      const hasNewOutcome = ruling.outcome && ruling.outcome !== match.item.outcome
      Object.assign(match.item, isFuller || hasNewOutcome ? ruling : {}, { vote })
    } else rulings.push(ruling)
  }
  return removeDuplicateIds(
    rulings.map((ruling) => {
      const { agendaItemId, outcome, vote, legalBasis, referredTo } = ruling
      return {
        ...createTextItem('decisions', ruling),
        agendaItemId,
        outcome,
        vote,
        legalBasis,
        referredTo,
      }
    })
  )
}
