import type { ColumnDefinition } from '../builders.ts'
import { CHOICES } from './choices.ts'

export const COLUMNS = {
  name: { label: ['الاسم', 'Name'] },
  subject: { label: ['الموضوع', 'Subject'] },
  item: { label: ['البند', 'Item'] },
  entity: { label: ['الجهة', 'Entity'] },
  owner: { label: ['المسؤول', 'Owner'] },
  date: { label: ['التاريخ', 'Date'], type: 'date' },
  dueDate: { label: ['موعد الإنجاز', 'Due date'], type: 'date' },
  notes: { label: ['الملاحظات', 'Notes'] },
  reason: { label: ['السبب', 'Reason'] },
  question: { label: ['السؤال', 'Question'] },
  response: { label: ['الرد', 'Response'] },
  decision: { label: ['القرار', 'Decision'], type: 'decision' },
  referenceNumber: { label: ['الرقم', 'Reference number'], valueOrigin: 'user' },
  amount: { label: ['المبلغ', 'Amount'], type: 'money' },
  indicator: { label: ['المؤشر', 'Indicator'] },
  target: { label: ['المستهدف', 'Target'] },
  actual: { label: ['الفعلي', 'Actual'] },
  completion: { label: ['نسبة الإنجاز', 'Completion'], type: 'percent' },
  project: { label: ['المشروع', 'Project'] },
  location: { label: ['الموقع', 'Location'] },
  student: { label: ['الطالب', 'Student'] },
  studentId: { label: ['الرقم الجامعي', 'Student ID'], valueOrigin: 'user' },
  programme: {
    label: ['البرنامج', 'Programme'],
    cues: [
      'اسم البرنامج|في برنامج|لبرنامج|في تخصص',
      'the programme is|the program is|programme in|program in',
    ],
  },
  department: { label: ['القسم', 'Department'] },
  degree: {
    label: ['الدرجة العلمية', 'Degree'],
    cues: ['لنيل درجة|للحصول على درجة|يمنح درجة', 'for the degree of|the degree is'],
  },
  thesisTitle: { label: ['عنوان الرسالة', 'Thesis title'] },
  bidder: { label: ['المتنافس', 'Bidder'] },
  candidate: { label: ['المرشح', 'Candidate'] },
  status: { label: ['الحالة', 'Status'], choices: CHOICES.progressStatus },
  severity: { label: ['درجة الخطورة', 'Severity'], choices: CHOICES.riskLevel },
} satisfies Record<string, ColumnDefinition>
