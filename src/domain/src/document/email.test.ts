import { expect, it } from 'vitest'
import { createFieldValues, createItems, createSource } from '../../test/documentSources.ts'
import { createEmailText } from './email.ts'
import { getExportFileName } from './exportMinutes.ts'

it('names the file and the subject after the body, session and date', () => {
  const source = createSource('department-council', 'ar')
  expect(getExportFileName(source, 'pdf')).toBe(
    'محضر اجتماع مجلس قسم علوم الحاسب - الجلسة 5 - 2026-11-02.pdf'
  )
  expect(createEmailText(source).subject).toBe(
    'محضر اجتماع مجلس قسم علوم الحاسب – الجلسة 5 – 2 نوفمبر 2026م (مسودة)'
  )
})

it('names a student case by its code, even when the body names the student', () => {
  const source = createSource('student-case-conference', 'en', {
    identity: createFieldValues({ bodyName: 'Case of Salem Omar' }),
    sections: { 'case-details': { values: createFieldValues({ caseCode: 'SC-17' }) } },
  })
  source.meetingTitle = 'Salem'
  const { subject, body } = createEmailText(source)
  for (const text of [subject, body, getExportFileName(source, 'docx')]) {
    expect(text).toContain('SC-17')
    expect(text).not.toContain('Salem')
  }
})

it('keeps paths out of the file name and line breaks out of the subject', () => {
  const identity = createFieldValues({
    bodyName: `../a\\b:\r\nBcc: x@example.com \u202E${'م'.repeat(300)}`,
    gregorianDate: '2027-01-07',
  })
  const source = createSource('team-meeting', 'ar', { identity })
  expect(getExportFileName(source, 'pdf')).toMatch(/^[^/\\:\r\n\u202E]{1,100} - 2027-01-07\.pdf$/)
  expect(createEmailText(source).subject).not.toMatch(/[\r\n\u202E]/)
})

it('summarises the minutes as edited, without private notes', () => {
  const original = createSource('client-meeting', 'en').minutes
  const actions = createItems(
    ...Array.from({ length: 20 }, (_, index) => ({
      text: `Step ${index + 1}`,
      owner: 'Hind',
      due: '2027-01-14',
    }))
  )
  const { body } = createEmailText(
    createSource('client-meeting', 'en', { actions, decisions: original.decisions.slice(1) })
  )
  expect(body).toContain(original.sections.summary.items[0].text)
  expect(body).toContain(original.decisions[1].text)
  expect(body).toContain('• Step 8 (Hind, 14 January 2027)\nThe rest are in the attached minutes.')
  expect(body).not.toContain(original.decisions[0].text)
  expect(body).not.toContain(original.sections['internal-notes'].items[0].text)
})

it('leaves hidden sections out, and all content when the minutes are secret', () => {
  const decisions = createItems({ text: 'Confidential verdict' })
  const identity = createFieldValues({ classification: 'secret' })
  const secretEmail = createEmailText(createSource('team-meeting', 'en', { decisions, identity }))
  expect(secretEmail.subject).toMatch(/^\[Secret\]/)
  expect(secretEmail.body).not.toContain('Confidential')
  expect(createEmailText(createSource('thesis-defence', 'en', { decisions })).body).not.toContain(
    'Confidential'
  )
})

it('writes a session number typed in Arabic-Indic digits like the date beside it', () => {
  const identity = createFieldValues({ sessionNumber: '٥', gregorianDate: '2027-01-07' })
  const source = createSource('department-council', 'ar', { identity })
  expect(createEmailText(source).subject).toContain('الجلسة 5 – 7 يناير')
  expect(getExportFileName(source, 'pdf')).toContain('الجلسة 5 - 2027')
})
