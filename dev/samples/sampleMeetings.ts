import { readdir, readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { languageSchema } from '@tadween/domain/language.ts'
import { clockTimeSchema } from '@tadween/domain/primitives.ts'
import { segmentSchema } from '@tadween/domain/records/transcript.ts'
import { z } from 'zod'

const sampleSchema = z.object({
  description: z.string(),
  title: z.string(),
  language: languageSchema,
})

const transcribedSampleSchema = sampleSchema.extend({
  templateId: z.string(),
  daysAgo: z.int(),
  startTime: clockTimeSchema,
  /** eSpeak NG voice names, by speaker. */
  voices: z.record(z.string(), z.string()),
  segments: z.array(segmentSchema),
})

/** A sample is a JSON file and an audio file with the same base name. */
async function readSamples<Sample>(
  directoryName: string,
  audioExtension: string,
  schema: z.ZodType<Sample>
) {
  const directory = join(import.meta.dirname, directoryName)
  const fileNames = (await readdir(directory)).filter((name) => name.endsWith('.json'))
  return Promise.all(
    fileNames.map(async (fileName) => {
      const jsonPath = join(directory, fileName)
      const sample = schema.parse(JSON.parse(await readFile(jsonPath, 'utf8')))
      return { sample, jsonPath, audioPath: jsonPath.replace(/json$/, audioExtension) }
    })
  )
}

export function readTranscribedSamples() {
  return readSamples('meetings', 'ogg', transcribedSampleSchema)
}

export function readUnprocessedSamples() {
  return readSamples('audio', 'm4a', sampleSchema.extend({ durationSec: z.int() }))
}
