// Sample data: every person, organisation and figure is fictitious.
import type { TextPair } from '../../builders.ts'
import type { Sample } from '../types.ts'

const COMPANY: TextPair = ['شركة سنابل الواحة للأغذية', 'Sanabel Al-Waha Foods Company']
const CHAIR: TextPair = ['د. سلمى بنت عادل الخريجي', 'Dr Salma Al-Khuraiji']
const DIRECTOR: TextPair = ['م. جمال بن سعيد باناجة', 'Eng. Jamal Banaja']
const INDEPENDENT_MEMBER: TextPair = ['وائل بن محمد العبدلي', 'Wael Al-Abdali']
const FINANCE_DIRECTOR: TextPair = ['كريم منصور', 'Karim Mansour']
const SECRETARY: TextPair = ['نجلاء بنت فهد التويم', 'Najla Al-Tuwaim']

export const auditCommittee: Sample = {
  letterhead: [COMPANY, ['لجنة المراجعة', 'Audit Committee']],
  identity: {
    bodyName: ['لجنة المراجعة', 'Audit Committee'],
    sessionNumber: '5',
    gregorianDate: '2026-10-28',
    startTime: '10:00',
    endTime: '12:15',
    venue: ['المقر الرئيس للشركة', 'the head office boardroom'],
    chairName: CHAIR,
    secretaryName: SECRETARY,
    memberCount: '3',
  },
  attendees: [
    { name: CHAIR, role: ['رئيسة اللجنة', 'Chair'], isFeminine: true },
    { name: DIRECTOR },
    { name: INDEPENDENT_MEMBER, status: 'remote' },
    { name: FINANCE_DIRECTOR, role: ['المدير المالي', 'Finance director'], status: 'guest' },
    {
      name: ['أيمن بن صالح الدباغ', 'Ayman Al-Dabbagh'],
      role: ['مراجع الحسابات', 'External auditor'],
      status: 'guest',
    },
    {
      name: SECRETARY,
      role: ['مديرة المراجعة الداخلية وأمينة السر', 'Head of internal audit and secretary'],
      isNonMember: true,
      isFeminine: true,
    },
  ],
  topics: [
    {
      title: ['القوائم المالية للربع الثالث', 'Third-quarter financial statements'],
      discussion: [
        'ناقشت اللجنة كفاية مخصص الخسائر الائتمانية. وأوضح المدير المالي أن الزيادة تخص موزعًا واحدًا تجاوز تأخره 180 يومًا، ولم يُبدِ مراجع الحسابات ملاحظة على التقدير.',
        'The committee examined the allowance for credit losses. The finance director explained that the increase concerns one distributor more than 180 days overdue. The auditor raised no concern about the estimate.',
      ],
      decision: {
        text: [
          'التوصية لمجلس الإدارة باعتماد القوائم المالية الأولية.',
          'To recommend that the board approve the interim financial statements.',
        ],
        outcome: 'approved',
        vote: { result: 'unanimous' },
      },
    },
    {
      title: ['تقرير المراجعة الداخلية', 'Internal audit report'],
      discussion: [
        'عرضت مديرة المراجعة الداخلية نتائج مراجعة المشتريات والمخزون، ورأت اللجنة أن تداخل الصلاحيات لا يحتمل الانتظار إلى حين ترقية النظام.',
        'The head of internal audit presented the review of procurement and inventory. The committee held that the conflicting access rights cannot wait for the system upgrade.',
      ],
      decision: {
        text: [
          'فصل صلاحيات الموردين عن صلاحيات الدفع، وفحص مدفوعات الأشهر الستة الماضية.',
          "To separate supplier and payment rights, and to review the last six months' payments.",
        ],
        outcome: 'approved',
        vote: { result: 'unanimous' },
      },
      actions: [
        {
          text: ['فصل الصلاحيات المتعارضة', 'Separate the conflicting access rights'],
          owner: FINANCE_DIRECTOR,
          due: '2026-11-12',
          priority: 'high',
        },
        {
          text: [
            'رفع نتيجة فحص المدفوعات إلى اللجنة',
            'Report the payment review to the committee',
          ],
          owner: SECRETARY,
          due: '2026-12-10',
        },
      ],
    },
  ],
  sections: {
    company: {
      values: { companyName: COMPANY, commercialRegister: '0000123456', noticeDate: '2026-10-18' },
    },
    interests: { isConfirmedEmpty: true },
    'previous-minutes': {
      items: [
        [
          'صادقت اللجنة على محضر اجتماعها الرابع.',
          'The minutes of the fourth meeting were confirmed.',
        ],
      ],
    },
    'follow-up': {
      rows: [
        {
          decision: ['اختبار خطة التعافي من الكوارث', 'Test the disaster recovery plan'],
          owner: ['إدارة تقنية المعلومات', 'IT Department'],
          status: 'done',
          update: ['استُعيدت الأنظمة في ثلاث ساعات', 'Systems restored in three hours'],
        },
      ],
    },
    'financial-statements': {
      values: {
        period: ['الفترة المنتهية في 30 سبتمبر 2026', 'Period ended 30 September 2026'],
        keyEstimates: [
          'زيادة مخصص الخسائر الائتمانية 600,000 ريال وفق المعيار IFRS 9',
          'Credit loss allowance up by SAR 600,000 under IFRS 9',
        ],
        decision: 1,
      },
    },
    'external-audit': {
      values: {
        name: ['مكتب ميزان الثقة', 'Mizan Al-Thiqa'],
        opinion: ['استنتاج فحص غير معدَّل', 'Unmodified review conclusion'],
        independence: ['أكده المراجع كتابةً', 'Confirmed in writing'],
        keyMatters: [
          'إثبات الإيرادات، وتقييم المخزون',
          'Revenue recognition and inventory valuation',
        ],
      },
    },
    'audit-findings': {
      rows: [
        {
          finding: [
            'يجمع ثلاثة مستخدمين بين إضافة الموردين واعتماد الدفع في نظام ERP',
            'Three ERP users can both add suppliers and approve payments',
          ],
          severity: 'high',
          managementResponse: ['ستُفصل الصلاحيات', 'The rights will be separated'],
          dueDate: '2026-11-12',
        },
        {
          finding: ['تأخر الجرد الدوري في مستودعين', 'Cycle counts are late at two warehouses'],
          severity: 'medium',
          managementResponse: ['سيُطبَّق جدول جرد شهري', 'A monthly count will be introduced'],
          dueDate: '2026-12-31',
        },
      ],
    },
    'compliance-matters': {
      items: [
        [
          'ورد بلاغان خلال الربع؛ حُفظ أحدهما لعدم ثبوته، والآخر قيد الفحص.',
          'Two reports were received in the quarter: one was closed as unsubstantiated and one is under review.',
        ],
        [
          'لم تُوقَّع على الشركة غرامات خلال الفترة.',
          'No fines were imposed on the company in the period.',
        ],
      ],
    },
    'related-parties': {
      rows: [
        {
          entity: ['شركة درب البرودة', 'Darb Al-Buroudah Company'],
          subject: ['نقل مبرَّد خلال تسعة أشهر', 'Refrigerated transport, nine months'],
          amount: '2700000 SAR',
        },
      ],
    },
    'closed-session': {
      items: [
        [
          'اجتمعت اللجنة بمراجع الحسابات دون حضور الإدارة، وأكد أنه حصل على جميع ما طلبه من معلومات.',
          'The committee met the auditor without management. He confirmed that he had received all the information he requested.',
        ],
      ],
    },
  },
  signatories: [
    { name: CHAIR, role: ['رئيسة اللجنة', 'Chair'] },
    { name: DIRECTOR, role: ['عضو', 'Member'] },
    { name: INDEPENDENT_MEMBER, role: ['عضو', 'Member'] },
    { name: SECRETARY, role: ['أمينة السر', 'Secretary'] },
  ],
}
