import { defineFields, defineParagraph, defineTable, defineTemplate } from '../builders.ts'
import { CHOICES } from '../shared/choices.ts'
import { COLUMNS } from '../shared/columns.ts'
import { CORE } from '../shared/coreSections.ts'
import { FORMULAS } from '../shared/formulas.ts'
import { ROLES } from '../shared/roles.ts'
import { SECTIONS } from '../shared/sections.ts'

export const bidEvaluationCommittee = defineTemplate({
  id: 'bid-evaluation-committee',
  category: 'government',
  name: ['لجنة فحص العروض', 'Bid evaluation committee'],
  description: ['فحص العروض والتوصية بالترسية.', 'Examine bids and recommend an award.'],
  layout: 'form',
  decisionNoun: 'recommendation',
  classification: 'restricted',
  opening: FORMULAS.committeeOpening,
  closing: FORMULAS.committeeClosing,
  firstAnnexSectionId: 'endorsement',
  instructions:
    "The technical evaluation precedes the financial one. Copy bidders' names, scores and prices exactly as spoken, and give the stated reason for each exclusion. Never rank bids yourself or assume that the lowest price wins.",
  sections: [
    defineFields('tender', {
      heading: ['بيانات المنافسة', 'Tender'],
      isRequired: true,
      valueOrigin: 'user',
      hint: [
        'من وثائق المنافسة ومحضر فتح العروض.',
        'From the tender documents and the bid opening record.',
      ],
      columns: {
        tenderName: ['اسم المنافسة', 'Tender name'],
        tenderNumber: ['رقم المنافسة', 'Tender number'],
        formingInstrument: ['قرار التشكيل', 'Forming instrument'],
        openingDate: { label: ['تاريخ فتح العروض', 'Opening date'], type: 'date' },
        estimate: { label: ['التكلفة التقديرية', 'Estimate'], type: 'money' },
      },
    }),
    CORE.attendance,
    SECTIONS.interests,
    defineTable('bid-compliance', {
      heading: ['الفحص النظامي', 'Compliance check'],
      hint: [
        'صف لكل عرض ورد، مع حالة وثائقه وضمانه الابتدائي.',
        'One row for every bid received, with the state of its documents and bid bond.',
      ],
      cues: [
        'الفحص النظامي|الضمان الابتدائي|ضمان ابتدائي|التأمين الابتدائي|كفالة دخول العطاء|الوثائق النظامية|شهادة الزكاة|أوراقها ناقصة|التأكد من الضمان',
        'compliance check|bid bond|bid security|tender guarantee|statutory documents|tax certificate',
      ],
      columns: {
        bidder: COLUMNS.bidder,
        documents: { label: ['الوثائق', 'Documents'], choices: CHOICES.complianceStatus },
        bidBond: { label: ['الضمان الابتدائي', 'Bid bond'], choices: CHOICES.complianceStatus },
      },
    }),
    defineTable('technical-evaluation', {
      heading: ['التقييم الفني', 'Technical evaluation'],
      isRequired: true,
      hint: [
        'درجة كل عرض ونتيجته، مع سبب كل استبعاد.',
        "Each bid's score and result, with the reason for every exclusion.",
      ],
      cues: [
        'التقييم الفني|العرض الفني|العروض الفنية|الدرجة الفنية|مقبول فنيا|مقبولة فنيا|مستبعد فنيا|مستبعدة فنيا|درجة الاجتياز|المظروف الفني',
        'technical evaluation|technical score|technical proposal|technically acceptable|technically compliant|technical threshold|pass mark',
      ],
      columns: {
        bidder: COLUMNS.bidder,
        score: { label: ['الدرجة', 'Score'], type: 'number' },
        result: {
          label: ['النتيجة', 'Result'],
          choices: {
            accepted: {
              label: ['مقبول', 'Accepted'],
              tone: 'positive',
              cues: ['مقبولة|مجتاز|اجتاز|مؤهل فنيا', 'passed|qualified|technically acceptable'],
            },
            excluded: {
              label: ['مستبعد', 'Excluded'],
              tone: 'negative',
              cues: [
                'مستبعدة|يستبعد|استبعاد|غير مقبول|لم يجتز',
                'disqualified|failed|not accepted|below the threshold',
              ],
            },
          },
        },
        reason: COLUMNS.reason,
      },
    }),
    defineTable('financial-evaluation', {
      heading: ['التقييم المالي', 'Financial evaluation'],
      isRequired: true,
      hint: [
        'العروض المقبولة فنيًا فقط، بقيمها وترتيبها كما ذُكرت.',
        'Technically accepted bids only, with prices and ranks as stated.',
      ],
      cues: [
        'التقييم المالي|العرض المالي|العروض المالية|قيمة العرض|قيمة العطاء|التصحيح الحسابي|خطأ حسابي|أقل الأسعار|المظروف المالي',
        'financial evaluation|financial proposal|financial offer|bid price|corrected price|arithmetic error|lowest bid',
      ],
      columns: {
        bidder: COLUMNS.bidder,
        bidPrice: { label: ['قيمة العرض', 'Bid price'], type: 'money' },
        correctedPrice: { label: ['القيمة بعد التصحيح', 'Corrected price'], type: 'money' },
        rank: { label: ['الترتيب', 'Rank'], type: 'number' },
      },
    }),
    defineParagraph('negotiation', {
      heading: ['التفاوض والاستيضاح', 'Negotiation'],
      hint: [
        'ما جرى بشأن عرض يتجاوز الاعتماد أو يقل كثيرًا عن التكلفة التقديرية.',
        'What was done about a bid above the budget or far below the estimate.',
      ],
      cues: [
        'التفاوض مع|تفاوضنا مع|نتفاوض مع|خطاب استيضاح|طلبنا استيضاح|تحليل الأسعار|تخفيض السعر|ينزلوا السعر',
        'negotiate with|negotiated with|request for clarification|asked to clarify|price breakdown|abnormally low|best and final offer',
      ],
    }),
    defineFields('award', {
      heading: ['التوصية بالترسية', 'Recommended award'],
      isRequired: true,
      hint: [
        'المتنافس الذي سمَّته اللجنة صراحة. لا يُفترض فوز الأقل سعرًا.',
        'The bidder that the committee expressly named. Never assume that the lowest price wins.',
      ],
      cues: [
        'الترسية على|ترسية المنافسة|ترسية المشروع|التوصية بالترسية|إرساء المناقصة|إحالة العطاء|نرسيها على',
        'recommend awarding|award the contract|contract be awarded|awarded to|recommended bidder|winning bidder',
      ],
      columns: {
        bidder: {
          ...COLUMNS.bidder,
          cues: [
            'الترسية على|ترسية المنافسة على|ترسية المشروع على|إرساء المناقصة على|إحالة العطاء على',
            'the contract to|awarded to|recommended bidder is',
          ],
        },
        amount: {
          ...COLUMNS.amount,
          cues: [
            'بمبلغ|بمبلغ إجمالي|بمبلغ وقدره|بقيمة|بقيمة إجمالية',
            'for the sum of|for a total of|at a price of|in the amount of',
          ],
        },
        amountInWords: { label: ['المبلغ كتابةً', 'Amount in words'], valueOrigin: 'computed' },
        vat: {
          label: ['الضريبة', 'VAT'],
          cues: ['ضريبة القيمة المضافة', 'value added tax'],
          choices: {
            included: {
              label: ['شامل', 'Included'],
              cues: [
                'شامل الضريبة|شاملة الضريبة|شاملا الضريبة|شاملا ضريبة|مع الضريبة',
                'including vat|inclusive of vat|including tax',
              ],
            },
            excluded: {
              label: ['غير شامل', 'Excluded'],
              cues: [
                'غير شامل الضريبة|غير شاملة الضريبة|بدون الضريبة|قبل الضريبة',
                'excluding vat|exclusive of vat|plus vat|before tax',
              ],
            },
          },
        },
        duration: {
          label: ['مدة التنفيذ', 'Duration'],
          cues: [
            'مدة تنفيذ|مدة العقد|مدة التوريد',
            'contract period is|for a period of|delivery period is',
          ],
        },
        reason: {
          label: ['مسوغات الترسية', 'Grounds'],
          cues: ['لكونه|لكونها|باعتباره', 'on the grounds that|because it is'],
        },
      },
    }),
    { ...CORE.agenda, isHidden: true },
    CORE.discussions,
    CORE.decisions,
    CORE.actions,
    SECTIONS.reservations,
    SECTIONS.endorsement,
  ],
  signatureRoles: [ROLES.chair, ROLES.member, ROLES.secretary],
})
