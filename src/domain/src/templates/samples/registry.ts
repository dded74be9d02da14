import { auditCommittee } from './business/auditCommittee.ts'
import { boardOfDirectors } from './business/boardOfDirectors.ts'
import { clientMeeting } from './business/clientMeeting.ts'
import { executiveReview } from './business/executiveReview.ts'
import { generalAssembly } from './business/generalAssembly.ts'
import { interviewPanel } from './business/interviewPanel.ts'
import { projectStatus } from './business/projectStatus.ts'
import { teamMeeting } from './business/teamMeeting.ts'
import { accreditationCommittee } from './education/accreditationCommittee.ts'
import { collegeCouncil } from './education/collegeCouncil.ts'
import { curriculumCommittee } from './education/curriculumCommittee.ts'
import { departmentCouncil } from './education/departmentCouncil.ts'
import { parentsCouncil } from './education/parentsCouncil.ts'
import { schoolStaffMeeting } from './education/schoolStaffMeeting.ts'
import { studentCaseConference } from './education/studentCaseConference.ts'
import { thesisDefence } from './education/thesisDefence.ts'
import { bidEvaluationCommittee } from './government/bidEvaluationCommittee.ts'
import { bilateralTalks } from './government/bilateralTalks.ts'
import { emergencyCommittee } from './government/emergencyCommittee.ts'
import { governmentCommittee } from './government/governmentCommittee.ts'
import { interAgencyMeeting } from './government/interAgencyMeeting.ts'
import { leadershipMeeting } from './government/leadershipMeeting.ts'
import { municipalCouncil } from './government/municipalCouncil.ts'
import { worksAcceptanceCommittee } from './government/worksAcceptanceCommittee.ts'
import type { Sample } from './types.ts'

/** By template id. */
const SAMPLES: Record<string, Sample> = {
  'department-council': departmentCouncil,
  'college-council': collegeCouncil,
  'thesis-defence': thesisDefence,
  'curriculum-committee': curriculumCommittee,
  'accreditation-committee': accreditationCommittee,
  'school-staff-meeting': schoolStaffMeeting,
  'parents-council': parentsCouncil,
  'student-case-conference': studentCaseConference,
  'government-committee': governmentCommittee,
  'leadership-meeting': leadershipMeeting,
  'inter-agency-meeting': interAgencyMeeting,
  'bid-evaluation-committee': bidEvaluationCommittee,
  'municipal-council': municipalCouncil,
  'emergency-committee': emergencyCommittee,
  'bilateral-talks': bilateralTalks,
  'works-acceptance-committee': worksAcceptanceCommittee,
  'team-meeting': teamMeeting,
  'board-of-directors': boardOfDirectors,
  'general-assembly': generalAssembly,
  'audit-committee': auditCommittee,
  'executive-review': executiveReview,
  'project-status': projectStatus,
  'client-meeting': clientMeeting,
  'interview-panel': interviewPanel,
}

/** Returns the default template's sample for an unknown `templateId`. */
export function getSample(templateId: string): Sample {
  return SAMPLES[templateId] ?? teamMeeting
}
