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
import type { Template } from './types.ts'

/** In display order. */
export const TEMPLATES: readonly Template[] = [
  departmentCouncil,
  collegeCouncil,
  thesisDefence,
  curriculumCommittee,
  accreditationCommittee,
  schoolStaffMeeting,
  parentsCouncil,
  studentCaseConference,
  governmentCommittee,
  leadershipMeeting,
  interAgencyMeeting,
  bidEvaluationCommittee,
  municipalCouncil,
  emergencyCommittee,
  bilateralTalks,
  worksAcceptanceCommittee,
  teamMeeting,
  boardOfDirectors,
  generalAssembly,
  auditCommittee,
  executiveReview,
  projectStatus,
  clientMeeting,
  interviewPanel,
]

export function findTemplate(templateId: string): Template | undefined {
  return TEMPLATES.find((template) => template.id === templateId)
}

/** Returns the default template for an unknown `templateId`, such as one from a newer release. */
export function getTemplate(templateId: string): Template {
  return findTemplate(templateId) ?? teamMeeting
}
