import { cp, rm } from 'node:fs/promises'
import { build } from 'esbuild'
import manifest from './package.json' with { type: 'json' }

await rm('dist', { recursive: true, force: true })
await build({
  entryPoints: { main: 'src/main.ts', speechProcess: 'src/ai/speech/speechProcess.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // The domain workspace is TypeScript source, so it is the one dependency that is bundled.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@tadween/domain'),
  logLevel: 'info',
})
await cp('src/db/migrations', 'dist/migrations', { recursive: true })
