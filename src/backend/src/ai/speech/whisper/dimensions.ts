/** Constants that every Whisper size shares. */
export const WINDOW_MS = 30_000
/** The duration of one encoder output frame. */
export const FRAME_MS = 20
export const MAX_FRAME_COUNT = WINDOW_MS / FRAME_MS
export const MAX_TOKEN_COUNT = 448
export const HEAD_SIZE = 64
export const SCORE_SCALE = HEAD_SIZE ** -0.5
/** The score that removes a position from attention. */
export const MASKED_SCORE = -1e9
