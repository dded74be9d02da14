import { z } from 'zod'

/**
 * An object schema that keeps unknown keys at run time, so that a field written by a newer release
 * survives a round trip. Its static type has no index signature.
 */
export function defineExtensibleObject<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.looseObject(shape) as unknown as z.ZodObject<Shape>
}

export const uuidSchema = z.guid()

/** An instant in ISO 8601. Stored values are in `Date.toISOString()` form, which sorts as text. */
export const instantSchema = z.iso.datetime({ offset: true })

/** A calendar date, `YYYY-MM-DD`, with no time zone. */
export const calendarDateSchema = z.iso.date()

/** A wall-clock time, `HH:mm`. */
export const clockTimeSchema = z.iso.time({ precision: -1 })

export const timeZoneSchema = z.string().min(1).max(64)

export const sourceRangeSchema = z.object({
  startMs: z.int().nonnegative(),
  endMs: z.int().nonnegative(),
})

export const prioritySchema = z.enum(['low', 'medium', 'high'])

export type SourceRange = z.infer<typeof sourceRangeSchema>
export type Priority = z.infer<typeof prioritySchema>
