import { exists, readdir } from '@dr.pogodin/react-native-fs'
import { concatAudioFiles } from 'react-native-audio-api'
import type { AudioFile } from '#src/platform/services/audio.ts'
import { measureDurationMs } from '../audioDuration.ts'
import { files, writeToPath } from '../files.ts'
import { toAbsolutePath, toFileUrl } from '../paths.ts'

/** `concatAudioFiles` holds every input open, and iOS allows a process 256 descriptors. */
const JOIN_BATCH_SIZE = 50
const MIN_JOINED_DURATION_RATIO = 0.98

export function getSegmentDirectory(recordingId: string): string {
  return `recordings/${recordingId}/segments`
}

/** The segment that was open when the app was killed has no index, so it is unreadable. */
async function probeSegments(directory: string) {
  const absolutePath = toAbsolutePath(directory)
  const fileNames = (await exists(absolutePath)) ? await readdir(absolutePath) : []
  const segments: AudioFile[] = []
  const unreadableNames: string[] = []
  for (const fileName of fileNames.sort()) {
    const path = `${directory}/${fileName}`
    const durationMs = await measureDurationMs(path)
    if (durationMs) segments.push({ path, durationMs })
    else unreadableNames.push(fileName)
  }
  // A part has one open segment at most, so more failures mean a decoder fault, not empty audio.
  const partCount = new Set(fileNames.map((fileName) => fileName.split('_')[0])).size
  if (segments.length === 0 && fileNames.length > partCount) {
    throw new Error(`None of the ${fileNames.length} segments in ${directory} is readable.`)
  }
  return { segments, unreadableNames }
}

/** Joins in batches, then joins the batch outputs. Resolves the path of the final output. */
async function concatInBatches(
  inputPaths: string[],
  temporaryDirectory: string,
  depth = 0
): Promise<string> {
  const outputPaths: string[] = []
  for (let index = 0; index < inputPaths.length; index += JOIN_BATCH_SIZE) {
    const inputUrls = inputPaths.slice(index, index + JOIN_BATCH_SIZE).map(toFileUrl)
    const outputPath = `${temporaryDirectory}/${depth}/${index}.m4a`
    await writeToPath(outputPath, () => concatAudioFiles(inputUrls, toFileUrl(outputPath)))
    if (inputPaths.length <= JOIN_BATCH_SIZE) return outputPath
    outputPaths.push(outputPath)
  }
  if (depth > 0) await files.remove(`${temporaryDirectory}/${depth - 1}`)
  return concatInBatches(outputPaths, temporaryDirectory, depth + 1)
}

export async function joinSegments(recordingId: string): Promise<AudioFile | null> {
  const path = `recordings/${recordingId}/audio.m4a`
  // The file appears only by rename, so one that exists is complete.
  const existingDurationMs = await measureDurationMs(path)
  if (existingDurationMs) return { path, durationMs: existingDurationMs }

  const segmentDirectory = getSegmentDirectory(recordingId)
  const temporaryDirectory = `${segmentDirectory}/joining`
  await files.remove(temporaryDirectory)
  const { segments, unreadableNames } = await probeSegments(segmentDirectory)
  if (segments.length === 0) return null

  try {
    const segmentPaths = segments.map((segment) => segment.path)
    const joinedPath = await concatInBatches(segmentPaths, temporaryDirectory)
    const durationMs = (await measureDurationMs(joinedPath)) ?? 0
    const expectedMs = segments.reduce((totalMs, segment) => totalMs + segment.durationMs, 0)
    if (durationMs < expectedMs * MIN_JOINED_DURATION_RATIO) {
      throw new Error(`Joined ${durationMs} of ${expectedMs} ms for recording ${recordingId}.`)
    }
    // Moved out of the reach of `removeSegments`, since the joined file lacks their audio.
    for (const name of unreadableNames) {
      await files.move(
        `${segmentDirectory}/${name}`,
        `recordings/${recordingId}/unreadable/${name}`
      )
    }
    await files.move(joinedPath, path)
    return { path, durationMs }
  } finally {
    await files.remove(temporaryDirectory)
  }
}
