import type { Template } from '../templates/types.ts'
import type { Minutes } from './schema.ts'
import { getFieldValue } from './sectionValues.ts'

/** The counts are of members, or of shares under the `shares` rule. */
export interface Quorum {
  isMet: boolean
  presentCount: number
  requiredCount: number
  totalCount: number
}

/** The fraction of voting shares needed at each call of an assembly. A later call needs any share. */
const SHARE_FRACTIONS_BY_CALL: Record<string, number[]> = {
  ordinary: [1 / 4],
  extraordinary: [1 / 2, 1 / 4],
}

function getShareField(minutes: Minutes, columnKey: string): string {
  return getFieldValue(minutes, 'share-quorum', columnKey)
}

function getRequiredCount(rule: string | undefined, totalCount: number, minutes: Minutes) {
  switch (rule) {
    case 'two_thirds':
      return Math.ceil((totalCount * 2) / 3)
    case 'half':
      return Math.ceil(totalCount / 2)
    case 'majority':
      return Math.floor(totalCount / 2) + 1
    case 'all':
      return totalCount
    case 'shares': {
      const fractions = SHARE_FRACTIONS_BY_CALL[getShareField(minutes, 'assemblyType')]
      const callNumber = Number(getShareField(minutes, 'callNumber')) || 1
      return fractions && Math.max(1, Math.ceil(totalCount * (fractions[callNumber - 1] ?? 0)))
    }
    default:
      return undefined
  }
}

/** The members, or shares, that can vote. 0 means that attendance has not been recorded. */
export function countVoters(template: Template, minutes: Minutes): number {
  if (template.quorum?.rule === 'shares') {
    return Number(getShareField(minutes, 'representedShares')) || 0
  }
  return minutes.attendees.filter(({ name, status, proxyName, isNonMember }) => {
    if (!name.trim() || status === 'guest' || isNonMember) return false
    const isRepresented = template.quorum?.countsProxies && proxyName?.trim()
    return status === 'present' || status === 'remote' || isRepresented
  }).length
}

/** Returns null without a rule, a total or any attendance, since the minutes then cannot tell. */
export function computeQuorum(template: Template, minutes: Minutes): Quorum | null {
  const rule = minutes.identity.quorumRule?.value || template.quorum?.rule
  const isByShares = template.quorum?.rule === 'shares'
  if (isByShares !== (rule === 'shares')) return null
  const totalCount = Number(
    isByShares ? getShareField(minutes, 'votingShares') : minutes.identity.memberCount?.value
  )
  const presentCount = countVoters(template, minutes)
  const requiredCount = getRequiredCount(rule, totalCount, minutes)
  if (!(totalCount > 0) || presentCount === 0 || requiredCount === undefined) return null
  return { isMet: presentCount >= requiredCount, presentCount, requiredCount, totalCount }
}
