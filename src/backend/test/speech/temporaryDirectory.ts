import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll } from 'vitest'

/** Creates a directory that is removed after the calling test file. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'tadween-speech-'))
  afterAll(() => rmSync(directory, { recursive: true, force: true }))
  return directory
}
