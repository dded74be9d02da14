import type { ChoiceDefinition } from '../builders.ts'

export const CHOICES = {
  progressStatus: {
    not_started: {
      label: ['لم يبدأ', 'Not started'],
      cues: [
        'لم نبدأ|ما بدأنا|ما بدينا|لسه ما بدأناش|ما بلشنا',
        "not yet started|hasn't started|haven't started",
      ],
    },
    in_progress: {
      label: ['قيد التنفيذ', 'In progress'],
      cues: [
        'جاري العمل|جاري التنفيذ|تحت التنفيذ|شغالين عليه|عم نشتغل عليه',
        'under way|underway|ongoing|working on it',
      ],
    },
    done: {
      label: ['منجز', 'Done'],
      tone: 'positive',
      cues: [
        'تم الإنجاز|تم التنفيذ|تم الانتهاء|انتهينا منه|خلصناه',
        'completed|finished|delivered',
      ],
    },
    delayed: {
      label: ['متأخر', 'Delayed'],
      tone: 'warning',
      cues: [
        'متأخرة|متأخرين|فيه تأخير|تأخر عن موعده',
        'behind schedule|running late|overdue|slipped',
      ],
    },
    blocked: {
      label: ['متعثر', 'Blocked'],
      tone: 'negative',
      cues: ['متعثرة|متوقف|متعطل|الشغل واقف', 'stalled|stuck|on hold'],
    },
  },
  riskLevel: {
    high: {
      label: ['عالية', 'High'],
      tone: 'negative',
      cues: ['عالي|مرتفعة|مرتفع|حرجة', 'critical|severe|major'],
    },
    medium: { label: ['متوسطة', 'Medium'], tone: 'warning', cues: ['متوسط|معتدلة', 'moderate'] },
    low: {
      label: ['منخفضة', 'Low'],
      tone: 'positive',
      cues: ['منخفض|متدنية|طفيفة', 'minor|negligible'],
    },
  },
  healthStatus: {
    on_track: {
      label: ['وفق الخطة', 'On track'],
      tone: 'positive',
      cues: [
        'حسب الخطة|على المسار|ضمن الميزانية|ماشي تمام|أخضر',
        'on schedule|on plan|on budget|within budget|green',
      ],
    },
    at_risk: {
      label: ['معرَّض للتعثر', 'At risk'],
      tone: 'warning',
      cues: ['معرض للتأخير|معرض للخطر|مهدد|أصفر', 'in danger of slipping|amber|yellow'],
    },
    off_track: {
      label: ['متعثر', 'Off track'],
      tone: 'negative',
      cues: [
        'خارج الخطة|خارج المسار|تجاوز الميزانية|أحمر',
        'behind schedule|over budget|off plan|red',
      ],
    },
  },
  complianceStatus: {
    met: {
      label: ['مستوفى', 'Met'],
      tone: 'positive',
      cues: ['مستوفاة|مستوفية|مطابق|مطابقة للمواصفات|متحقق', 'compliant|satisfied|passed'],
    },
    partly_met: {
      label: ['مستوفى جزئيًا', 'Partly met'],
      tone: 'warning',
      cues: [
        'مستوفاة جزئيا|استيفاء جزئي|مطابق جزئيا|متحقق جزئيا',
        'partially met|partially compliant|partly compliant',
      ],
    },
    not_met: {
      label: ['غير مستوفى', 'Not met'],
      tone: 'negative',
      cues: [
        'غير مستوفاة|غير مطابق|غير متحقق|مش مطابق|مو مطابق',
        'non compliant|not compliant|failed',
      ],
    },
  },
} satisfies Record<string, Record<string, ChoiceDefinition>>
