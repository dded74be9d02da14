import { mkdir, mkdtemp, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { bundleServer } from '../bundleServer.ts'

/** Inside the workspace, so that a bundle resolves the server's packages. */
const BUILD_DIRECTORY = join(import.meta.dirname, '../build')

export async function createTemporaryBundle(entryPoints: string[]) {
  await mkdir(BUILD_DIRECTORY, { recursive: true })
  const directory = await mkdtemp(join(BUILD_DIRECTORY, 'bundle-'))
  await bundleServer(entryPoints, directory)
  return { directory, remove: () => rm(directory, { recursive: true }) }
}
