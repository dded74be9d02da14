import type { Vote } from '@tadween/domain/minutes/schema.ts'
import type { SourceRange } from '@tadween/domain/primitives.ts'
import type { Segment } from '@tadween/domain/records/transcript.ts'
import type { Template } from '@tadween/domain/templates/types.ts'
import type {
  Candidate,
  Candidates,
  SectionValuesCandidate,
  TextCandidate,
} from '#src/ai/analysis/candidates.ts'
import { listFillableColumns, listFillableSections } from '#src/ai/analysis/fillableSections.ts'
import { findSpokenChoices } from '../language/columnValues.ts'
import { compileCues, findCues, hasCue } from '../language/cues.ts'
import { createNameMatcher, isNamedSpeaker } from '../language/names.ts'
import { parsePhrase } from '../language/phrase.ts'
import { NEGATION_CUES, VOTE_RESULT_CUES } from '../language/procedureCues.ts'
import { findSource, type Source } from './source.ts'
import {
  hasSupportedFacts,
  isNumberSpoken,
  isRelatedText,
  keepSupportedField,
  keepSupportedName,
  resolveSupportedDate,
  resolveSupportedTime,
} from './support.ts'
import { verifyCell } from './verifyCell.ts'
import { verifyPerson } from './verifyPerson.ts'

export interface Verified extends Candidate {
  sourceRange: SourceRange
}

export type VerifiedCandidates = ReturnType<typeof verifyCandidates>

interface VerificationOptions {
  segments: readonly Segment[]
  template: Template
  meetingDate: string
}

const NONE = '((لا|ما|مش) (يوجد|توجد|في|فيه|عندنا)|ليس[ت] هناك|مفيش|مافي|ماكو|بدون|دون|بلا) [أي]'
const NO_ACTION_CUES = compileCues(
  `${NONE} (تكليفات|تكاليف اليوم|مهام), no [new] (action items|actions|tasks|assignments)`
)
const NO_DECISION_CUES = compileCues(
  `${NONE} (قرارات|قرار|توصيات), لم (نتخذ|يتخذ) [أي] قرار*, no decision[s]`
)

/** Whether the source ends by stating that there is no such item. */
function isDenied(source: Source, denialCues: RegExp): boolean {
  const phrase = parsePhrase(source.text)
  return findCues(phrase, denialCues).some(({ endIndex }) => phrase.tokens.length - endIndex <= 3)
}

function verifyVote(vote: Vote, source: Source): Vote | undefined {
  const context = parsePhrase(source.contextText)
  const verifyCount = (count?: number) => {
    if (count === undefined || !Number.isSafeInteger(count)) return undefined
    const isNone = count === 0 && hasCue(context, NEGATION_CUES)
    return isNone || isNumberSpoken(count, source) ? count : undefined
  }
  const verified = {
    result: VOTE_RESULT_CUES.find(
      ([key, cues]) => key === vote.result && hasCue(context, cues)
    )?.[0],
    forCount: verifyCount(vote.forCount),
    againstCount: verifyCount(vote.againstCount),
    abstainCount: verifyCount(vote.abstainCount),
  }
  return Object.values(verified).some(Boolean) ? verified : undefined
}

/**
 * Drops candidates without a source, removes unsupported names, numbers and dates from fields,
 * marks running text that holds one, resolves dates, and sorts each list by time.
 */
export function verifyCandidates(candidates: Candidates, options: VerificationOptions) {
  const { segments, template, meetingDate } = options
  const sections = new Map(listFillableSections(template).map((section) => [section.id, section]))
  const findSpeakers = createNameMatcher(
    segments.map(({ speaker }) => speaker).filter(isNamedSpeaker)
  )

  function verifyEach<Item extends Candidate, Changes extends object>(
    items: readonly Item[],
    verify: (item: Item, source: Source) => Changes | undefined
  ): (Item & Changes & Verified)[] {
    return items
      .flatMap((item) => {
        const source = findSource(segments, item.segmentIndexes)
        const changes = source && verify(item, source)
        if (!source || !changes) return []
        const { segmentIndexes, sourceRange } = source
        return [{ ...item, ...changes, segmentIndexes, sourceRange }]
      })
      .sort((first, second) => first.sourceRange.startMs - second.sourceRange.startMs)
  }

  const keepField = (value: string | undefined, source: Source) =>
    keepSupportedField(value, source, meetingDate)

  function verifyText({ text, needsReview }: TextCandidate, source: Source) {
    if (!isRelatedText(text, source)) return undefined
    return {
      text: text.trim(),
      needsReview: !hasSupportedFacts(text, source, meetingDate) || needsReview,
    }
  }

  function resolveFutureDate(spokenDate: string | undefined, source: Source) {
    const date = spokenDate && resolveSupportedDate(spokenDate, source, meetingDate)
    return date && date >= meetingDate ? date : undefined
  }

  function verifyValues(
    { sectionId, values, needsReview }: SectionValuesCandidate,
    source: Source
  ) {
    const section = sections.get(sectionId)
    const cells = (section ? listFillableColumns(section) : []).flatMap((column) => {
      const value = verifyCell(column, values[column.key] ?? '', source, meetingDate)
      return value ? [{ column, value }] : []
    })
    if (cells.length === 0) return undefined
    const hasUnheardChoice = cells.some(
      ({ column, value }) =>
        column.type === 'choice' && !findSpokenChoices(column, source.contextText).includes(value)
    )
    return {
      values: Object.fromEntries(cells.map(({ column, value }) => [column.key, value])),
      needsReview: hasUnheardChoice || needsReview,
    }
  }

  const verifyLabel = ({ text }: TextCandidate, source: Source) =>
    keepField(text, source) ? { text: text.trim() } : undefined

  return {
    titles: verifyEach(candidates.titles, verifyLabel),
    venues: verifyEach(candidates.venues, verifyLabel),
    topics: verifyEach(candidates.topics, verifyText),
    points: verifyEach(candidates.points, verifyText),
    people: verifyEach(candidates.people, (person, source) =>
      verifyPerson(person, source, { isSpeaker: findSpeakers(person.name).length > 0, meetingDate })
    ),
    decisions: verifyEach(candidates.decisions, (decision, source) => {
      const text = verifyText(decision, source)
      if (!text || isDenied(source, NO_DECISION_CUES)) return undefined
      return {
        ...text,
        vote: decision.vote && verifyVote(decision.vote, source),
        legalBasis: keepField(decision.legalBasis, source),
        referredTo: keepField(decision.referredTo, source),
      }
    }),
    actions: verifyEach(candidates.actions, (action, source) => {
      const text = verifyText(action, source)
      if (!text || isDenied(source, NO_ACTION_CUES)) return undefined
      return {
        ...text,
        owner: keepSupportedName(action.owner, source),
        due: resolveFutureDate(action.spokenDue, source),
        dueTime: action.spokenDue ? resolveSupportedTime(action.spokenDue, source) : undefined,
        entity: keepField(action.entity, source),
      }
    }),
    // The analyzer's order is kept, since a summary starts with the outcome.
    sectionTexts: candidates.sectionTexts
      .filter(({ sectionId }) => sections.has(sectionId))
      .flatMap((candidate) => verifyEach([candidate], verifyText)),
    sectionValues: verifyEach(candidates.sectionValues, verifyValues),
    followUps: verifyEach(candidates.followUps, (followUp, source) => {
      const date = resolveFutureDate(followUp.spokenDate, source)
      if (!date) return undefined
      return {
        date,
        time: resolveSupportedTime(followUp.spokenDate, source),
        venue: keepField(followUp.venue, source),
        subject: keepField(followUp.subject, source),
      }
    }),
  }
}
