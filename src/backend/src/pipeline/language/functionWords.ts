import { createWordSet } from './cues.ts'

/** Words that carry no subject matter: particles, pronouns, auxiliaries, fillers and courtesies. */
const FUNCTION_WORDS = createWordSet(`
  a about above actually after again against ah all almost already alright also always am an and
  another any anybody anyone anything anyway are aren't around as at back basically be because been
  before being both but by can can't cannot could couldn't did didn't do does doesn't doing don't
  done down during each eh either else er erm even ever every everybody everyone everything exactly
  fine folks for from get gets getting go goes going gonna good got great guess guys had hadn't has
  hasn't have haven't having he he'd he'll he's hello her here here's hers hey hi him his hmm
  honestly how huh i i'd i'll i'm i've if in indeed into is isn't it it'll it's its just kay kind
  know let let's like lot lovely may maybe me mean might mine mm more most much must my neither never
  no nobody none nope nor not nothing now of off oh ok okay on once one ones only onto or other our
  ours out over perfect perhaps please pretty probably quite rather really right said same say says
  see shall she she'd she'll she's should shouldn't since so some somebody someone something sorry
  sort still stuff such sure than thank thanks that that'll that's the their them then there there's
  these they they'd they'll they're they've thing things think this those though through till to too
  uh um under until up upon us very via wanna want was wasn't way we we'd we'll we're we've well were
  weren't what what's when where whether which while who who's whom whose why will with within
  without won't would wouldn't yeah yep yes yet you you'd you'll you're you've your yours

  و ف ب ل ال لل بال في من إلى على عن مع عند حتى منذ بين بعد قبل خلال حول ضد دون بدون لدى نحو تحت فوق
  أن إن أنه أنها أنهم أننا أني أنك أنكم إنو إنه بأن لأن لأنه لأنها كي لكي لكن ولكن بل أو أم ثم إذا إذن
  لو لولا لما كما مثل حيث إلا غير سوى قد لقد سوف لن لم لا ما ليس ليست مش مو مب موب ماشي مهو ماكو أكو
  هل كيف متى أين وين فين ليش ليه لماذا ماذا شو إيش وش شنو شنهو إيه كم قديش مين منو شكون واش علاش شلون إزاي
  أنا آني نحن إحنا حنا نحنا أنت أنتي أنتم أنتو أنتوا نتا نتي هو هي هم هما هن هوه هيه
  هذا هذه هذي هاد هاذ هادا هادي هاي هيدا هيدي ذلك تلك ذاك هؤلاء هذول ده دي دا دول كذا كده كدا هيك هيج جذي هكا هكذا كذلك
  الذي التي الذين اللي يلي كل كله كلها كلهم كلنا كلكم الكل جميع الجميع جميعا بعض أي أحد حد حدا واحد شي شيء إشي حاجة
  كان كانت كانوا كنا كنت يكون تكون بيكون صار صارت يصير عم قاعد راح رح غادي باش بدي بدنا لازم ممكن يمكن
  فيه فيها فيهم به بها بيه بيها له لها لهم لنا لي لك لكم لكي إلك إلنا ليك لينا عليه عليها عليهم علينا عليك عليكم عليكي عليج عليا فيكم فيكن
  منه منها منهم منا مني منك منكم عنه عنها معه معها معهم معنا معي معك معكم معانا معاك معاكم معايا ويانا وياك ويا إليه إليها
  عنده عندها عندهم عندنا عندي عندك عندكم عنا هنا هناك هون هني الآن الحين هلأ هلق هسة هسا دلوقتي دابا توا
  يعني طيب طب تمام زين إنزين أوكي خلاص خلص صافي واخا أجل عيل لعد يبقى بقى بس فقط أيضا كمان برضو برضه
  نعم أيوه أيوا آه إي بلى صح صحيح أكيد طبعا فعلا أصلا جدا مرة كثير وايد هواية بزاف برشا أوي شوي شوية تقريبا
  يا أيها والله الله شاء بإذن الحمد لله شكرا عفوا حسنا يلا يالله ترى بصراحة جماعة لسه أما عشان علشان مشان حق مال ديال بتاع تبع
  حاضر أبشر تفضل تفضلي اتفضل اتفضلي السلام ورحمة وبركاته بسم الرحمن الرحيم صباح مساء الخير أهلا مرحبا هلا ممتاز كويس منيح مزيان باهي
`)

export function isFunctionWord(word: string): boolean {
  return FUNCTION_WORDS.has(word) || (/^[وف]/.test(word) && FUNCTION_WORDS.has(word.slice(1)))
}
