import arCommon from './locales/ar/common.json' with { type: 'json' }
import arErrors from './locales/ar/errors.json' with { type: 'json' }
import arHome from './locales/ar/home.json' with { type: 'json' }
import arRecorder from './locales/ar/recorder.json' with { type: 'json' }
import arDetail from './locales/ar/detail.json' with { type: 'json' }
import arProcessing from './locales/ar/processing.json' with { type: 'json' }
import arMinutes from './locales/ar/minutes.json' with { type: 'json' }
import arTemplates from './locales/ar/templates.json' with { type: 'json' }
import arExport from './locales/ar/export.json' with { type: 'json' }
import arBranding from './locales/ar/branding.json' with { type: 'json' }
import arTasks from './locales/ar/tasks.json' with { type: 'json' }
import arCalendar from './locales/ar/calendar.json' with { type: 'json' }
import arReminders from './locales/ar/reminders.json' with { type: 'json' }
import arSettings from './locales/ar/settings.json' with { type: 'json' }
import arAccount from './locales/ar/account.json' with { type: 'json' }
import arPlans from './locales/ar/plans.json' with { type: 'json' }
import arBackup from './locales/ar/backup.json' with { type: 'json' }
import enCommon from './locales/en/common.json' with { type: 'json' }
import enErrors from './locales/en/errors.json' with { type: 'json' }
import enHome from './locales/en/home.json' with { type: 'json' }
import enRecorder from './locales/en/recorder.json' with { type: 'json' }
import enDetail from './locales/en/detail.json' with { type: 'json' }
import enProcessing from './locales/en/processing.json' with { type: 'json' }
import enMinutes from './locales/en/minutes.json' with { type: 'json' }
import enTemplates from './locales/en/templates.json' with { type: 'json' }
import enExport from './locales/en/export.json' with { type: 'json' }
import enBranding from './locales/en/branding.json' with { type: 'json' }
import enTasks from './locales/en/tasks.json' with { type: 'json' }
import enCalendar from './locales/en/calendar.json' with { type: 'json' }
import enReminders from './locales/en/reminders.json' with { type: 'json' }
import enSettings from './locales/en/settings.json' with { type: 'json' }
import enAccount from './locales/en/account.json' with { type: 'json' }
import enPlans from './locales/en/plans.json' with { type: 'json' }
import enBackup from './locales/en/backup.json' with { type: 'json' }

export const RESOURCES = {
  ar: {
    common: arCommon,
    errors: arErrors,
    home: arHome,
    recorder: arRecorder,
    detail: arDetail,
    processing: arProcessing,
    minutes: arMinutes,
    templates: arTemplates,
    export: arExport,
    branding: arBranding,
    tasks: arTasks,
    calendar: arCalendar,
    reminders: arReminders,
    settings: arSettings,
    account: arAccount,
    plans: arPlans,
    backup: arBackup,
  },
  en: {
    common: enCommon,
    errors: enErrors,
    home: enHome,
    recorder: enRecorder,
    detail: enDetail,
    processing: enProcessing,
    minutes: enMinutes,
    templates: enTemplates,
    export: enExport,
    branding: enBranding,
    tasks: enTasks,
    calendar: enCalendar,
    reminders: enReminders,
    settings: enSettings,
    account: enAccount,
    plans: enPlans,
    backup: enBackup,
  },
}
