// Sample data: every person, organisation and figure is fictitious.
import type { TextPair } from '../../builders.ts'
import type { Sample } from '../types.ts'

const DEAN: TextPair = ['أ.د. سليمان بن راشد الهذلول', 'Prof. Sulaiman Al-Hathlool']
const SECRETARY: TextPair = ['د. بدر بن مساعد الجابري', 'Dr Badr Al-Jabri']
const CIVIL_HEAD: TextPair = ['د. وليد بن أحمد الصبحي', 'Dr Waleed Al-Subhi']
const ELECTRICAL_HEAD: TextPair = ['د. مها بنت عمر العمودي', 'Dr Maha Al-Amoudi']
const CIVIL: TextPair = ['الهندسة المدنية', 'Civil Engineering']
const ELECTRICAL: TextPair = ['الهندسة الكهربائية', 'Electrical Engineering']
const UNIVERSITY_COUNCIL: TextPair = ['مجلس الجامعة', 'University Council']

export const collegeCouncil: Sample = {
  letterhead: [
    ['جامعة روابي المعرفة', 'Rawabi Al-Maarifa University'],
    ['كلية الهندسة', 'College of Engineering'],
    ['أمانة مجلس الكلية', 'Council Secretariat'],
  ],
  arabicConventions: {
    hasBasmala: true,
    decisionYearCalendar: 'hijri',
    digitStyle: 'arabic_indic',
  },
  identity: {
    bodyName: ['مجلس كلية الهندسة', 'College of Engineering Council'],
    sessionNumber: '6',
    gregorianDate: '2026-11-10',
    startTime: '10:00',
    endTime: '12:10',
    venue: ['قاعة مجلس الكلية', 'the Council Chamber'],
    chairName: DEAN,
    secretaryName: SECRETARY,
    memberCount: '6',
  },
  attendees: [
    { name: DEAN, role: ['رئيس المجلس', 'Chair'], jobTitle: ['عميد الكلية', 'Dean'] },
    { name: CIVIL_HEAD, jobTitle: ['رئيس قسم الهندسة المدنية', 'Head of Civil Engineering'] },
    {
      name: ELECTRICAL_HEAD,
      jobTitle: ['رئيسة قسم الهندسة الكهربائية', 'Head of Electrical Engineering'],
      isFeminine: true,
    },
    {
      name: ['د. حاتم بن زيد الشريف', 'Dr Hatem Al-Sharif'],
      jobTitle: ['وكيل الكلية للدراسات العليا', 'Vice dean for graduate studies'],
    },
    {
      name: ['د. إياد مصطفى النابلسي', 'Dr Iyad Al-Nabulsi'],
      jobTitle: ['رئيس قسم الهندسة الصناعية', 'Head of Industrial Engineering'],
      status: 'excused',
    },
    {
      name: SECRETARY,
      role: ['أمين المجلس', 'Council secretary'],
      jobTitle: ['وكيل الكلية للشؤون التعليمية', 'Vice dean for academic affairs'],
    },
  ],
  topics: [
    {
      title: ['محاضر مجالس الأقسام', 'Department council minutes'],
      discussion: [
        'اطلع المجلس على محضرَي قسمَي الهندسة المدنية والهندسة الكهربائية، ولاحظ أن توصية استحداث مسار الطاقة المتجددة لم تُرفق بها دراسة احتياج.',
        'The council received the Civil and Electrical Engineering minutes and noted that the proposed renewable energy track came without a needs study.',
      ],
      decision: {
        text: [
          'إقرار المحضرين، عدا البند الرابع من محضر قسم الهندسة الكهربائية فيُعاد إلى القسم لاستكماله.',
          'To endorse both sets of minutes, except item 4 of the Electrical Engineering minutes, which is returned for completion.',
        ],
        outcome: 'approved',
        vote: { result: 'unanimous' },
      },
      actions: [
        {
          text: [
            'إعداد دراسة الاحتياج لمسار الطاقة المتجددة',
            'Prepare the needs study for the renewable energy track',
          ],
          owner: ELECTRICAL_HEAD,
          due: '2026-12-06',
        },
      ],
    },
    {
      title: ['طلب ترقية', 'Promotion application'],
      discussion: [
        'نظر المجلس في ملف الدكتور ياسر المالكي وتوصية قسمه، وتبيَّن له استيفاؤه شرطَي المدة والإنتاج العلمي.',
        "The council considered Dr Yasser Al-Malki's file and his department's recommendation, and found the service and publication requirements met.",
      ],
      decision: {
        text: [
          'التوصية بترقية الدكتور ياسر المالكي إلى رتبة أستاذ مشارك.',
          'To recommend the promotion of Dr Yasser Al-Malki to associate professor.',
        ],
        outcome: 'approved',
        vote: { result: 'unanimous' },
        legalBasis: [
          'المادة (8) من قواعد الترقية بالجامعة',
          "Article 8 of the university's promotion rules",
        ],
        referredTo: ['المجلس العلمي', 'Scientific Council'],
      },
    },
    {
      title: ['خريجو الفصل الصيفي', 'Summer semester graduates'],
      discussion: [
        'عرض أمين المجلس قوائم من أنهوا متطلبات التخرج، بعد مطابقتها مع سجلات عمادة القبول والتسجيل.',
        "The secretary presented the lists of students who have completed their requirements, checked against the registrar's records.",
      ],
      decision: {
        text: [
          'التوصية بمنح درجة البكالوريوس لمن وردت أسماؤهم في القوائم، وعددهم 43 خريجًا.',
          "To recommend the award of the bachelor's degree to the 43 graduates listed.",
        ],
        outcome: 'approved',
        vote: { result: 'unanimous' },
        referredTo: UNIVERSITY_COUNCIL,
      },
    },
    {
      title: ['خطة القبول للعام القادم', "Next year's admission plan"],
      discussion: [
        'ناقش المجلس الأعداد المقترحة في ضوء سعة المعامل وأعداد أعضاء هيئة التدريس.',
        'The council weighed the proposed intake against laboratory capacity and faculty numbers.',
      ],
      decision: {
        text: [
          'الموافقة على تخصيص 150 مقعدًا وفق التوزيع المبيَّن في هذا المحضر.',
          'To approve 150 seats, allocated as set out in these minutes.',
        ],
        outcome: 'approved',
        vote: { result: 'majority', forCount: 4, againstCount: 1 },
        referredTo: UNIVERSITY_COUNCIL,
      },
      actions: [
        {
          text: [
            'رفع خطة القبول وقوائم الخريجين',
            'Submit the admission plan and graduation lists',
          ],
          owner: SECRETARY,
          due: '2026-11-17',
        },
      ],
    },
  ],
  sections: {
    'academic-term': {
      values: {
        college: ['الهندسة', 'Engineering'],
        academicYear: ['1448هـ', '2026/27'],
        semester: ['الأول', 'First'],
      },
    },
    'previous-minutes': {
      items: [
        [
          'صادق المجلس على محضر جلسته الخامسة بعد تصحيح موعد يوم المهنة.',
          'The minutes of the fifth session were confirmed, with the date of the careers day corrected.',
        ],
      ],
    },
    'follow-up': {
      rows: [
        {
          decision: ['معايرة أجهزة معمل الخرسانة', 'Calibrate the concrete laboratory equipment'],
          owner: CIVIL_HEAD,
          status: 'done',
          update: ['صدرت شهادات المعايرة', 'Certificates issued'],
        },
      ],
    },
    'department-minutes': {
      rows: [
        { department: CIVIL, sessionNumber: '5', returnedItems: ['لا يوجد', 'None'], decision: 1 },
        {
          department: ELECTRICAL,
          sessionNumber: '4',
          returnedItems: ['الرابع: مسار الطاقة المتجددة', 'Item 4: renewable energy track'],
          decision: 1,
        },
      ],
    },
    promotions: {
      rows: [
        {
          candidate: ['د. ياسر المالكي', 'Dr Yasser Al-Malki'],
          department: CIVIL,
          proposedRank: ['أستاذ مشارك', 'Associate professor'],
          decision: 2,
        },
      ],
    },
    'degree-awards': {
      rows: [
        { programme: CIVIL, degree: ['البكالوريوس', 'BSc'], graduateCount: '24' },
        { programme: ELECTRICAL, degree: ['البكالوريوس', 'BSc'], graduateCount: '19' },
      ],
    },
    'admission-plan': {
      rows: [
        {
          programme: CIVIL,
          seatCount: '80',
          conditions: ['نسبة موزونة لا تقل عن 85%', 'Weighted score of at least 85%'],
        },
        {
          programme: ELECTRICAL,
          seatCount: '70',
          conditions: ['نسبة موزونة لا تقل عن 88%', 'Weighted score of at least 88%'],
        },
      ],
    },
    reservations: {
      rows: [
        {
          name: CIVIL_HEAD,
          item: ['الرابع', '4'],
          reason: [
            'معامل القسم لا تستوعب أكثر من 65 طالبًا في الدفعة.',
            "The department's laboratories cannot take more than 65 students per intake.",
          ],
        },
      ],
    },
    attachments: {
      rows: [
        { document: ['ملف الترقية', 'Promotion file'], item: ['الثاني', '2'] },
        { document: ['قوائم الخريجين', 'Graduation lists'], item: ['الثالث', '3'] },
      ],
    },
  },
}
