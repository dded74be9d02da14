import { expect, it } from 'vitest'
import {
  createFieldValues,
  createItems,
  createRows,
  createSource,
  EMPTY_CONTENT,
} from '../../test/documentSources.ts'
import { listWarnings } from './warnings.ts'

function getWarnings(templateId, changes) {
  const { template, minutes } = createSource(templateId, 'en', { ...EMPTY_CONTENT, ...changes })
  return listWarnings(template, minutes)
}

const attendees = createItems({ name: 'Hind', status: 'present' })

it.each([
  [
    'decisions_without_quorum',
    'department-council',
    { attendees, decisions: createItems({ text: 'Approve' }) },
  ],
  [
    'votes_exceed_voters',
    'team-meeting',
    {
      attendees,
      decisions: createItems({ text: 'Approve', vote: { forCount: 1, abstainCount: 1 } }),
    },
  ],
  [
    'action_without_owner',
    'team-meeting',
    { actions: createItems({ text: 'Send' }, { text: 'Call', owner: 'Hind' }, { text: '' }) },
  ],
  [
    'award_to_excluded_bidder',
    'bid-evaluation-committee',
    {
      sections: {
        award: { values: createFieldValues({ bidder: 'شركه الافق' }) },
        'technical-evaluation': { rows: createRows({ bidder: 'شركة الأفق', result: 'excluded' }) },
      },
    },
  ],
  [
    'corrections_without_deadline',
    'thesis-defence',
    {
      sections: {
        'thesis-verdict': { values: createFieldValues({ result: 'accepted_with_corrections' }) },
      },
    },
  ],
])('warns of %s', (expectedCode, templateId, changes) => {
  const codes = getWarnings(templateId, changes).map(({ code }) => code)
  expect(codes.filter((code) => code !== 'required_section_empty')).toEqual([expectedCode])
})

it('names the empty required sections, apart from hidden and confirmed ones and the approval', () => {
  const warnings = getWarnings('interview-panel', {
    attendees,
    sections: { interests: { isConfirmedEmpty: true } },
  })
  expect(warnings.map(({ sectionId }) => sectionId)).toEqual(['vacancy', 'selection'])
  expect(warnings[0].message).toEqual({
    ar: 'قسم «بيانات الوظيفة» فارغ.',
    en: 'The “Vacancy” section is empty.',
  })
})
