import type { CustomSection, Template } from '@tadween/domain/templates/types.ts'
import { compilePhrases, hasCue } from '#src/pipeline/language/cues.ts'
import { isTitle } from '#src/pipeline/language/names.ts'
import { createPhrase, parsePhrase } from '#src/pipeline/language/phrase.ts'
import { collectStems, countSharedStems, listContentWords } from '#src/pipeline/language/stems.ts'
import { compareSegmentOrder, mergeCandidates, type Candidates } from '../candidates.ts'
import { listFillableSections } from '../fillableSections.ts'
import { isQuotedIn, type Discussion } from './discussions.ts'
import { findFieldValues } from './findFieldValues.ts'
import { findAsserted } from './modality.ts'
import { quoteSentence } from './quote.ts'
import type { Utterance } from './utterances.ts'

interface Meeting {
  utterances: readonly Utterance[]
  discussions: readonly Discussion[]
  topicIndexes: ReadonlySet<number>
  actionIndexes: ReadonlySet<number>
}

const MAX_QUOTES_PER_SECTION = 20
const MAX_ANNOUNCEMENT_STEM_COUNT = 8

function findContent(section: CustomSection, meeting: Meeting): Partial<Candidates> {
  const phrases = [...(section.cues?.ar ?? []), ...(section.cues?.en ?? [])]
  const cues = compilePhrases(phrases)
  const [headingStems = [], cueStems = []] = [Object.values(section.heading), phrases].map(
    (texts) =>
      texts.flatMap((text) => {
        const phrase = createPhrase(parsePhrase(text).tokens.filter(({ value }) => !isTitle(value)))
        const stems = collectStems(phrase)
        // The two words of «طلبات الطلاب» have one stem, which any «طلب» would match.
        return stems.size === 1 && listContentWords(phrase).length > 1 ? [] : [stems]
      })
  )
  /** Whether `stems` hold every word of one phrase, in any order and inflection. */
  const holdsPhrase = (
    stems: ReadonlySet<string>,
    phraseStems: Set<string>[],
    minStemCount: number
  ) =>
    phraseStems.some(
      (phrase) => phrase.size >= minStemCount && countSharedStems(phrase, stems) === phrase.size
    )

  const cued = meeting.utterances.filter((utterance) => hasCue(utterance, cues))
  const related = meeting.discussions.flatMap(({ topic, utterances }) => {
    const title = parsePhrase(topic?.text ?? '')
    const stems = collectStems(title)
    const isSectionTopic =
      hasCue(title, cues) || holdsPhrase(stems, headingStems, 1) || holdsPhrase(stems, cueStems, 2)
    return utterances.filter(
      (utterance) => isSectionTopic || holdsPhrase(utterance.stems, cueStems, 2)
    )
  })
  const matches = [...new Set([...cued, ...related])]

  const takesQuestions =
    'columns' in section && section.columns.some(({ key }) => key === 'question')
  const sectionTexts = matches
    .filter((utterance) => {
      const { stems, isQuestion, isRollCall, folded } = utterance
      const isAnnouncement =
        isQuotedIn(utterance, meeting.topicIndexes) && stems.size <= MAX_ANNOUNCEMENT_STEM_COUNT
      const isAttendance = isRollCall && folded.includes('@') && section.kind !== 'fields'
      return stems.size >= 2 && !isAnnouncement && !isAttendance && (takesQuestions || !isQuestion)
    })
    .slice(0, MAX_QUOTES_PER_SECTION)
    .sort(compareSegmentOrder)
    .map((utterance) => ({
      sectionId: section.id,
      text: quoteSentence(utterance),
      segmentIndexes: utterance.segmentIndexes,
      isSuggestion: !findAsserted(utterance, cues) || isQuotedIn(utterance, meeting.actionIndexes),
    }))
  return {
    sectionTexts,
    sectionValues: section.kind === 'fields' ? findFieldValues(section, matches) : [],
  }
}

/**
 * A paragraph or list takes the statements that hold one of its cues. Looser matches, what is said
 * under a topic that names the section, and every quote for a table are only offered.
 */
export function findSectionContent(template: Template, meeting: Meeting): Candidates {
  return mergeCandidates(
    ...listFillableSections(template).map((section) => findContent(section, meeting))
  )
}
