import type { LocalizedText } from '@tadween/domain/language.ts'

// Sample data: the meeting and its people are invented.

export const SAMPLE_PEOPLE = {
  chair: { en: 'Huda Salem', ar: 'هدى سالم' },
  firstOwner: { en: 'Omar Khalid', ar: 'عمر خالد' },
  secondOwner: { en: 'Sara Nasser', ar: 'سارة ناصر' },
}

export const SAMPLE_PHRASES = {
  title: { en: 'Training budget and new website', ar: 'ميزانية التدريب والموقع الجديد' },
  budgetTopic: { en: 'The training budget', ar: 'ميزانية التدريب' },
  budgetPoint: {
    en: 'Demand for training courses has doubled since last year.',
    ar: 'تضاعف الطلب على الدورات التدريبية منذ العام الماضي.',
  },
  budgetDecision: { en: 'Approve the training budget.', ar: 'اعتماد ميزانية التدريب.' },
  budgetAction: { en: 'Prepare the training plan', ar: 'إعداد خطة التدريب' },
  budgetDue: { en: 'tomorrow', ar: 'غدًا' },
  websiteTopic: { en: 'The new website', ar: 'الموقع الجديد' },
  websitePoint: {
    en: 'The website design is finished, but the content review is delayed.',
    ar: 'اكتمل تصميم الموقع، لكن مراجعة المحتوى متأخرة.',
  },
  websiteDecision: {
    en: 'Launch the website after the content review.',
    ar: 'إطلاق الموقع بعد مراجعة المحتوى.',
  },
  websiteAction: { en: 'Review the website content', ar: 'مراجعة محتوى الموقع' },
  websiteDue: { en: 'in three days', ar: 'بعد ثلاثة أيام' },
  followUpDate: { en: 'in two weeks at 10 am', ar: 'بعد أسبوعين الساعة العاشرة صباحًا' },
}

const { chair, firstOwner, secondOwner } = SAMPLE_PEOPLE

/** In spoken order. */
export const SAMPLE_LINES = {
  opening: {
    speaker: chair,
    en: 'Good morning. Present today are Huda Salem, Omar Khalid and Sara Nasser.',
    ar: 'صباح الخير. يحضر اليوم هدى سالم وعمر خالد وسارة ناصر.',
  },
  budgetTopic: {
    speaker: chair,
    en: 'The first item is the training budget.',
    ar: 'البند الأول هو ميزانية التدريب.',
  },
  budgetPoint: { speaker: firstOwner, ...SAMPLE_PHRASES.budgetPoint },
  budgetDecision: {
    speaker: chair,
    en: 'We decided to approve the training budget.',
    ar: 'قررنا اعتماد ميزانية التدريب.',
  },
  budgetAction: {
    speaker: chair,
    en: 'Omar Khalid will prepare the training plan by tomorrow.',
    ar: 'يتولى عمر خالد إعداد خطة التدريب غدًا.',
  },
  websiteTopic: {
    speaker: chair,
    en: 'The second item is the new website.',
    ar: 'البند الثاني هو الموقع الجديد.',
  },
  websitePoint: { speaker: secondOwner, ...SAMPLE_PHRASES.websitePoint },
  websiteDecision: {
    speaker: chair,
    en: 'We agreed to launch the website after the content review.',
    ar: 'اتفقنا على إطلاق الموقع بعد مراجعة المحتوى.',
  },
  websiteAction: {
    speaker: chair,
    en: 'Sara Nasser will review the website content in three days.',
    ar: 'تتولى سارة ناصر مراجعة محتوى الموقع بعد ثلاثة أيام.',
  },
  followUp: {
    speaker: chair,
    en: 'Our next meeting is in two weeks at 10 am. Thank you all.',
    ar: 'اجتماعنا القادم بعد أسبوعين الساعة العاشرة صباحًا. شكرًا لكم.',
  },
} satisfies Record<string, LocalizedText & { speaker: LocalizedText }>
