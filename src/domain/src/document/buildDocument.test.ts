import { describe, expect, it } from 'vitest'
import {
  createFieldValues,
  createItems,
  createSource,
  EMPTY_CONTENT,
} from '../../test/documentSources.ts'
import { DEFAULT_BRANDING } from '../records/branding.ts'
import { TEMPLATES } from '../templates/catalogue.ts'
import { buildDocument } from './buildDocument.ts'
import { formatArabicOrdinal, formatListMarker } from './listMarkers.ts'
import { listSignatories } from './signatories.ts'

function formatParagraph({ marker, spans }) {
  const text = spans.map((span) => (span.isTicked ? '☒' : '') + span.text).join('')
  return `${marker ? formatListMarker(marker) : ''} ${text}`
    .replace(/\u200F/g, '')
    .replace(/\u00A0/g, ' ')
    .trim()
}

/** One line per paragraph or table row. */
function listLines(blocks) {
  return blocks.flatMap((block) =>
    block.kind === 'paragraph'
      ? formatParagraph(block)
      : [block.headerRow ?? [], block.rows]
          .flat()
          .map(({ cells }) => cells.map((cell) => listLines(cell.paragraphs).join(' ')).join(' | '))
  )
}

const getBodyText = (source) => listLines(buildDocument(source).body).join('\n')
const CASES = TEMPLATES.flatMap(({ id }) => ['ar', 'en'].map((language) => [id, language]))

describe.each(CASES)('%s in %s', (templateId, language) => {
  it('prints all of its text on request, except private sections', () => {
    const source = {
      ...createSource(templateId, language),
      options: { includesHiddenSections: true },
    }
    const { attendees, agenda, discussions, decisions, actions, sections } = source.minutes
    const text = getBodyText(source)
    for (const item of [...attendees, ...agenda, ...discussions, ...decisions, ...actions]) {
      expect(text).toContain(item.text ?? item.name)
    }
    for (const { id, isPrivate, columns = [] } of source.template.sections) {
      const { items = [], rows = [], values = {} } = sections[id] ?? {}
      const cellTexts = columns
        .filter(({ type }) => type === 'text')
        .flatMap(({ key }) => [values[key]?.value, ...rows.map(({ cells }) => cells[key])])
      for (const expected of [...items.map((item) => item.text), ...cellTexts].filter(Boolean)) {
        expect(text.includes(expected), expected).toBe(!isPrivate)
      }
    }
  })

  it('prints empty minutes with no raw placeholder', () => {
    const source = createSource(templateId, language, { ...EMPTY_CONTENT, identity: {} })
    expect(getBodyText(source)).not.toMatch(/[{}[\]]|undefined|NaN/)
  })
})

describe('council layout', () => {
  it('prints the formula, the quorum and each decision under its item', () => {
    const text = getBodyText(createSource('department-council', 'ar'))
    expect(text).toContain('رقم (5) يوم الاثنين 22 جمادى الأولى 1448هـ الموافق 2 نوفمبر 2026م')
    expect(text).toContain('وبعد التحقق من اكتمال النصاب')
    expect(text).toMatch(
      /البند الثاني: .*\n.*\nالتوصية رقم \(2\/5\/1448\): .* \(بالإجماع\)\nالبند الثالث/
    )
  })

  it('renumbers the headings around empty sections and says that nothing was decided', () => {
    const source = createSource('department-council', 'ar', EMPTY_CONTENT)
    const headings = buildDocument(source).body.filter(({ style }) => style === 'heading1')
    expect(listLines(headings)).toEqual([
      'أولًا: الحضور',
      'ثانيًا: التوصيات',
      'التوقيعات',
      'اعتماد صاحب الصلاحية',
    ])
    expect(getBodyText(source)).toContain('لم تُسجَّل توصيات.')
  })

  it('prints a decision whose agenda item was deleted, with an outcome that its text omits', () => {
    const decisions = createItems({
      text: 'Buy a bus.',
      agendaItemId: 'deleted',
      outcome: 'rejected',
    })
    expect(getBodyText(createSource('board-of-directors', 'en', { decisions }))).toContain(
      'Buy a bus. (Rejected)'
    )
  })

  it('keeps brackets in a value and words an online venue', () => {
    const identity = createFieldValues({ bodyName: 'لجنة [أ] {venue} $&', venue: ' Zoom ' })
    const text = getBodyText(createSource('department-council', 'ar', { identity }))
    expect(text).toMatch(/عُقدت جلسة لجنة \[أ\] \{venue\} \$& يوم \.{20}.*، عبر الاتصال المرئي\./)
  })

  it('spells item numbers', () => {
    expect([1, 10, 11, 20, 21, 100].map(formatArabicOrdinal)).toEqual([
      'الأول',
      'العاشر',
      'الحادي عشر',
      'العشرون',
      'الحادي والعشرون',
      '100',
    ])
  })
})

describe('sections', () => {
  it('ticks the chosen verdict and leaves hidden sections out', () => {
    const source = createSource('thesis-defence', 'en')
    expect(getBodyText(source).match(/☒.*/g)).toEqual(['☒Accepted with corrections'])
    expect(getBodyText(source)).not.toContain(source.minutes.discussions[0].text)
  })

  it('drops an empty column and marks an empty cell', () => {
    const actions = createItems(
      { text: 'Send', owner: 'Hind', priority: 'high' },
      { text: 'Call', priority: 'low' }
    )
    expect(getBodyText(createSource('team-meeting', 'en', { actions }))).toContain(
      'Action | Owner | Priority\nSend | Hind | High\nCall | — | Low'
    )
  })

  it('prints "None" only when the user confirmed it, and never a suggestion', () => {
    const getText = (interests) =>
      getBodyText(createSource('board-of-directors', 'en', { sections: { interests } }))
    expect(getText({ suggestions: createItems({ text: 'Suggested quote' }) })).not.toMatch(
      /None\.|Suggested quote/
    )
    expect(getText({ isConfirmedEmpty: true })).toContain('Conflicts of interest\nNone.')
  })
})

describe('page frame and signatures', () => {
  const source = createSource('audit-committee', 'en')

  it('keeps the classification when the letterhead is off', () => {
    expect(listLines(buildDocument(source).header).join()).toContain(
      source.branding.letterheadLines[0]
    )
    const document = buildDocument({ ...source, options: { hasLetterhead: false } })
    expect(listLines(document.header)).toEqual(['Classification: Restricted'])
  })

  it('marks drafts only', () => {
    const minutes = { ...source.minutes, approvalStatus: 'approved' }
    expect(buildDocument(source).watermark).toBe('Draft')
    expect(buildDocument({ ...source, options: { hasDraftMark: false } }).watermark).toBeNull()
    expect(
      buildDocument({ ...source, minutes, options: { hasDraftMark: true } }).watermark
    ).toBeNull()
  })

  it('hides a signature table with no rows even when it is switched on', () => {
    const branding = { ...DEFAULT_BRANDING, signatureRows: [{ name: ' ', role: '' }] }
    expect(getBodyText(source)).toContain('Signatures')
    expect(getBodyText({ ...source, branding, options: { hasSignatures: true } })).not.toContain(
      'Signatures'
    )
  })

  it('takes signatories from those who attended, chair first and secretary last', () => {
    const attendees = createItems(
      { name: 'نورة', status: 'present', isNonMember: true, isFeminine: true },
      { name: 'مترجم', status: 'present', isNonMember: true },
      { name: 'سالم', status: 'remote' },
      { name: 'ماجد', status: 'excused' },
      { name: 'زائر', status: 'guest' },
      { name: 'أحمد', status: 'present' }
    )
    const identity = createFieldValues({ chairName: 'احمد', secretaryName: 'نورة' })
    const boardSource = createSource('audit-committee', 'ar', { attendees, identity })
    expect(listSignatories({ ...boardSource, options: { signatorySource: 'attendees' } })).toEqual([
      { name: 'أحمد', role: boardSource.template.signatureRoles[0].label.ar },
      { name: 'سالم', role: 'عضو' },
      { name: 'نورة', role: 'أمينة السر' },
    ])
  })
})
