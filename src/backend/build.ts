import { rm } from 'node:fs/promises'
import { join } from 'node:path'
import { bundleServer, PRODUCTION_ENTRY_POINTS } from './bundleServer.ts'

const outputDirectory = join(import.meta.dirname, 'dist')
await rm(outputDirectory, { recursive: true, force: true })
await bundleServer(PRODUCTION_ENTRY_POINTS, outputDirectory)
