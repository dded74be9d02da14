import { mergeCandidates, type Candidate } from '../candidates.ts'
import type { MeetingAnalyzer } from '../MeetingAnalyzer.ts'
import { groupDiscussions } from './discussions.ts'
import { findActions } from './findActions.ts'
import { findDecisions } from './findDecisions.ts'
import { findFollowUp, findTitles, findVenues } from './findIdentity.ts'
import { findPeople } from './findPeople.ts'
import { findPoints } from './findPoints.ts'
import { findSectionContent } from './findSectionContent.ts'
import { findTopics } from './findTopics.ts'
import { createUtterances } from './utterances.ts'

function collectIndexes(...lists: Candidate[][]): Set<number> {
  return new Set(lists.flat().flatMap((candidate) => candidate.segmentIndexes))
}

/** Quotes the transcript by cue patterns. It needs no model, and cannot translate. */
export const extractiveAnalyzer: MeetingAnalyzer = {
  generationMethod: 'extractive',

  async analyzeMeeting({ segments, template, vocabulary, meetingDate }) {
    const utterances = createUtterances(segments, vocabulary)
    const topics = findTopics(utterances)
    const { actions, claimed } = findActions(utterances, meetingDate)
    const { followUps, sources } = findFollowUp(utterances, meetingDate, claimed)
    const decisions = findDecisions(utterances, new Set([...claimed, ...sources]))
    const discussions = groupDiscussions(utterances, topics, collectIndexes(decisions, actions))
    const quotedIndexes = collectIndexes(topics, decisions, actions, followUps)
    const sectionContent = findSectionContent(template, {
      utterances,
      discussions,
      topicIndexes: collectIndexes(topics),
      actionIndexes: collectIndexes(actions),
    })
    return mergeCandidates(sectionContent, {
      titles: findTitles(utterances),
      venues: findVenues(utterances, meetingDate),
      people: findPeople(utterances),
      points: findPoints(utterances, discussions, quotedIndexes),
      topics,
      decisions,
      actions,
      followUps,
    })
  },
}
