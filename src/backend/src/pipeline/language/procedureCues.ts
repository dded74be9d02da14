import type { AttendanceStatus, VoteResult } from '@tadween/domain/minutes/schema.ts'
import { compileCues } from './cues.ts'

/** In order of precedence. */
export const ATTENDANCE_CUES: [AttendanceStatus, RegExp][] = [
  [
    'excused',
    compileCues(`
      [ب|ك][ا|ي|ت|م]عتذر*, اعتذار*, [ب]عذر[ه|ها] (مقبول|رسمي|مسبق), بعذر, مسافر[ة], [ي|ت]ستسمح, (sick|annual|maternity) leave, (واخد|ماخذ)[ة] (إجازة|off), (استأذن|مستأذن|مسترخص|استرخص|مترخص|متعذر|معذور)[ت|ة], (في إجازة|بإجازة|مجاز[ة]|في رخصة)
      (ما|مش|لم|لن) (قدر*|قادر[ة]|_تمكن|_ستطع|_ستطيع) [من] (_حضر|_جي|_يجي|الحضور)
      apolog*, regrets, excused, (took|taken|sought) (permission|leave), leave of absence, on pto, (can't|couldn't|cannot|unable to) (make it|attend|join|be here|be with us|come)
      (is|are|'s|@) (out|off|away) [today|sick], (is|are|'s|@) on (leave|vacation|holiday|pto)
    `),
  ],
  [
    'absent',
    compileCues(`
      [ال](غائب|غايب|متغيب)[ة|ين|ون], ما (داوم|إجه)[ت], no sign of, (غاب|تغيب)[ت|وا], يغيب, [و]بغياب, غياب @
      (ما|لم) (حضر|يحضر|تحضر|جاء|جا|جات|جت|إجا|إجى|إجت|جه)[ت|ش|تش|وا], (مجاش|ماجاش|مجتش|ماجاتش|محضرش)
      (مش|مو|مب|غير|ما) (موجود|حاضر)[ة|ين]
      absent, no show, (not|isn't|aren't) (here|present|with us), (hasn't|has not|haven't|didn't|did not|not) (shown|showed|show|turned|turn|joined|join|come)
    `),
  ],
  [
    'remote',
    compileCues(`
      عن بعد, هاتفيا, مرئيا, افتراضيا, متصل[ة] من, (أونلاين|أون لاين), [ال|بال|عال](زوم|زووم|تيمز|فيديو|فيزيو|ويبكس), [ال|بال]اتصال [ال]مرئي, (على|عبر|من) ال(خط|هاتف|تلفون|تليفون|شاشة|نت|شبكة|سبيكر), (بال|عال)(خط|جوال|هاتف|تلفون|تليفون)
      remote[ly], (joined|joining|joins) from home, connect(ed|ing) from, online, virtually, zoom, (on|via|over|through|على|عال|عبر|داخل|داخلة) teams, speakerphone, webex, (by|on|via|over) [the] (video|phone|call|line|screen|link|bridge), (dial*|calling|called) in
    `),
  ],
  [
    'guest',
    compileCues(`
      [ك]ضيف[ة|نا|تنا|ا], ضيوف[نا], نستضيف, [ال]مدعو[ة|ا|ين|ون], بدعوة, بصفة مراقب
      guest[s], invitee[s], by invitation, observer[s], observing, sitting in
    `),
  ],
  [
    'present',
    compileCues(`
      [ي|ت|بي|بت|كي]حضر[ت|وا|ها], [ال]حاضر[ة|ين|ون|ات], [ال|ب]حضور, [ال](موجود|متواجد)[ة|ين|ون], كاين[ة|ين]
      معنا, معانا, ويانا, معايا, معاي, معي, وياي, [ي|ت]شارك[نا], بمشاركة, [ي|ت|ا]نضم[ت], وعضوية, برئاسة, [ب|م|ك](أ|ن)رحب[و], جنبي, (إلى|على|عن) (جانبي|يميني|يساري), (ي|ت)رافقني, على المنصة
      present, in attendance, attend(ing|ees|ance), in the room, (is|are|@) here, here (are|is|today|we have), with (us|me), join(s|ed|ing), roll [call]
      (we|i) [also] have, (we've|i've) [also] got, a[r]ound the table, round the table, with members, in the chair, chairing, presiding
    `),
  ],
]

/** Words with which a speaker introduces themselves or addresses someone in the room. */
export const ADDRESS_CUES = compileCues(`
  يا, [ا]تفضل[ي], شكرا, مشكور[ة], هلا, أهلا, مرحبا, حياك, أنا, معكم, معاكم, وياكم, اسمي, آني, [ب|م|ك](أ|ن)رحب[و], أمثل, محدث[ت]كم
  hi, hello, hey, morning, afternoon, welcome, thanks, thank you, go ahead, over to, you, i'm, i am, my name, this is, myself
`)

/** In order of precedence. */
export const VOTE_RESULT_CUES: [VoteResult, RegExp][] = [
  [
    'casting_vote',
    compileCues('casting vote, [ب]ترجيح (صوت|جانب)*, [ال|ب]صوت* ... المرجح, [ي]رجح (صوت|الجانب)'),
  ],
  ['unanimous', compileCues('unanimous[ly], [بال|ب|ال]إجماع')],
  ['majority', compileCues('majority, [بال|ب|ال](أغلبية|أكثرية|غالبية)')],
]

export const NEGATION_CUES = compileCues(`
  لا, ما, لم, لن, ليس[ت], مش, مو, مب, موب, غير, [ب]دون, عدم, بلا, محد, ماحد, محدش, مفيش, مافي, ماكو
  no, not, never, nobody['s], nothing['s], neither, nor, without, *n't, cannot
`)
