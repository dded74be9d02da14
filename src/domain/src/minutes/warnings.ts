import type { LocalizedText } from '../language.ts'
import { VOTE_COUNT_KEYS } from '../templates/labels.ts'
import type { Section, Template } from '../templates/types.ts'
import { isolateText } from '../text/direction.ts'
import { normalizeText } from '../text/normalize.ts'
import { truncateText } from '../text/truncate.ts'
import { applyComputedValues } from './computedValues.ts'
import { computeQuorum, countVoters } from './quorum.ts'
import type { Minutes } from './schema.ts'
import { getFieldValue, hasSectionContent, hasText, listRowCells } from './sectionValues.ts'

const MAX_EXCERPT_LENGTH = 60

/** `{subject}` is the section's heading or an excerpt of the item. */
const WARNING_MESSAGES = {
  decisions_without_quorum: {
    ar: 'النصاب غير مكتمل، وفي المحضر بنود تحت «{subject}».',
    en: '{subject} are recorded, but there was no quorum.',
  },
  votes_exceed_voters: {
    ar: 'الأصوات أكثر مما يملكه الحاضرون في: {subject}',
    en: 'More votes were counted than those present hold: {subject}',
  },
  award_to_excluded_bidder: {
    ar: 'الترسية على متنافس مستبعد فنيًا: {subject}',
    en: 'The award goes to a bidder who was excluded: {subject}',
  },
  corrections_without_deadline: {
    ar: 'لم يُحدَّد موعد لتسليم التعديلات المطلوبة.',
    en: 'The required corrections have no deadline.',
  },
  action_without_owner: {
    ar: 'مهمة بلا مسؤول: {subject}',
    en: 'An action has no owner: {subject}',
  },
  required_section_empty: { ar: 'قسم «{subject}» فارغ.', en: 'The “{subject}” section is empty.' },
} satisfies Record<string, LocalizedText>

export type WarningCode = keyof typeof WARNING_MESSAGES

export interface MinutesWarning {
  code: WarningCode
  sectionId: string
  itemId?: string
  message: LocalizedText
}

function createWarning(
  code: WarningCode,
  section: Section,
  item?: { id?: string; text: string }
): MinutesWarning {
  const excerpt = isolateText(truncateText(item?.text ?? '', MAX_EXCERPT_LENGTH))
  const subject = item ? { ar: excerpt, en: excerpt } : section.heading
  const message = {
    ar: WARNING_MESSAGES[code].ar.replace('{subject}', () => subject.ar),
    en: WARNING_MESSAGES[code].en.replace('{subject}', () => subject.en),
  }
  return { code, sectionId: section.id, itemId: item?.id, message }
}

function checkDecisions(section: Section, template: Template, minutes: Minutes): MinutesWarning[] {
  const decisions = minutes.decisions.filter(hasText)
  const isByShares = template.quorum?.rule === 'shares'
  const availableVoteCount =
    (isByShares && Number(getFieldValue(minutes, 'share-quorum', 'voteCount'))) ||
    countVoters(template, minutes)
  const warnings = decisions
    .filter(({ vote }) => {
      const castVoteCount = VOTE_COUNT_KEYS.reduce((sum, key) => sum + (vote?.[key] ?? 0), 0)
      return availableVoteCount > 0 && castVoteCount > availableVoteCount
    })
    .map((decision) => createWarning('votes_exceed_voters', section, decision))
  if (decisions.length > 0 && computeQuorum(template, minutes)?.isMet === false) {
    warnings.unshift(createWarning('decisions_without_quorum', section))
  }
  return warnings
}

function checkAward(section: Section, minutes: Minutes): MinutesWarning[] {
  const bidder = getFieldValue(minutes, section.id, 'bidder')
  const isExcluded = listRowCells(minutes, 'technical-evaluation').some(
    (cells) =>
      cells.result === 'excluded' && normalizeText(cells.bidder ?? '') === normalizeText(bidder)
  )
  if (!bidder || !isExcluded) return []
  return [createWarning('award_to_excluded_bidder', section, { text: bidder })]
}

function checkVerdict(section: Section, minutes: Minutes): MinutesWarning[] {
  const result = getFieldValue(minutes, section.id, 'result')
  const needsCorrections =
    result === 'accepted_with_corrections' ||
    (result !== 'rejected' && listRowCells(minutes, 'corrections').length > 0)
  if (!needsCorrections || getFieldValue(minutes, section.id, 'correctionDeadline')) return []
  return [createWarning('corrections_without_deadline', section)]
}

function checkSection(section: Section, template: Template, minutes: Minutes): MinutesWarning[] {
  if (section.kind === 'decisions') return checkDecisions(section, template, minutes)
  if (section.id === 'award') return checkAward(section, minutes)
  if (section.id === 'thesis-verdict') return checkVerdict(section, minutes)
  if (section.kind !== 'actions') return []
  return minutes.actions
    .filter((action) => hasText(action) && !action.owner?.trim() && !action.entity?.trim())
    .map((action) => createWarning('action_without_owner', section, action))
}

/** What a secretary should check before sending the minutes, in print order. None blocks an export. */
export function listWarnings(template: Template, storedMinutes: Minutes): MinutesWarning[] {
  const minutes = applyComputedValues(template, storedMinutes)
  return template.sections.flatMap((section) => {
    const isMissing =
      section.isRequired &&
      !section.isHidden &&
      // The approving authority fills this in by hand, after the minutes are sent.
      section.id !== 'endorsement' &&
      !hasSectionContent(section, minutes) &&
      !minutes.sections[section.id]?.isConfirmedEmpty
    const warnings = checkSection(section, template, minutes)
    return isMissing ? [createWarning('required_section_empty', section), ...warnings] : warnings
  })
}
