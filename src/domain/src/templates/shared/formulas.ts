import type { LocalizedText } from '../../language.ts'

/**
 * The Arabic avoids verbs that agree with the gender of `bodyName`, and the English reads correctly
 * whether or not `bodyName` starts with "The". Without a body, the English starts with that article alone.
 */
export const FORMULAS = {
  councilOpening: {
    ar: 'بعون الله تعالى عُقدت جلسة[ {bodyName}][ رقم ({sessionNumber})] {dateAndVenue}[، برئاسة {chairName}].',
    en: '{bodyName} session[ no. {sessionNumber}] was held {dateAndVenue}[, chaired by {chairName}].',
  },
  committeeOpening: {
    ar: '[بناءً على {formingInstrument}، ]عُقد اجتماع[ {bodyName}][ رقم ({sessionNumber})] {dateAndVenue}[، برئاسة {chairName}].',
    en: '{bodyName} meeting[ no. {sessionNumber}] was held {dateAndVenue}[, chaired by {chairName}].[ The committee was formed under {formingInstrument}.]',
  },
  companyOpening: {
    ar: '[بناءً على الدعوة الموجَّهة بتاريخ {noticeDate}، ]عُقد اجتماع[ {bodyName}][ رقم ({sessionNumber})] {dateAndVenue}[، برئاسة {chairName}].',
    en: '{bodyName} meeting[ no. {sessionNumber}] was held {dateAndVenue}[, chaired by {chairName}].[ Notice was given on {noticeDate}.]',
  },
  councilClosing: {
    ar: 'ورُفعت الجلسة الساعة {endTime}، وعلى ذلك حُرِّر هذا المحضر. والله الموفق.',
    en: 'The meeting closed at {endTime}, and these minutes were drawn up.',
  },
  committeeClosing: {
    ar: 'واختُتم الاجتماع الساعة {endTime}، وحُرِّر هذا المحضر لرفعه إلى صاحب الصلاحية.',
    en: 'The meeting closed at {endTime}; these minutes are for submission to the approving authority.',
  },
} satisfies Record<string, LocalizedText>
