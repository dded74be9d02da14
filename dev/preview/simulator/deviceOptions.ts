export const PERMISSION_NAMES = ['microphone', 'notifications', 'calendar'] as const

/** `low` refuses audio and other files. `full` also refuses database writes and joining segments. */
export const STORAGE_LEVELS = ['available', 'low', 'full'] as const

export type StorageLevel = (typeof STORAGE_LEVELS)[number]
