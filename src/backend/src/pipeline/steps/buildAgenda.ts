import type { AgendaItem } from '@tadween/domain/minutes/schema.ts'
import type { StepContext, StepOutputs } from '../analysisTypes.ts'
import { createTextItem, findAgendaItemId, findMostSimilar, removeDuplicateIds } from '../items.ts'
import { collectStems } from '../language/stems.ts'

const MIN_SAME_TOPIC_SIMILARITY = 0.75

export function buildAgenda({ getOutput }: StepContext): StepOutputs['agenda'] {
  const { topics, points } = getOutput('summarise')
  const entries: { agendaItem: AgendaItem; stems: Set<string> }[] = []
  const topicStarts = topics.map((topic) => {
    const stems = collectStems(topic.text)
    const match = findMostSimilar(stems, entries)
    let entry = match && match.similarity >= MIN_SAME_TOPIC_SIMILARITY ? match.item : undefined
    if (!entry) {
      const { isOtherBusiness } = topic
      entry = { agendaItem: { ...createTextItem('agenda', topic), isOtherBusiness }, stems }
      entries.push(entry)
    }
    return { agendaItemId: entry.agendaItem.id, startMs: topic.sourceRange.startMs }
  })
  const discussions = points.map((point) => ({
    ...createTextItem('discussions', point),
    agendaItemId: findAgendaItemId(topicStarts, point.sourceRange),
  }))
  return {
    agenda: removeDuplicateIds(entries.map((entry) => entry.agendaItem)),
    discussions: removeDuplicateIds(discussions),
    topicStarts,
  }
}
