import { cp } from 'node:fs/promises'
import { join } from 'node:path'
import { build } from 'esbuild'
import manifest from './package.json' with { type: 'json' }

export const PRODUCTION_ENTRY_POINTS = ['src/main.ts', 'src/ai/speech/speechProcess.ts']

/** Writes one `.js` file per entry point, and the migrations, directly into `outputDirectory`. */
export async function bundleServer(entryPoints: string[], outputDirectory: string): Promise<void> {
  await build({
    absWorkingDir: import.meta.dirname,
    entryPoints,
    entryNames: '[name]',
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    // The domain workspace is TypeScript source, so it is the one dependency that is bundled.
    external: Object.keys(manifest.dependencies).filter((name) => name !== '@tadween/domain'),
  })
  const migrationsDirectory = join(import.meta.dirname, 'src/db/migrations')
  await cp(migrationsDirectory, join(outputDirectory, 'migrations'), { recursive: true })
}
