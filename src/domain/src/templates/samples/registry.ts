import { teamMeeting } from './business/teamMeeting.ts'
import { departmentCouncil } from './education/departmentCouncil.ts'
import { thesisDefence } from './education/thesisDefence.ts'
import type { Sample } from './types.ts'

/** By template id. */
const SAMPLES: Record<string, Sample> = {
  'department-council': departmentCouncil,
  'thesis-defence': thesisDefence,
  'team-meeting': teamMeeting,
}

/** Returns the default template's sample for an unknown `templateId`. */
export function getSample(templateId: string): Sample {
  return SAMPLES[templateId] ?? teamMeeting
}
