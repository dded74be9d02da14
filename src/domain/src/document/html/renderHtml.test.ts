import { expect, it } from 'vitest'
import { createFieldValues, createItems, createSource } from '../../../test/documentSources.ts'
import { buildDocument } from '../buildDocument.ts'
import { renderBodyHtml, renderFrameHtml, renderPreviewHtml } from './renderHtml.ts'

const FONTS = { regular: 'AAAA', bold: 'BBBB' }

it('escapes text in the title, letterhead and body', () => {
  const text = '</title><script>alert(1)</script><img src=x> R&D <5%\0'
  const source = createSource('team-meeting', 'en', {
    identity: createFieldValues({ bodyName: text }),
    discussions: createItems({ text }),
  })
  const html = renderPreviewHtml(
    buildDocument({ ...source, branding: { ...source.branding, letterheadLines: [text] } }),
    FONTS
  )
  expect(html).not.toMatch(/<script|<img|\0/)
  expect(html).toContain('R&amp;D &lt;5%')
})

it('embeds the logo and fonts, and refers to nothing outside itself', () => {
  const source = createSource('department-council', 'ar')
  const logo = { mediaType: 'image/jpeg', base64: 'CCCC', width: 600, height: 60 }
  const html = renderFrameHtml(
    buildDocument({ ...source, branding: { ...source.branding, logo } }),
    FONTS,
    3
  )
  expect(html).toContain('<html lang="ar" dir="rtl">')
  expect(html).toContain('width:130pt;height:13pt')
  expect(html.match(/(?<=src="|href="|url\()[^")]*/g)).toEqual([
    'data:font/ttf;base64,AAAA',
    'data:font/ttf;base64,BBBB',
    'data:image/jpeg;base64,CCCC',
  ])
})

it('gives each group of a long table its own header for WebKit only', () => {
  const actions = createItems(
    ...Array.from({ length: 60 }, () => ({ text: 'Repeated step', priority: 'low' }))
  )
  const document = buildDocument(createSource('team-meeting', 'en', { actions }))
  const webkitHtml = renderBodyHtml(document, FONTS, 'webkit')
  expect(renderBodyHtml(document, FONTS, 'chromium').match(/>Priority</g)).toHaveLength(1)
  expect(webkitHtml.match(/>Priority</g)).toHaveLength(5)
  expect(webkitHtml.match(/Repeated step/g)).toHaveLength(60)
  expect(webkitHtml).toMatch(/<div class="unsplit"><h2[^>]*>Action items<\/h2>\n<table/)
})

it.each(['chromium', 'webkit'])(
  'wraps the closing, signatures and approval together for %s',
  (printEngine) => {
    const html = renderBodyHtml(
      buildDocument(createSource('college-council', 'en')),
      FONTS,
      printEngine
    )
    const wrapper = html
      .match(/<div class="unsplit">.*?<\/div>/gs)
      .find((div) => div.includes('>Signatures<'))
    expect(wrapper).toMatch(/Reservations.*The meeting closed.*Signatures.*Approval/s)
  }
)
