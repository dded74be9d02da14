import type { LocalizedText } from '@tadween/domain/language.ts'
import { useDocumentLanguage } from '../documentLanguage.ts'

const TEXT = {
  appName: { ar: 'تدوين', en: 'Tadween' },
  tagline: {
    ar: 'سجّل اجتماعك، واستلم محضره جاهزًا للتوقيع.',
    en: 'Record a meeting. Get minutes ready to sign.',
  },
  secondTab: {
    ar: 'تدوين مفتوح في علامة تبويب أخرى. أغلقها ليعمل هنا.',
    en: 'Tadween is open in another tab. Close that tab to continue here.',
  },
  insecureContext: {
    ar: 'افتح المعاينة عبر localhost أو HTTPS، فالمتصفح لا يتيح الميكروفون والتخزين بغيرهما.',
    en: 'Open the preview on localhost or over HTTPS. The browser allows the microphone and storage only there.',
  },
  preparing: { ar: 'جارٍ تجهيز الهاتف…', en: 'Preparing the phone…' },
  preparationFailed: {
    ar: 'تعذّر تجهيز الهاتف. أعد تحميل الصفحة للمتابعة.',
    en: 'The phone could not be prepared. Reload the page to continue.',
  },

  samples: { ar: 'جرّبه الآن', en: 'Try it now' },
  samplesHint: {
    ar: 'اجتماعات افتراضية بالعربية والإنجليزية، بصوت اصطناعي. لا تحتاج إلى ميكروفون.',
    en: 'Invented meetings in Arabic and English, with a synthetic voice. No microphone needed.',
  },
  loadSamples: { ar: 'تحميل اجتماعات تجريبية', en: 'Load sample meetings' },

  models: { ar: 'الذكاء الاصطناعي', en: 'AI' },
  fakeAi: {
    ar: 'المعالجة وهمية في هذا التشغيل: تعطي نصًا ثابتًا مهما كان التسجيل.',
    en: 'The fake AI is in use: it returns a fixed transcript, whatever was said.',
  },
  modelDownloading: { ar: 'جارٍ تنزيل نموذج التفريغ', en: 'Downloading the speech model' },
  modelReady: { ar: 'نموذج التفريغ جاهز', en: 'The speech model is ready' },
  modelFailed: {
    ar: 'تعذّر تنزيل نموذج التفريغ. تُعاد المحاولة عند معالجة أي تسجيل.',
    en: 'The speech model did not download. Processing a recording tries again.',
  },
  extractive: {
    ar: 'تُقتبس المحاضر من التفريغ. لصياغتها وترجمتها اضبط LANGUAGE_MODEL_URL.',
    en: 'Minutes quote the transcript. Set LANGUAGE_MODEL_URL to have them written and translated.',
  },
  abstractive: {
    ar: 'يصوغ النموذج اللغوي المحاضر ويترجمها.',
    en: 'The language model writes and translates the minutes.',
  },
  serverStopped: { ar: 'خادم التطوير متوقف.', en: 'The development server has stopped.' },

  mailbox: { ar: 'صندوق البريد', en: 'Mailbox' },
  mailboxEmpty: {
    ar: 'سجّل الدخول بأي بريد إلكتروني ليصلك الرمز هنا.',
    en: 'Sign in with any email address and its code arrives here.',
  },
  mailboxExternal: {
    ar: 'تُرسل الرسائل عبر الخادم المحدد في SMTP_URL.',
    en: 'Mail goes through the server in SMTP_URL.',
  },

  phone: { ar: 'محاكاة الهاتف', en: 'Simulated phone' },
  airplaneMode: { ar: 'وضع الطيران', en: 'Airplane mode' },
  incomingCall: { ar: 'مكالمة واردة', en: 'Incoming call' },
  lockScreen: { ar: 'قفل الشاشة', en: 'Lock screen' },
  tapWidget: { ar: 'أداة التسجيل', en: 'Tap widget' },
  reinstall: { ar: 'إعادة تثبيت التطبيق', en: 'Reinstall the app' },
  reinstallWarning: {
    ar: 'ستُحذف من هذا المتصفح كل التسجيلات والمحاضر والإعدادات. هل تريد المتابعة؟',
    en: 'This removes all recordings, minutes and settings from this browser. Continue?',
  },
  storage: { ar: 'مساحة التخزين', en: 'Storage' },
  available: { ar: 'متوفرة', en: 'Available' },
  low: { ar: 'شبه ممتلئة', en: 'Almost full' },
  full: { ar: 'ممتلئة', en: 'Full' },
  purchaseOutcome: { ar: 'نتيجة الشراء', en: 'Purchase outcome' },
  purchased: { ar: 'ناجح', en: 'Purchased' },
  pending: { ar: 'معلّق', en: 'Pending' },
  cancelled: { ar: 'ملغى', en: 'Cancelled' },
  failed: { ar: 'متعثّر', en: 'Failed' },
  approvePurchase: { ar: 'اعتماد الشراء المعلّق', en: 'Approve the pending purchase' },

  permissions: { ar: 'الأذونات', en: 'Permissions' },
  microphone: { ar: 'الميكروفون', en: 'Microphone' },
  notifications: { ar: 'الإشعارات', en: 'Notifications' },
  calendar: { ar: 'التقويم', en: 'Calendar' },

  systemSettings: { ar: 'إعدادات الهاتف', en: 'Phone settings' },
  subscriptions: { ar: 'الاشتراكات', en: 'Subscriptions' },
  subscriptionsHint: {
    ar: 'تُدار الاشتراكات على الهاتف من متجر التطبيقات. متجر المعاينة لا يخصم أي مبلغ.',
    en: 'On a phone, the app store manages subscriptions. The preview’s store charges nothing.',
  },
  returnToApp: { ar: 'العودة إلى تدوين', en: 'Return to Tadween' },
  unlock: { ar: 'فتح القفل', en: 'Unlock' },
  callInProgress: { ar: 'مكالمة جارية', en: 'Call in progress' },
  endCall: { ar: 'إنهاء المكالمة', en: 'End call' },
  dismissNotification: { ar: 'مسح الإشعار', en: 'Clear notification' },
} satisfies Record<string, LocalizedText>

export type TextKey = keyof typeof TEXT

/** The preview's own text, in the app's interface language. */
export function useText(): (key: TextKey) => string {
  const language = useDocumentLanguage()
  return (key) => TEXT[key][language]
}
