import { dirname, resolve } from 'node:path'
import { globSync } from 'tinyglobby'
import { z } from 'zod'
import {
  assertIncludes,
  findMatches,
  listFiles,
  OUTPUT_DIRECTORY,
  resolvePackagePath,
  runCommand,
  type Platform,
} from './tools.mts'

const reactNativeConfigSchema = z.object({ dependencies: z.record(z.string(), z.unknown()) })
const expoModulesSchema = z.object({ modules: z.object({ packageName: z.string() }).array() })

async function runAutolinking(command: string, platform: string): Promise<unknown> {
  const script = resolvePackagePath('expo', 'bin/autolinking')
  const args = [script, command, '--json', '--platform', platform]
  return JSON.parse((await runCommand(process.execPath, args)).stdout)
}

export async function checkAutolinking(platform: Platform): Promise<void> {
  const { dependencies } = reactNativeConfigSchema.parse(
    await runAutolinking('react-native-config', platform)
  )
  const { modules } = expoModulesSchema.parse(
    await runAutolinking('resolve', platform === 'ios' ? 'apple' : platform)
  )
  assertIncludes(
    'the autolinked modules',
    [...Object.keys(dependencies), ...modules.map(({ packageName }) => packageName)],
    [
      ...findMatches('package.json', /"(expo(?:-[\w-]+)?|[^"]*react-native-[^"]+|@notifee.+)":/g),
      ...listFiles('modules/*/*.config.json').map((path) => dirname(path).replace('modules/', '')),
    ]
  )
}

export async function checkCodegen(): Promise<void> {
  const outputDirectory = resolve(OUTPUT_DIRECTORY, 'codegen')
  const script = resolvePackagePath('react-native', 'scripts/generate-codegen-artifacts.js')
  await runCommand(process.execPath, [script, '-p', resolve(), '-t', 'all', '-o', outputDirectory])
  assertIncludes(
    'the codegen output',
    globSync('**', { cwd: outputDirectory }).map((path) => path.split('/').at(-1)),
    ['NativeAudioAPIModuleSpec.java', 'rnaudioapi.h', 'RCTAppDependencyProvider.mm']
  )
}
