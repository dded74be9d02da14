import { compileCues, hasCue } from './cues.ts'
import { isFunctionWord } from './functionWords.ts'
import { foldSpelling, parsePhrase } from './phrase.ts'
import { collapseNumbers } from './spokenNumbers.ts'

const MORNING = 'am|a m|in the morning|صباحا|الصبح|الصباح|الفجر|فجرا|الضحى'
const AFTERNOON =
  'pm|p m|noon|in the afternoon|in the evening|at night|ظهرا|الظهر|عصرا|العصر|مساء|المساء|المغرب|بالليل|ليلا|العشية|الزوال|زوالا'
const MORNING_CUES = compileCues(`(${MORNING}|morning|صباح)`)
const AFTERNOON_CUES = compileCues(`(${AFTERNOON}|afternoon|evening|tonight|الليلة|العشاء)`)
const NOON_CUES = compileCues('(at|by|before|until|till) (noon|midday), ^(noon|midday)$')

const FRACTION_MINUTES: Record<string, number> = {
  half: 30,
  quarter: 15,
  نص: 30,
  نصف: 30,
  ربع: 15,
  ربعا: 15,
  تلت: 20,
}

const TIME_PATTERN = new RegExp(
  [
    '(?<![^ ])(?<marker>(?:at|[وبع]?الساعه|للساعه|ساعه) )?',
    '(?:(?<lead>half|quarter|5|10|20|25) (?<direction>past|to|after) |(?<half>half) )?',
    '(?<hour>\\d{1,2})(?:[:.](?<digits>\\d\\d)| (?<words>[1-5][05]))?',
    '(?: (?<sign>و ?|الا )(?:ال)?(?<fraction>نصف?|ربعا?|تلت))?',
    `(?<suffix> (?:o'clock|(?:بعد |من |في |ديال |متاع |تاع |د )?(?:${foldSpelling(`${MORNING}|${AFTERNOON}`)})))?(?= (?<next>\\S+)|$)`,
  ].join(''),
  'g'
)

function convertTo24Hours(hour: number, context: string): number | undefined {
  if (hour === 0 || hour > 12) return hour
  if (hasCue({ folded: context }, AFTERNOON_CUES)) return (hour % 12) + 12
  if (hasCue({ folded: context }, MORNING_CUES)) return hour
  // Without a period of the day, office hours decide. Seven o'clock could be either.
  if (hour === 7) return undefined
  return hour < 7 ? hour + 12 : hour
}

/** Dialects leave out the word for "hour": «بالعشرة ونص», «عالوحدة», «مع الثلاثة». */
function spellOutHour(folded: string): string {
  return folded
    .replace(
      /(?<![^ ])(?:[بع]|علي |مع )ال(?=(?:وحده|تنتين|جوج|تلاته|اربعه|ربعه|خمسه|سته|سبعه|تمانيه|تسعه|تسعود|عشره|حداش|حدعش)(?: (?!من |وعشرين|ال[^صعضم])|$))/g,
      'الساعه '
    )
    .replace(
      /في (?=ال(تامنه|تاسعه|عاشره|(حاديه|تانيه) عشره|واحده|تانيه|تالته|رابعه|خامسه)( والنصف| والربع)?$)/g,
      'الساعه '
    )
    .replace(/ساعه (ال)?وحده/g, 'ساعه 1')
    .replace(/(?<=(?:at|ساعه) \d\d?)\.(?=\d\d(?: [ap] ?m|$))/g, ':')
}

/** Returns the unambiguous times of day in `text`, as `HH:mm`, in spoken order. */
export function findSpokenTimes(text: string): string[] {
  const phrase = collapseNumbers(parsePhrase(spellOutHour(parsePhrase(text).folded)))
  const times = [...phrase.folded.matchAll(TIME_PATTERN)].flatMap(({ groups = {} }) => {
    const { marker, lead, direction, half, hour, digits, words, sign, fraction, suffix } = groups
    const endsWithMinutes =
      /^(15|30|45)$/.test(words ?? '') && phrase.folded.endsWith(`${hour} ${words}`)
    // "At two sites" is a count.
    if (
      marker === 'at ' &&
      !suffix &&
      !digits &&
      !/^(|sharp|tomorrow|tonight|.*day)$/.test(groups.next ?? '') &&
      !isFunctionWord(groups.next ?? '')
    )
      return []
    const hasColon = phrase.folded.includes(`${hour}:${digits}`)
    if (
      !marker &&
      !suffix &&
      !hasColon &&
      direction !== 'past' &&
      lead !== 'quarter' &&
      !(fraction && !groups.next) &&
      !half &&
      !endsWithMinutes
    )
      return []
    const isPadded = hasColon && hour?.startsWith('0')
    const hour24 = isPadded
      ? Number(hour)
      : convertTo24Hours(Number(hour), suffix && suffix !== " o'clock" ? suffix : phrase.folded)
    const offsetWord = lead ?? half ?? fraction ?? digits ?? words ?? '0'
    const offset = FRACTION_MINUTES[offsetWord] ?? Number(offsetWord)
    if (hour24 === undefined || hour24 > 23 || offset > 59) return []
    const minuteCount = hour24 * 60 + (direction === 'to' || sign === 'الا ' ? -offset : offset)
    return new Date(minuteCount * 60_000).toISOString().slice(11, 16)
  })
  return times.length === 0 && hasCue(phrase, NOON_CUES) ? ['12:00'] : times
}
