import { restrictsPersonalDetails } from '@tadween/domain/rules/unreviewedActions.ts'
import { mergeCandidates, type Candidate, type Candidates } from '../candidates.ts'
import type { MeetingAnalyzer } from '../MeetingAnalyzer.ts'
import { groupDiscussions } from './discussions.ts'
import { findActions } from './findActions.ts'
import { findDecisions } from './findDecisions.ts'
import { findFollowUp, findTitles, findVenues } from './findIdentity.ts'
import { findPeople } from './findPeople.ts'
import { findPoints } from './findPoints.ts'
import { findSectionContent } from './findSectionContent.ts'
import { findTopics } from './findTopics.ts'
import { cacheCommonMatches } from './speechActs.ts'
import { createUtterances } from './utterances.ts'

function collectIndexes(...lists: Candidate[][]): Set<number> {
  return new Set(lists.flat().flatMap((candidate) => candidate.segmentIndexes))
}

/**
 * No list of cues finds every name or personal detail. Where a template forbids them, optional
 * quotes are only offered, and the rest are marked for review.
 */
function restrictQuotes(candidates: Candidates): Candidates {
  const markAll = <Item>(items: Item[]) => items.map((item) => ({ ...item, needsReview: true }))
  return {
    ...candidates,
    titles: [],
    points: [],
    topics: markAll(candidates.topics),
    decisions: markAll(candidates.decisions),
    actions: markAll(candidates.actions),
    sectionTexts: candidates.sectionTexts.map((quote) => ({ ...quote, isSuggestion: true })),
    sectionValues: markAll(candidates.sectionValues),
  }
}

/** Quotes the transcript by cue patterns. It needs no model, and cannot translate. */
export const extractiveAnalyzer: MeetingAnalyzer = {
  generationMethod: 'extractive',

  async analyzeMeeting({ segments, template, vocabulary, meetingDate }) {
    const utterances = createUtterances(segments, vocabulary)
    cacheCommonMatches(utterances)
    const { actions, claimed } = findActions(utterances, meetingDate)
    const { topics, openers } = findTopics(utterances, claimed)
    const { followUps, sources } = findFollowUp(utterances, meetingDate, claimed)
    const decisions = findDecisions(utterances, new Set([...claimed, ...sources]), openers)
    const discussions = groupDiscussions(utterances, topics, collectIndexes(decisions, actions))
    const quotedIndexes = collectIndexes(topics, decisions, actions, followUps)
    const sectionContent = findSectionContent(template, {
      utterances,
      discussions,
      topicIndexes: collectIndexes(topics),
      actionIndexes: collectIndexes(actions),
    })
    const candidates = mergeCandidates(sectionContent, {
      titles: findTitles(utterances),
      venues: findVenues(utterances, meetingDate),
      people: findPeople(utterances),
      points: findPoints(utterances, discussions, quotedIndexes),
      topics,
      decisions,
      actions,
      followUps,
    })
    return restrictsPersonalDetails(template) ? restrictQuotes(candidates) : candidates
  },
}
