import { mergeCandidates } from '../candidates.ts'
import type { MeetingAnalyzer } from '../MeetingAnalyzer.ts'
import { findActions } from './findActions.ts'
import { findDecisions } from './findDecisions.ts'
import { findFollowUp, findTitles, findVenues } from './findIdentity.ts'
import { findPeople } from './findPeople.ts'
import { findPoints } from './findPoints.ts'
import { findSectionContent } from './findSectionContent.ts'
import { findTopics } from './findTopics.ts'
import { createUtterances } from './utterances.ts'

/** Quotes the transcript by cue patterns. It needs no model, and cannot translate. */
export const extractiveAnalyzer: MeetingAnalyzer = {
  generationMethod: 'extractive',

  async analyzeMeeting({ segments, template, vocabulary, meetingDate }) {
    const utterances = createUtterances(segments, vocabulary)
    const topics = findTopics(utterances)
    const { actions, claimed } = findActions(utterances, meetingDate)
    const { followUps, sources } = findFollowUp(utterances, meetingDate, claimed)
    const decisions = findDecisions(utterances, new Set([...claimed, ...sources]))
    const quotedIndexes = new Set(
      [...topics, ...decisions, ...actions, ...followUps].flatMap((item) => item.segmentIndexes)
    )
    return mergeCandidates(findSectionContent(template, utterances, topics), {
      titles: findTitles(utterances),
      venues: findVenues(utterances),
      people: findPeople(utterances),
      points: findPoints(utterances, quotedIndexes, topics),
      topics,
      decisions,
      actions,
      followUps,
    })
  },
}
