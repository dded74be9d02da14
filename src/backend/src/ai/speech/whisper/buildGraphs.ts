import { createHash } from 'node:crypto'
import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync, statSync } from 'node:fs'
import { dirname, join } from 'node:path'
import type { Checkpoint } from './checkpoint.ts'
import { writeDecoderGraph } from './decoderGraph.ts'
import { writeEncoderGraph } from './encoderGraph.ts'

/** Increase this with any change to the graphs, so that cached ones are built again. */
const GRAPH_VERSION = 4

/** Returns the cached directory with encoder.onnx and decoder.onnx, building it if it is absent. */
export function buildGraphs(
  checkpoint: Checkpoint,
  outputTokenIds: number[],
  cacheDirectory: string
): string {
  const weightVersions = checkpoint.weightPaths.map((path) => {
    const { size, mtimeMs } = statSync(path)
    return [path, size, mtimeMs]
  })
  const cacheKey = createHash('sha256')
    .update(JSON.stringify([GRAPH_VERSION, weightVersions, outputTokenIds]))
    .digest('hex')
  const graphDirectory = join(cacheDirectory, '.graphs', cacheKey.slice(0, 16))
  if (existsSync(graphDirectory)) return graphDirectory

  mkdirSync(dirname(graphDirectory), { recursive: true })
  const temporaryDirectory = mkdtempSync(`${graphDirectory}.partial-`)
  try {
    writeEncoderGraph(join(temporaryDirectory, 'encoder.onnx'), checkpoint)
    writeDecoderGraph(join(temporaryDirectory, 'decoder.onnx'), checkpoint, outputTokenIds)
    // Another worker that shares the cache may have finished first.
    if (!existsSync(graphDirectory)) renameSync(temporaryDirectory, graphDirectory)
  } finally {
    rmSync(temporaryDirectory, { recursive: true, force: true })
  }
  return graphDirectory
}
