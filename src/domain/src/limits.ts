export const MIN_RECORDING_SEC = 2
export const MAX_RECORDING_SEC = 4 * 60 * 60
/** The recorder stops slightly after the limit. The overshoot is accepted and not charged. */
export const MAX_AUDIO_SEC = MAX_RECORDING_SEC * 1.01
export const MAX_AUDIO_BYTES = 2 * 1024 ** 3
export const MAX_JSON_BODY_BYTES = 8 * 1024 ** 2
export const MAX_FREE_JOBS_PER_DAY = 50
export const MAX_VOCABULARY_TERMS = 200
export const MAX_VOCABULARY_TERM_LENGTH = 100
export const MAX_LOGO_FILE_BYTES = 30 * 1024 ** 2
/** Over 300 dots per inch at the widest that a logo prints. */
export const MAX_LOGO_SIDE_PX = 600
export const MAX_LETTERHEAD_LINES = 5
export const MAX_SIGNATURE_ROWS = 40
/** Of a letterhead line, and of a signatory's name or role. */
export const MAX_BRANDING_TEXT_LENGTH = 120
