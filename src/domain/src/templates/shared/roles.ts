import { defineRole } from '../builders.ts'

export const ROLES = {
  chair: defineRole('chair', ['الرئيس', 'Chair'], 'الرئيسة'),
  member: defineRole('member', ['عضو', 'Member'], 'عضوة'),
  secretary: defineRole('secretary', ['أمين السر', 'Secretary'], 'أمينة السر'),
  councilSecretary: defineRole('secretary', ['أمين المجلس', 'Council secretary'], 'أمينة المجلس'),
  rapporteur: defineRole('secretary', ['مقرر اللجنة', 'Rapporteur'], 'مقررة اللجنة'),
  principal: defineRole('chair', ['مدير المدرسة', 'Principal'], 'مديرة المدرسة'),
}
