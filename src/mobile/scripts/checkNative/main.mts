import { mkdirSync, rmSync } from 'node:fs'
import { checkAndroidManifest, checkAndroidResources } from './android.mts'
import { checkAutolinking, checkCodegen } from './autolinking.mts'
import { checkReleaseBundle } from './bundle.mts'
import { checkIosConfiguration, checkXcodeProject } from './ios.mts'
import { checkLocalModules, checkPatches, checkSyntax } from './sources.mts'
import { OUTPUT_DIRECTORY } from './tools.mts'

const CHECKS: Record<string, () => unknown> = {
  syntax: checkSyntax,
  'local-modules': checkLocalModules,
  patches: checkPatches,
  'ios-project': checkXcodeProject,
  'ios-configuration': checkIosConfiguration,
  'android-manifest': checkAndroidManifest,
  'android-resources': checkAndroidResources,
  'ios-autolinking': () => checkAutolinking('ios'),
  'android-autolinking': () => checkAutolinking('android'),
  codegen: checkCodegen,
  'ios-bundle': () => checkReleaseBundle('ios'),
  'android-bundle': () => checkReleaseBundle('android'),
}

const checkNames = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS)

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true })
mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
for (const checkName of checkNames) {
  try {
    const runCheck = CHECKS[checkName]
    if (!runCheck) throw new Error(`Expected one of: ${Object.keys(CHECKS).join(', ')}.`)
    await runCheck()
    console.log(`ok     ${checkName}`)
  } catch (error) {
    console.error(`FAILED ${checkName}\n${error instanceof Error ? error.message : error}`)
    process.exitCode = 1
  }
}
