import { z } from 'zod'
import { defineExtensibleObject, instantSchema } from '../primitives.ts'

export const BRANDING_ID = 'branding'

/** Stored inside the record, already scaled down, so that backup and export need no other file. */
const logoSchema = defineExtensibleObject({
  mediaType: z.enum(['image/png', 'image/jpeg']),
  base64: z.base64(),
  width: z.int().positive(),
  height: z.int().positive(),
})

const signatureRowSchema = defineExtensibleObject({ name: z.string(), role: z.string() })

export const brandingSchema = defineExtensibleObject({
  id: z.literal(BRANDING_ID),
  logo: logoSchema.nullable(),
  /** The first line is the organisation's name. */
  letterheadLines: z.array(z.string()),
  signatureRows: z.array(signatureRowSchema),
  signatureEnabled: z.boolean(),
  /** The next three are the organisation's conventions for its documents. */
  digitStyle: z.enum(['latin', 'arabic_indic']),
  decisionYearCalendar: z.enum(['gregorian', 'hijri']),
  hasBasmala: z.boolean(),
  updatedAt: instantSchema,
})

export type Logo = z.infer<typeof logoSchema>
export type SignatureRow = z.infer<typeof signatureRowSchema>
export type Branding = z.infer<typeof brandingSchema>

export const DEFAULT_BRANDING: Branding = {
  id: BRANDING_ID,
  logo: null,
  letterheadLines: [],
  signatureRows: [],
  signatureEnabled: true,
  digitStyle: 'latin',
  decisionYearCalendar: 'gregorian',
  hasBasmala: false,
  updatedAt: new Date(0).toISOString(),
}
