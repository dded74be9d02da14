import assert from 'node:assert/strict'
import { z } from 'zod'
import { assertHermesSupport } from './hermesSupport.mts'
import {
  assertIncludes,
  assertNone,
  OUTPUT_DIRECTORY,
  readText,
  resolvePackagePath,
  runCommand,
  type Platform,
} from './tools.mts'

const SERVER_URL = 'https://api.example.com'
const TOOLING_PATH = /(^|\/)(dev|test|e2e|bench|backend)\/|\.test\./
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'

const sourceMapSchema = z.object({
  sources: z.string().array(),
  sourcesContent: z.string().nullable().array(),
})

/** Bundles as Xcode and Gradle do for a release, then compiles the bundle to Hermes bytecode. */
export async function checkReleaseBundle(platform: Platform): Promise<void> {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`
  const buildBundle = (serverUrl: string) =>
    runCommand(
      process.execPath,
      [
        resolvePackagePath('expo', 'bin/cli'),
        'export:embed',
        ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
        ...['--entry-file', 'index.js', '--bundle-output', bundlePath],
        ...['--sourcemap-output', `${bundlePath}.map`],
      ],
      { EXPO_PUBLIC_SERVER_URL: serverUrl }
    )
  await assert.rejects(buildBundle('http://api.example.com'), /needs an https:\/\/ URL/)
  await buildBundle(SERVER_URL)
  assert(readText(bundlePath).includes(SERVER_URL), 'EXPO_PUBLIC_SERVER_URL is not in the bundle.')

  const sourceMap = sourceMapSchema.parse(JSON.parse(readText(`${bundlePath}.map`)))
  const modules = sourceMap.sources.map((path, index) => ({
    path,
    source: sourceMap.sourcesContent[index] ?? '',
    packageName: /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(path)?.[1],
  }))
  assertNone(
    'Modules that must not be in a release',
    modules
      .filter(({ path, packageName }) => !packageName && TOOLING_PATH.test(path))
      .map(({ path }) => path)
  )
  const reactPaths = sourceMap.sources.filter((path) =>
    path.endsWith('/node_modules/react/index.js')
  )
  assert.equal(reactPaths.length, 1, `Expected one copy of React, found: ${reactPaths.join(', ')}`)
  assertIncludes(
    'the bundle',
    modules.map(({ packageName }) => packageName),
    ['intl-pluralrules', 'react-native-get-random-values']
  )

  const hermesc = resolvePackagePath('hermes-compiler', `hermesc/${HERMESC_DIRECTORY}/hermesc`)
  const args = ['-O', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]
  assertHermesSupport(modules, (await runCommand(hermesc, args)).stderr)
}
