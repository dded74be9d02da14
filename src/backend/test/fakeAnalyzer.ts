import { getOtherLanguage, type LocalizedText } from '@tadween/domain/language.ts'
import type { Segment } from '@tadween/domain/records/transcript.ts'
import { isCustomSection } from '@tadween/domain/templates/types.ts'
import { mergeCandidates } from '#src/ai/analysis/candidates.ts'
import type { MeetingAnalyzer } from '#src/ai/analysis/MeetingAnalyzer.ts'
import { SAMPLE_LINES, SAMPLE_PEOPLE, SAMPLE_PHRASES } from './sampleMeeting.ts'

type ItemKey = keyof typeof SAMPLE_LINES & keyof typeof SAMPLE_PHRASES

const KNOWN_TEXTS = [...Object.values(SAMPLE_PHRASES), ...Object.values(SAMPLE_PEOPLE)]
const TRANSLATION_PREFIXES = { en: 'Translation of', ar: 'ترجمة' }

function findSource(segments: readonly Segment[], line: LocalizedText) {
  const index = segments.findIndex(({ text }) => text.includes(line.en) || text.includes(line.ar))
  return { segmentIndexes: index < 0 ? [] : [index] }
}

/**
 * Returns the items of the sample meeting in the output language. An item whose line was removed
 * or reworded has no source, so the pipeline drops it.
 */
export const fakeAnalyzer: Required<MeetingAnalyzer> = {
  generationMethod: 'abstractive',

  async analyzeMeeting({ segments, template, outputLanguage }) {
    const isArabic = Object.values(SAMPLE_LINES).some((line) =>
      segments.some(({ text }) => text.includes(line.ar))
    )
    const spokenLanguage = isArabic ? 'ar' : 'en'
    const createItem = (key: ItemKey) => ({
      ...findSource(segments, SAMPLE_LINES[key]),
      text: SAMPLE_PHRASES[key][outputLanguage],
    })
    const points = [createItem('budgetPoint'), createItem('websitePoint')]
    const sections = template.sections.filter(isCustomSection)

    return mergeCandidates({
      titles: [{ ...createItem('budgetTopic'), text: SAMPLE_PHRASES.title[outputLanguage] }],
      people: Object.values(SAMPLE_PEOPLE).map((person) => ({
        ...findSource(segments, SAMPLE_LINES.opening),
        name: person[spokenLanguage],
        status: 'present',
        office: person === SAMPLE_PEOPLE.chair ? 'chair' : undefined,
      })),
      topics: [createItem('budgetTopic'), createItem('websiteTopic')],
      points: points.map((point) => ({ ...point, isKey: true })),
      decisions: [createItem('budgetDecision'), createItem('websiteDecision')],
      actions: [
        {
          ...createItem('budgetAction'),
          owner: SAMPLE_PEOPLE.firstOwner[spokenLanguage],
          spokenDue: SAMPLE_PHRASES.budgetDue[spokenLanguage],
          priority: 'high',
        },
        {
          ...createItem('websiteAction'),
          owner: SAMPLE_PEOPLE.secondOwner[spokenLanguage],
          spokenDue: SAMPLE_PHRASES.websiteDue[spokenLanguage],
        },
      ],
      sectionTexts: sections
        .filter((section) => section.valueOrigin === 'ai')
        .map((section, index) => ({
          ...createItem(index % 2 === 0 ? 'websitePoint' : 'budgetPoint'),
          sectionId: section.id,
        })),
      followUps: [
        {
          ...findSource(segments, SAMPLE_LINES.followUp),
          spokenDate: SAMPLE_PHRASES.followUpDate[spokenLanguage],
        },
      ],
    })
  },

  async translateTexts({ texts, targetLanguage }) {
    const sourceLanguage = getOtherLanguage(targetLanguage)
    return texts.map(
      (text) =>
        KNOWN_TEXTS.find((translations) => translations[sourceLanguage] === text)?.[
          targetLanguage
        ] ?? `${TRANSLATION_PREFIXES[targetLanguage]}: ${text}`
    )
  },
}
