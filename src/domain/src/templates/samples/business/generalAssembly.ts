// Sample data: every person, organisation and figure is fictitious.
import type { TextPair } from '../../builders.ts'
import type { Sample } from '../types.ts'

const COMPANY: TextPair = ['شركة مرافئ السدر للخدمات اللوجستية', 'Marafi Al-Sidr Logistics Company']
const CHAIR: TextPair = ['سعود بن عبد الرحمن الماضي', 'Saud Al-Madi']
const VICE_CHAIR: TextPair = ['نوال بنت أحمد الزامل', 'Nawal Al-Zamel']
const DIRECTOR: TextPair = ['م. عصام بن حسن قطان', 'Eng. Essam Qattan']
const SECRETARY: TextPair = ['بندر بن علي الشايع', 'Bandar Al-Shaya']
const VOTE_COLLECTOR: TextPair = ['رهف بنت ماجد العيسى', 'Rahaf Al-Eissa']

export const generalAssembly: Sample = {
  letterhead: [
    COMPANY,
    ['شركة مساهمة', 'A joint-stock company'],
    ['علاقات المساهمين: ir@example.com', 'Investor relations: ir@example.com'],
  ],
  arabicConventions: { hasBasmala: true },
  identity: {
    bodyName: ['الجمعية العامة العادية', 'Ordinary General Assembly'],
    sessionNumber: '12',
    gregorianDate: '2026-04-21',
    startTime: '18:30',
    endTime: '20:10',
    venue: ['المقر الرئيس للشركة', 'the head office auditorium'],
    chairName: CHAIR,
    secretaryName: SECRETARY,
  },
  attendees: [
    { name: CHAIR, role: ['رئيس مجلس الإدارة', 'Chair of the board'] },
    { name: VICE_CHAIR, role: ['نائبة الرئيس', 'Vice chair'], isFeminine: true },
    { name: DIRECTOR, role: ['عضو مجلس الإدارة', 'Director'], status: 'remote' },
    {
      name: ['أيمن بن صالح الدباغ', 'Ayman Al-Dabbagh'],
      role: ['مراجع الحسابات', 'External auditor'],
      status: 'guest',
    },
    { name: SECRETARY, role: ['أمين السر', 'Secretary'] },
    { name: VOTE_COLLECTOR, role: ['جامعة الأصوات', 'Vote collector'], isFeminine: true },
  ],
  topics: [
    {
      title: ['القوائم المالية وتقرير مراجع الحسابات', "Financial statements and auditor's report"],
      discussion: [
        'عرض رئيس الجمعية نتائج عام 2025، وفيها صافي ربح قدره 31 مليون ريال، ثم تلا مراجع الحسابات تقريره.',
        'The chair presented the results for 2025, with a net profit of SAR 31 million, and the auditor read his report.',
      ],
      decision: {
        text: [
          'الموافقة على القوائم المالية وتقرير مراجع الحسابات عن السنة المنتهية في 31 ديسمبر 2025.',
          "To approve the financial statements and the auditor's report for the year ended 31 December 2025.",
        ],
        outcome: 'approved',
        vote: { result: 'majority', forCount: 7198000, againstCount: 12000, abstainCount: 30000 },
      },
    },
    {
      title: ['توزيع الأرباح', 'Dividend'],
      discussion: [
        'نظرت الجمعية في توصية مجلس الإدارة بتوزيع 15 مليون ريال، واستبقاء الباقي لتمويل التوسع.',
        "The assembly considered the board's recommendation to distribute SAR 15 million and retain the rest for expansion.",
      ],
      decision: {
        text: [
          'الموافقة على توزيع أرباح نقدية بواقع 1.5 ريال للسهم، تُصرف في 5 مايو 2026.',
          'To approve a cash dividend of SAR 1.50 per share, payable on 5 May 2026.',
        ],
        outcome: 'approved',
        vote: { result: 'majority', forCount: 6905000, againstCount: 310000, abstainCount: 25000 },
      },
      actions: [
        {
          text: [
            'متابعة تحويل الأرباح إلى حسابات المساهمين',
            "Follow up the transfer of the dividend to shareholders' accounts",
          ],
          owner: SECRETARY,
          due: '2026-05-05',
        },
      ],
    },
    {
      title: ['تعيين مراجع الحسابات', 'Appointment of the auditor'],
      discussion: [
        'عُرضت توصية لجنة المراجعة بعد مفاضلتها بين ثلاثة عروض.',
        "The Audit Committee's recommendation, made after comparing three proposals, was presented.",
      ],
      decision: {
        text: [
          'تعيين مكتب ميزان الثقة لمراجعة حسابات عام 2026، بأتعاب قدرها 280,000 ريال.',
          'To appoint Mizan Al-Thiqa as auditor for 2026, for a fee of SAR 280,000.',
        ],
        outcome: 'approved',
        vote: { result: 'majority', forCount: 7150000, againstCount: 48000, abstainCount: 42000 },
      },
    },
    {
      title: ['انتخاب مجلس الإدارة', 'Election of the board'],
      discussion: [
        'تنافس أربعة مرشحين على ثلاثة مقاعد، وجرى الانتخاب بالتصويت التراكمي.',
        'Four candidates stood for three seats, and the election was by cumulative voting.',
      ],
      decision: {
        text: [
          'انتخاب المرشحين الثلاثة الأعلى أصواتًا لدورة مدتها أربع سنوات تبدأ في 1 يوليو 2026.',
          'To elect the three candidates with the most votes for a four-year term from 1 July 2026.',
        ],
        outcome: 'approved',
      },
    },
  ],
  sections: {
    company: {
      values: { companyName: COMPANY, commercialRegister: '0000654321', noticeDate: '2026-03-29' },
    },
    'share-quorum': {
      values: {
        assemblyType: 'ordinary',
        callNumber: '1',
        holdersInPerson: '46',
        holdersByProxy: '12',
        votingShares: '10000000',
        representedShares: '7240000',
        voteCount: '7240000',
      },
    },
    'auditor-report': {
      items: [
        [
          'أبدى مراجع الحسابات رأيًا غير معدَّل، مفاده أن القوائم المالية تعرض بعدل، من جميع الجوانب الجوهرية، المركز المالي للشركة وأداءها وفق المعايير الدولية للتقرير المالي (IFRS).',
          "The auditor gave an unmodified opinion that the statements present fairly, in all material respects, the company's financial position and performance under IFRS.",
        ],
      ],
    },
    'shareholder-questions': {
      rows: [
        {
          item: ['الأول', '1'],
          question: ['ما سبب ارتفاع الذمم المدينة؟', 'Why did receivables rise?'],
          response: [
            'تأخر عميلين في السداد، وقد حُصِّل 70% من المبلغ بعد نهاية السنة.',
            'Two customers paid late; 70% has been collected since the year end.',
          ],
        },
        {
          item: ['الثاني', '2'],
          question: [
            'هل ستوزع الشركة أرباحًا نصف سنوية؟',
            'Will the company pay half-yearly dividends?',
          ],
          response: [
            'يدرس المجلس ذلك بعد اكتمال المستودع الجديد.',
            'The board will consider it once the new warehouse is complete.',
          ],
        },
      ],
    },
    'board-election': {
      rows: [
        { candidate: CHAIR, voteCount: '2480000', elected: 'true' },
        { candidate: VICE_CHAIR, voteCount: '2150000', elected: 'true' },
        {
          candidate: ['د. ريما بنت خالد السديس', 'Dr Rima Al-Sudais'],
          voteCount: '1730000',
          elected: 'true',
        },
        { candidate: DIRECTOR, voteCount: '880000', elected: 'false' },
      ],
    },
    attachments: {
      rows: [
        {
          document: ['القوائم المالية المراجَعة', 'Audited financial statements'],
          item: ['الأول', '1'],
        },
        { document: ['كشف فرز الأصوات', 'Vote count sheet'], item: ['الرابع', '4'] },
      ],
    },
  },
  signatories: [
    { name: CHAIR, role: ['رئيس الجمعية', 'Chair'] },
    { name: SECRETARY, role: ['أمين السر', 'Secretary'] },
    { name: VOTE_COLLECTOR, role: ['جامعة الأصوات', 'Vote collector'] },
  ],
}
