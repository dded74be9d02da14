import fc from 'fast-check'
import { expect, it } from 'vitest'
import { createFieldValues, createItems, createSource } from '../../../test/documentSources.ts'
import { findElements, readDocx, readTableText } from '../../../test/readDocx.ts'
import { buildDocument } from '../buildDocument.ts'
import { renderDocx } from './renderDocx.ts'

const FONTS = { regular: 'A'.repeat(64), bold: 'B'.repeat(64) }

async function exportDocx(source) {
  return readDocx(await renderDocx(buildDocument(source), FONTS))
}

const hasElement = (parent, name) => findElements(parent, name).length > 0
const findTable = (body, text) =>
  findElements(body, 'w:tbl').find((table) => table.text.includes(text))

it.each(['department-council', 'thesis-defence', 'team-meeting'])(
  'mirrors the section and every table and paragraph of %s in Arabic only',
  async (templateId) => {
    for (const language of ['ar', 'en']) {
      const { body, header, footer } = await exportDocx(createSource(templateId, language))
      for (const [name, property] of [
        ['w:sectPr', 'w:bidi'],
        ['w:tbl', 'w:bidiVisual'],
        ['w:p', 'w:bidi'],
      ]) {
        const elements = [body, header, footer].flatMap((part) => findElements(part, name))
        expect(new Set(elements.map((element) => hasElement(element, property)))).toEqual(
          new Set([language === 'ar'])
        )
      }
    }
  }
)

it('marks only the Arabic runs of mixed text as right-to-left', async () => {
  const text = 'اعتماد Windows Server 2025 (المرحلة 2) بنسبة 15%.'
  const { body } = await exportDocx(
    createSource('team-meeting', 'ar', { decisions: createItems({ text }) })
  )
  const paragraph = findElements(body, 'w:p').find((element) => element.text === text)
  expect(findElements(paragraph, 'w:r').map((run) => [run.text, hasElement(run, 'w:rtl')])).toEqual(
    [
      ['اعتماد ', true],
      ['Windows Server 2025', false],
      [' (المرحلة ', true],
      ['2', false],
      [') بنسبة ', true],
      ['15%', false],
      ['.', true],
    ]
  )
})

it('uses defined styles, real numbering, page fields and embedded fonts on A4', async () => {
  const { body, footer, parts } = await exportDocx(createSource('department-council', 'en'))
  const listValues = (parent, name, attribute = 'w:val') =>
    findElements(parent, name).map(({ attributes }) => attributes[attribute])
  const styleIds = listValues(parts['word/styles.xml'], 'w:style', 'w:styleId')
  const usedStyleIds = [...listValues(body, 'w:pStyle'), ...listValues(body, 'w:tblStyle')]
  expect(new Set(styleIds).size).toBe(styleIds.length)
  expect(styleIds).toEqual(expect.arrayContaining(usedStyleIds))
  expect(usedStyleIds).toEqual(
    expect.arrayContaining(['Title', 'Heading1', 'Heading2', 'ListParagraph'])
  )
  expect(new Set(listValues(body, 'w:numId')).size).toBeGreaterThan(2)
  expect(listValues(parts['word/numbering.xml'], 'w:num', 'w:numId')).toEqual(
    expect.arrayContaining(listValues(body, 'w:numId'))
  )
  expect(findElements(footer, 'w:instrText').map(({ text }) => text.trim())).toEqual([
    'PAGE',
    'NUMPAGES',
  ])
  expect(hasElement(parts['word/fontTable.xml'], 'w:embedBold')).toBe(true)
  expect(findElements(body, 'w:pgSz')[0].attributes).toMatchObject({
    'w:w': '11906',
    'w:h': '16838',
  })
})

it('chains the closing formula and the signature rows so that they share a page', async () => {
  const { body } = await exportDocx(createSource('parents-council', 'en'))
  const rows = findElements(findTable(body, 'Signature'), 'w:tr')
  const closing = findElements(body, 'w:p').find(({ text }) =>
    text.startsWith('The meeting closed')
  )
  expect([closing, ...rows].map((element) => hasElement(element, 'w:keepNext'))).toEqual([
    ...rows.map(() => true),
    false,
  ])
})

it('repeats the header of 200 actions and lets only a very tall row split', async () => {
  const texts = [
    'كلمة '.repeat(2000).trim(),
    ...Array.from({ length: 199 }, (_, index) => `مهمة ${index}`),
  ]
  const actions = createItems(...texts.map((text) => ({ text, priority: 'low' })))
  const table = findTable(
    (await exportDocx(createSource('team-meeting', 'ar', { actions }))).body,
    'مهمة 198'
  )
  const [headerRow, tallRow, shortRow] = findElements(table, 'w:tr')
  expect(
    readTableText(table)
      .slice(1)
      .map(([text]) => text)
  ).toEqual(texts)
  expect(hasElement(headerRow, 'w:tblHeader')).toBe(true)
  expect([tallRow, shortRow].map((row) => hasElement(row, 'w:cantSplit'))).toEqual([false, true])
})

function createPastedSource(text, language) {
  const source = createSource('department-council', language, {
    identity: createFieldValues({ bodyName: text }),
    discussions: createItems({ text }),
    actions: createItems({ text, priority: 'low' }),
  })
  return { ...source, branding: { ...source.branding, letterheadLines: [text] } }
}

it.each(['ar', 'en'])('prints markup, emoji and a long word as typed in %s', async (language) => {
  const typedText = `R&D <5% </w:t><b>"x"</b> &amp; 👩‍💻 ${'م'.repeat(300)}`
  const { body, header } = await exportDocx(createPastedSource(`\f\v\0${typedText}`, language))
  expect(body.text).toContain(typedText)
  expect(header.text).toContain(typedText)
})

it('keeps text that looks like a placeholder of the docx library', async () => {
  const typedText = 'CURRENT {agenda-0} {headings-0} {image1.png}'
  expect((await exportDocx(createPastedSource(typedText, 'en'))).body.text).toContain(typedText)
})

it('stays well-formed whatever is pasted', async () => {
  const codeUnit = fc
    .oneof(fc.nat(0xff), fc.integer({ min: 0xd800, max: 0xffff }))
    .map((code) => String.fromCharCode(code))
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: codeUnit, minLength: 60, maxLength: 80 }), async (text) => {
      expect((await exportDocx(createPastedSource(text, 'ar'))).body.text).toContain('محضر')
    }),
    { seed: 1, numRuns: 12 }
  )
})
