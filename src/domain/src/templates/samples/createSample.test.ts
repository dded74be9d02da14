import { describe, expect, it } from 'vitest'
import { applyComputedValues } from '../../minutes/computedValues.ts'
import { computeQuorum, countVoters } from '../../minutes/quorum.ts'
import { CORE_COLLECTIONS, minutesSchema } from '../../minutes/schema.ts'
import { getFieldValue, hasSectionContent, listRowCells } from '../../minutes/sectionValues.ts'
import { parseValue } from '../../minutes/values.ts'
import { listWarnings } from '../../minutes/warnings.ts'
import { brandingSchema } from '../../records/branding.ts'
import { detectTextDirection, getLanguageDirection } from '../../text/direction.ts'
import { getWeekdayIndex } from '../../time/zonedTime.ts'
import { getTemplate, TEMPLATES } from '../catalogue.ts'
import { IDENTITY_COLUMNS } from '../labels.ts'
import { DEFAULT_TEMPLATE_ID } from '../types.ts'
import { createSampleBranding, createSampleMinutes } from './createSample.ts'

const THURSDAY_INDEX = 4

function createComputedSample(templateId, language = 'en') {
  return applyComputedValues(getTemplate(templateId), createSampleMinutes(templateId, language))
}

/** Every identity value, field and table cell. `column` is undefined for an unknown key. */
function listCells(template, minutes) {
  const identityCells = Object.entries(minutes.identity).map(([key, { value }]) => ({
    path: key,
    column: IDENTITY_COLUMNS[key],
    value,
  }))
  const sectionCells = Object.entries(minutes.sections).flatMap(([sectionId, content]) => {
    const columns = template.sections.find(({ id }) => id === sectionId).columns
    return [
      ...Object.entries(content.values ?? {}).map(([key, { value }]) => [key, value]),
      ...listRowCells(minutes, sectionId).flatMap(Object.entries),
    ].map(([key, value]) => ({
      path: `${sectionId}.${key}`,
      column: columns.find((column) => column.key === key),
      value,
    }))
  })
  return [...identityCells, ...sectionCells]
}

describe.each(TEMPLATES)('sample of $id', (template) => {
  describe.each(['ar', 'en'])('in %s', (language) => {
    const minutes = createComputedSample(template.id, language)
    const branding = createSampleBranding(template.id, language)
    const cells = listCells(template, minutes)

    it('matches the schemas', () => {
      expect(minutesSchema.parse(minutes)).toMatchObject({ templateId: template.id, language })
      expect(brandingSchema.parse(branding).letterheadLines.length).toBeGreaterThanOrEqual(2)
    })

    it('holds canonical values of known columns', () => {
      const decisionIds = minutes.decisions.map(({ id }) => id)
      for (const { path, column, value } of cells) {
        expect(column, path).toBeDefined()
        if (column.type === 'decision') expect(decisionIds, path).toContain(value)
        else expect(parseValue(column, value), path).toEqual({ value })
      }
    })

    it('fills every section and column, except the endorsement that is completed by hand', () => {
      const sections = template.sections.filter(
        ({ id }) => id !== 'endorsement' && !minutes.sections[id]?.isConfirmedEmpty
      )
      const expectedPaths = sections.flatMap(({ id, columns = [] }) =>
        columns.map(({ key }) => `${id}.${key}`)
      )
      expect(sections.filter((section) => !hasSectionContent(section, minutes))).toEqual([])
      expect(cells.map(({ path }) => path)).toEqual(expect.arrayContaining(expectedPaths))
      expect(
        listWarnings(template, minutes).filter(({ sectionId }) => sectionId !== 'endorsement')
      ).toEqual([])
    })

    it('is written in its language', () => {
      for (const { text, name } of CORE_COLLECTIONS.flatMap((collection) => minutes[collection])) {
        expect(detectTextDirection(text ?? name), text ?? name).toBe(getLanguageDirection(language))
      }
      expect(/\p{Script=Arabic}/u.test(JSON.stringify([minutes, branding]))).toBe(language === 'ar')
    })

    it('is chaired, recorded and signed by people who attended', () => {
      const { chairName, secretaryName } = minutes.identity
      const attendeeNames = minutes.attendees
        .filter(({ status }) => status !== 'excused' && status !== 'absent')
        .map(({ name }) => name)
      const expectedNames = [
        chairName?.value,
        secretaryName?.value,
        ...branding.signatureRows.map(({ name }) => name),
      ].filter(Boolean)
      expect(attendeeNames).toEqual(expect.arrayContaining(expectedNames))
      expect(branding.signatureRows).not.toEqual([])
      expect(branding.signatureRows.filter(({ role }) => !role)).toEqual([])
    })
  })

  const minutes = createComputedSample(template.id)

  it('has a quorum, and counted votes from every voter who is not recused', () => {
    expect(computeQuorum(template, minutes)?.isMet).toBe(template.quorum && true)
    for (const { vote, agendaItemId } of minutes.decisions.filter(({ vote }) => vote?.forCount)) {
      const recusals = listRowCells(minutes, 'interests').filter(
        ({ item }) => minutes.agenda[item - 1].id === agendaItemId
      )
      const { forCount, againstCount = 0, abstainCount = 0 } = vote
      expect(forCount + againstCount + abstainCount).toBe(
        countVoters(template, minutes) - recusals.length
      )
    }
  })

  it('has dates from Sunday to Thursday, and no action due before the meeting', () => {
    const dueDates = minutes.actions.map(({ due }) => due)
    const cellDates = listCells(template, minutes)
      .filter(({ column }) => column.type === 'date')
      .map(({ value }) => value)
    expect(
      [...dueDates, ...cellDates].filter((date) => getWeekdayIndex(date) > THURSDAY_INDEX)
    ).toEqual([])
    expect(dueDates.filter((date) => date < minutes.identity.gregorianDate.value)).toEqual([])
  })
})

describe('createSampleMinutes', () => {
  it('links discussions, decisions and actions to their agenda item', () => {
    const { agenda, discussions, decisions, actions, sections } = createSampleMinutes(
      'department-council',
      'en'
    )
    expect(agenda[2].text).toBe('Credit transfer request')
    expect(discussions[2].agendaItemId).toBe(agenda[2].id)
    expect(decisions[2]).toMatchObject({ agendaItemId: agenda[2].id, outcome: 'deferred' })
    expect(actions[1]).toMatchObject({ agendaItemId: agenda[2].id, decisionId: decisions[2].id })
    expect(sections['student-requests'].rows[0].cells.decision).toBe(decisions[2].id)
  })

  it('returns a copy that the caller can change', () => {
    createSampleMinutes('department-council', 'ar').decisions[3].vote.forCount = 99
    expect(createSampleMinutes('department-council', 'ar').decisions[3].vote.forCount).toBe(4)
  })

  it("uses the default template's meeting for an unknown id", () => {
    expect(createSampleMinutes('from-a-newer-release', 'en').agenda).toEqual(
      createSampleMinutes(DEFAULT_TEMPLATE_ID, 'en').agenda
    )
  })

  it.each([
    ['general-assembly', 'share-quorum', 'turnout', '72.4'],
    ['works-acceptance-committee', 'contract-period', 'delayDays', '9'],
  ])('gives %s the inputs of %s.%s', (templateId, sectionId, columnKey, expected) => {
    expect(getFieldValue(createComputedSample(templateId), sectionId, columnKey)).toBe(expected)
  })

  it.each([
    ['college-council', 'degree-awards', 'graduateCount', 43],
    ['college-council', 'admission-plan', 'seatCount', 150],
    ['curriculum-committee', 'credit-hours', 'currentHours', 126],
    ['curriculum-committee', 'credit-hours', 'proposedHours', 129],
    ['general-assembly', 'board-election', 'voteCount', 7_240_000],
  ])(
    'in %s, %s.%s sums to the total that the minutes state',
    (templateId, sectionId, columnKey, expected) => {
      const rows = listRowCells(createComputedSample(templateId), sectionId)
      expect(rows.reduce((sum, cells) => sum + Number(cells[columnKey]), 0)).toBe(expected)
    }
  )
})
