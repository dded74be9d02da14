import { describe, expect, it } from 'vitest'
import { tokenizeText } from '../text/normalize.ts'
import { findTemplate, getTemplate, TEMPLATES } from './catalogue.ts'
import { IDENTITY_COLUMNS } from './labels.ts'
import { DEFAULT_TEMPLATE_ID, isCustomSection, TEMPLATE_CATEGORIES } from './types.ts'

const ALL_SECTIONS = TEMPLATES.flatMap((template) => template.sections)
const ARABIC_LETTER = /\p{Script=Arabic}/u
const LATIN_LETTER = /[A-Za-z]/

/** Every `{ar, en}` object at any depth: labels, hints, formulas and cues. */
function listLocalizedValues(value) {
  if (typeof value !== 'object') return []
  return 'ar' in value ? [value] : Object.values(value).flatMap(listLocalizedValues)
}

function listDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index)
}

function listPlaceholders(formula) {
  return [...formula.matchAll(/\{(\w+)\}/g)].map((match) => match[1]).sort()
}

describe('catalogue', () => {
  it.each(TEMPLATE_CATEGORIES)('has 8 %s templates', (category) => {
    expect(TEMPLATES.filter((template) => template.category === category)).toHaveLength(8)
  })

  it('repeats no id, name or set of sections', () => {
    const keys = TEMPLATES.flatMap(({ id, name, sections }) => [
      id,
      name.ar,
      name.en,
      sections
        .map((section) => section.id)
        .sort()
        .join(),
    ])
    expect(listDuplicates(keys)).toEqual([])
  })

  it('has one definition per custom section id, since minutes store content by that id', () => {
    const definitions = [...new Set(ALL_SECTIONS.filter(isCustomSection))]
    expect(listDuplicates(definitions.map(({ id }) => id))).toEqual([])
  })

  it('finds a template by id', () => {
    expect(findTemplate('thesis-defence').name.en).toBe('Thesis defence')
    expect(getTemplate('thesis-defence')).toBe(findTemplate('thesis-defence'))
  })

  it('resolves an unknown id to the default template in getTemplate only', () => {
    expect(findTemplate('from-a-newer-release')).toBeUndefined()
    expect(getTemplate('from-a-newer-release').id).toBe(DEFAULT_TEMPLATE_ID)
  })

  it.each([
    ['team-meeting', 'القرارات', 'Decisions'],
    ['department-council', 'التوصيات', 'Recommendations'],
    ['leadership-meeting', 'التوجيهات', 'Directives'],
  ])('heads the decisions of %s with its noun', (templateId, ar, en) => {
    const section = getTemplate(templateId).sections.find(({ kind }) => kind === 'decisions')
    expect(section.heading).toEqual({ ar, en })
  })
})

describe.each(TEMPLATES)('template $id', (template) => {
  const sectionIds = template.sections.map(({ id }) => id)
  const fields = template.sections.flatMap(({ kind, columns }) =>
    kind === 'fields' ? columns : []
  )

  it('has each core kind once and no repeated section id', () => {
    const coreSections = template.sections.filter((section) => !isCustomSection(section))
    expect(coreSections.map(({ kind }) => kind).sort()).toEqual([
      'actions',
      'agenda',
      'attendance',
      'decisions',
      'discussions',
    ])
    expect(listDuplicates(sectionIds)).toEqual([])
    expect([undefined, ...sectionIds]).toContain(template.firstAnnexSectionId)
  })

  it('has at least two sections that no other template has', () => {
    const sharedIds = listDuplicates(ALL_SECTIONS.map(({ id }) => id))
    expect(sectionIds.filter((id) => !sharedIds.includes(id)).length).toBeGreaterThanOrEqual(2)
  })

  it('writes every text and cue in the script of its language', () => {
    for (const { ar, en } of listLocalizedValues(template)) {
      for (const text of [ar].flat()) expect(text).toMatch(ARABIC_LETTER)
      for (const text of [en].flat()) {
        expect(text).toMatch(LATIN_LETTER)
        expect(text).not.toMatch(ARABIC_LETTER)
      }
    }
  })

  it('has camelCase column keys and snake_case choice values', () => {
    for (const column of template.sections.flatMap(({ columns }) => columns ?? [])) {
      expect(column.key).toMatch(/^[a-z][A-Za-z]*$/)
      expect(column.choices?.length >= 2, column.key).toBe(column.type === 'choice')
      for (const { value } of column.choices ?? []) expect(value).toMatch(/^[a-z]+(_[a-z]+)*$/)
    }
  })

  it('uses the same placeholders in both languages, each with exactly one source', () => {
    const sourceKeys = [
      ...Object.keys(IDENTITY_COLUMNS),
      'weekday',
      'dateAndVenue',
      ...fields.map(({ key }) => key),
    ]
    for (const { ar, en } of [
      template.name,
      template.title,
      template.opening,
      template.closing,
    ].filter(Boolean)) {
      expect(listPlaceholders(ar)).toEqual(listPlaceholders(en))
      for (const placeholder of listPlaceholders(ar)) {
        expect(sourceKeys.filter((key) => key === placeholder)).toEqual([placeholder])
      }
    }
  })

  it('has instructions, signature roles and a hint for each section', () => {
    expect(template.instructions).toMatch(LATIN_LETTER)
    expect(template.signatureRoles).not.toEqual([])
    expect(template.sections.filter(({ hint }) => !hint)).toEqual([])
  })

  it('has cues for each section, field and choice that the AI fills', () => {
    // A `decision` value is a link to a core item, so it has no spoken form.
    const isExtracted = ({ valueOrigin, type }) => valueOrigin === 'ai' && type !== 'decision'
    const choices = template.sections
      .flatMap(({ columns }) => columns ?? [])
      .filter(isExtracted)
      .flatMap((column) => column.choices ?? [])
    const targets = [
      ...template.sections.filter(isExtracted),
      ...fields.filter(isExtracted),
      ...choices,
    ]
    expect(targets.filter(({ cues }) => !cues)).toEqual([])
    for (const { cues } of targets) {
      expect(
        listDuplicates([...cues.ar, ...cues.en].map((cue) => tokenizeText(cue).join(' ')))
      ).toEqual([])
    }
  })

  it('never lets the AI fill an identifier, a contact, a consent or an approval', () => {
    const protectedKey =
      /^(endorsement\.|guardian-consent\.)|(Id|Code|(reference|tender|contract|vacancy)Number|Register|Letter|\.contact)$/
    const extractedKeys = template.sections.flatMap(({ id, columns = [] }) =>
      columns.filter(({ valueOrigin }) => valueOrigin === 'ai').map(({ key }) => `${id}.${key}`)
    )
    expect(extractedKeys.filter((key) => protectedKey.test(key))).toEqual([])
  })
})
