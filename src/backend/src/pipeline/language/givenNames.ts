import { createWordSet } from './cues.ts'

/** Common given names that are rarely ordinary words. They find names in text without capitals. */
const GIVEN_NAMES = createWordSet(`
  محمد أحمد محمود مصطفى إبراهيم إسماعيل يوسف يعقوب يونس إدريس إلياس عيسى موسى هارون داود سليمان سلمان زكريا أيوب
  خالد وليد طارق زياد إياد عثمان حمزة حسين جعفر عباس كاظم حيدر مرتضى كرار مهدي قاسم جاسم هاشم هشام هيثم أسامة
  فهد فيصل بندر تركي نايف نواف مشعل متعب سعود سعد مشاري طلال ثامر راشد حمد حمدان خلفان سلطان ناصر ماجد مازن
  بدر منصور جابر عدنان غسان مروان رضوان سفيان عمار ياسر ياسين أنس أيمن أشرف شريف تامر عمرو حسام عصام
  وائل رامي سامي سامر سمير منير نبيل فادي هاني باسل بسام بشار بلال جورج طوني إيلي شربل ميشال نزار نضال
  معاذ مهند مؤيد قيس لؤي قصي رفعت مدحت عاطف مجدي حمدي فتحي صبري لطفي فوزي شوقي رمزي حاتم حازم
  إيهاب عماد علاء فؤاد فاروق رشيد منصف معز مراد نعيم زهير صهيب يزن سيف راكان فراس معتز معتصم 
  فاطمة عائشة خديجة مريم زينب سارة نورة نورا هند ريم ريما رنا رانيا دينا دانة دانا لمى ليلى سلمى سلوى لبنى
  مها منال نوال دلال سعاد سناء وفاء صفاء شيماء لمياء هيفاء نجلاء غادة عبير سمر سحر رشا ياسمين نسرين
  نرمين شيرين نادية سميرة نجوى حنان إيمان إيناس هالة هبة نهى مروة ماجدة منيرة لطيفة موزة شيخة العنود
  الجوهرة مشاعل أروى خلود بشرى رغد روان رزان ديما تالا هديل أسيل زهراء رقية حليمة نعيمة كوثر سهام ابتسام
  معن أمجد أكرم أنور بشير جلال خليل زكي ساجد سرمد شادي صفوت ضياء طه عزام عمران غازي غانم فارس فواز
  لقمان محسن مصعب مطلق ممدوح منذر مهاب ناجي نديم وسيم وديع وضاح يسري بسيم بكري حامد زاهر سهيل
  نوف ميثا ميثاء هيلة بدرية جواهر غدير لولوة عهود أفنان أماني إسراء بسمة تهاني جمانة داليا رشيدة رولا زينة
  سلمى سمية سها سهى سوسن شذى صابرين عفاف فدوى فريدة كريمة لارا لمياء مايا ميرا ميساء ميسون نبيلة ندى نهاد هاجر هيام وداد يارا
  جود هلال هتان سهاد ريتا مينا ماري كارلا نادين ميرنا بيتر فراس قتيبة كنان مرزوق مسعود مهيار نوري همام يامن
  إنعام أميرة بثينة بتول جيهان حفصة خولة رباب رهف سندس شروق عفراء لجين مرام منار نغم نهلة
  آدم أدهم إسحاق أوس باقر تميم ثائر جبران حسني حمادة خلدون دريد درويش رشاد رشدي
  رؤوف زهران زايد سطام سعدون شعلان شفيق شهاب صبحي صفوان ضاري ظافر عاصم عايض عقيل عمير عياد غيث فالح
  فريال فضيل مجتبى مزمل معاوية مفلح ناهض نصري نعمان نوح نوفل وهيب جواد أنطوان جوزيف نقولا بطرس جرجس مرقس
  كيرلس مايكل ماجدولين بلقاسم بوعلام لخضر لحسن لسعد الأسعد المهدي المختار البشير الصديق التجاني
  مهدية آسيا أريج أشواق أميمة بسنت بشاير بلقيس تسنيم ثريا جنان جوري حورية دارين راما راوية رانية رغدة
  رفيف رندة رنيم رهام ريهام رويدا رضوى ريناد ساجدة سجى سلسبيل سماهر سميحة سهير سهيلة سوزان سيرين شادية
  شمسة صفية عايدة عبلة عواطف غزلان غيداء فاتن فادية فتحية فتيحة فوزية فيروز كاميليا ليان ليندا
  مادلين مارلين ماريا ماريان مديحة مروى مزنة ميادة ميرفت ناريمان ناهد نجود نزهة نسيمة نشوى نضيرة نهال
  نورهان نيفين هنادي هنادا هويدا وجدان وضحى وئام يسرا ليال لميس رلى عنود نانسي كريستين جويل جومانا هدير أبرار
  تمارا ريان شفيقة صونيا مليكة نائلة

  aaron adam ahmed aisha alan alex alice alison amanda amir amit amy ana andrea andrew andy angela anil anita ann
  anna anne anthony arjun ashley barbara ben beth brenda brian carl carla carlos carol caroline catherine charles
  charlie charlotte chen chloe chris christine claire colin craig dan dana daniel dave david debbie deborah deepa
  deepak denise dennis derek diana diane diego donna doug duncan ed edward elena elizabeth ellen emily emma eric
  ethan fatima fiona gareth gary gemma george gillian graham greg hannah harry hassan heather helen henry ian
  imran isabel jack jacob jake james jamie jane janet jason jeff jen jennifer jenny jeremy jess jessica jill jim
  joanna joe john jonathan jose joseph josh juan julia julie justin karen karim kate kathy katie kavita keith
  kelly ken kevin khalid kim kyle lakshmi laura lauren layla leila leo liam linda lisa liz louise lucy luis luke
  marcus margaret maria martin mary matt matthew maya meera megan melissa michael michelle miguel mike mohammed
  monica nadia nancy naomi natalie nathan neha neil nick nicola nicole nigel nina noah oliver olivia omar owen
  pam patricia patrick paul pete peter phil philip pooja priya rachel rahul raj rajesh ramesh ravi rebecca richard
  rick rob robert roger rohan rohit ruth ryan sally sam samantha samir sandra sanjay sara sarah scott sean sharon
  simon sofia sophie stephanie stephen steve steven stuart sunil suresh susan tariq ted teresa thomas tim tina
  todd tom tony tracy trevor tyler victor victoria vikram wei wendy william yusuf zoe
  abdul aditi aditya adrian ajay alastair alistair amelia amina angus anand annie antonio arthur asha audrey barry bernard
  bethany betty bianca bridget caleb cameron carmen carrie chandra cheryl clare claudia clive dale darius deirdre desmond
  dinesh dominic dylan eileen elaine eli elliot erica esther eva evan felix frances gail ganesh gaurav gerald gina glen gloria
  gwen harriet harvey hazel hector hilary howard ibrahim imogen irene isaac ivan jared jasmine javier jay jerome jerry jorge
  kamal karl kathleen kavya keisha kirsty krishna lee lena leon lewis lily lorraine lydia madhu maggie mahesh manoj marco marion
  maureen megha mohan moira murray nandini naveen nitin nora norman padma paula pauline rachael rakesh raymond rekha renee rhys
  ricardo rita rory rosemary ruby rupert sachin sameer sandeep seth shalini shannon shaun shazia shirley sian simone sonia sridhar
  srinivas stella sunita swati tamika tara tessa theo tiffany tobias travis troy uma valerie veronica vince vinay vinod walt yvonne zara
  abby ananya anjali arun ashok becky bev bob brad bruce callum cathy cindy connor darren divya eleanor erin farhan fred gavin
  geoff gordon harish holly hugh jackie jo joan joel jon jordan joyce judith karthik kiran larry leah lynn malcolm manish
  marie marta meg mia molly nikhil nisha pradeep prakash preeti rita ron rosa ross russell sheila shreya sneha stacy tanya
  terry tess toby val vanessa varun venkat vijay vivek walter wayne zach
  abigail adele adeola aidan aileen ailsa aimee alana albert alberto alejandro alexander alexandra alexis
  alfred ali alicia allison alyssa amara amelie anders andre andreas andres anika anja anneke annette anton
  aoife archana arnold aruna astrid ayesha babatunde bala barb beatrice belinda benjamin bernadette bethan
  beverly bilal blake bonnie brandon brendan brent brett brittany bronwyn brooke bryan caitlin calvin camila
  camille candice cara carly carolyn cecilia celia chad chidi chinedu chioma christina christopher ciara
  ciaran clara cody colleen colm connie conor corey cormac courtney curtis cynthia daisy damian damien
  danielle danny darnell darryl deb declan deepika denis derrick devon dianne dmitri dolores donald dorothy
  douglas dwayne eamon eddie edith eduardo elias elise ella ellie elsa emeka emmanuel eoin erik ewan fatma
  felicity femi fergus fernando francesca francis francisco fraser freya funke gabriel gabriela gayatri geeta
  geraldine gerry giulia glenn gopal graeme grainne gregory gwyneth hamish hana hanna hans harpreet heidi
  helena henrik hiroshi hugo iain ifeoma ines ingrid isabella isla isobel jacqueline janelle janice janine
  jasper jeanette jeffrey jenna jesse joanne joao jodie johan johnny josie joshua juanita jules julian juliet
  kaitlyn kara kasia katherine kathryn katrin katrina kayla keira kemi kenji kenneth kerry kieran kimberly
  kirsten kofi kristen kristin kurt kwame lachlan lars latoya laurie lawrence leanne leonard lesley leslie
  lindiwe lindsay lindsey lloyd logan lorna lucas lucia lukas lynda lynne madeleine madison mairead
  mandy manuel marc marcia margot mariam mariana marianne marilyn mario marisol marjorie marlene martha
  martina mateo matteo meena meghan mei melanie melinda meredith mick miriam mitch mohamed monique morag
  morgan muhammad natalia natasha ngozi niall niamh nicholas nikki noel nuala oksana olga ollie olu orla oscar
  pablo paddy pamela paolo pedro peggy penelope philippa phoebe phyllis pierre piotr pippa poppy pranav prasad
  praveen priyanka rafael rajiv ralph ramon randy rashid rashmi reena renata reuben rhiannon rhona rhonda
  roberto robyn rodney rohini roisin ronald ronan rosie roy ruairi sabine sabrina saeed salma sanjeev saoirse
  seamus sebastian selina sergio shane shauna shelley sherry shona shruti siddharth silvia sinead siobhan
  sipho sonya stacey stan stanley stefan steph stewart suzanne sven sylvia tamara tammy terrence thabo thandi
  theresa timothy tomas tomasz toni tracey tricia trish tunde tyrone ursula usha vera vicky vincent vivian
  wanda warren wesley yasmin yolanda yuki zainab zanele
`)

export function isGivenName(word: string): boolean {
  return (
    GIVEN_NAMES.has(word) ||
    GIVEN_NAMES.has(word.replace(/(?<=...ي)ه$/, 'ا')) ||
    /^عبدال./.test(word)
  )
}
