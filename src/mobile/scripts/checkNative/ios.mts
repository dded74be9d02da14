import { PBXNativeTarget, XcodeProject } from '@bacons/xcode'
import assert from 'node:assert/strict'
import { existsSync } from 'node:fs'
import { basename, dirname, join } from 'node:path/posix'
import plist from 'plist'
import { z } from 'zod'
import { assertIncludes, assertNone, findMatches, listFiles, readText, readXml } from './tools.mts'

const USAGE_DESCRIPTION_KEYS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
]

const infoPlistSchema = z.looseObject({
  CFBundleLocalizations: z.tuple([z.literal('ar'), z.literal('en')]),
  CFBundleURLTypes: z.tuple([z.object({ CFBundleURLSchemes: z.tuple([z.literal('tadween')]) })]),
  NSAppTransportSecurity: z.object({ NSAllowsArbitraryLoads: z.literal(false) }),
  UIAppFonts: z.string().array(),
  UIApplicationSceneManifest: z.object({
    UISceneConfigurations: z.object({
      UIWindowSceneSessionRoleApplication: z.tuple([
        z.object({ UISceneDelegateClassName: z.literal('EXExpoAppSceneDelegate') }),
      ]),
    }),
  }),
  UIBackgroundModes: z.tuple([z.literal('audio')]),
  UILaunchStoryboardName: z.string(),
})

const readInfoPlist = () => infoPlistSchema.parse(plist.parse(readText('ios/Tadween/Info.plist')))

/** The paths of the files in the target's build phases, with each localisation listed. */
function listTargetPaths(project: XcodeProject, targetName: string): string[] {
  const target = project.rootObject.props.targets.find(({ props }) => props.name === targetName)
  assert(target && PBXNativeTarget.is(target), `The project has no target "${targetName}".`)
  return target.props.buildPhases
    .flatMap((phase) => phase.props.files ?? [])
    .flatMap<{ props: { path?: string } } | undefined>(({ props: { fileRef } }) =>
      fileRef && 'children' in fileRef.props ? fileRef.props.children : [fileRef]
    )
    .map((file) => join('ios', file?.props.path ?? ''))
}

export function checkXcodeProject(): void {
  const projectPath = 'ios/Tadween.xcodeproj/project.pbxproj'
  const project = XcodeProject.open(projectPath)
  const referencedPaths = findMatches(projectPath, /(?:INFOPLIST_FILE|ENTITLEMENTS) = (.+);/g).map(
    (path) => join('ios', path)
  )
  for (const targetName of ['Tadween', 'RecordWidget']) {
    const paths = listTargetPaths(project, targetName)
    const directories = `ios/{${targetName},Shared}`
    assertIncludes(`target ${targetName}`, paths, [
      ...listFiles(`${directories}/**/*.{swift,strings,storyboard,xcprivacy}`),
      ...listFiles(`${directories}/*.xcassets/Contents.json`).map(dirname),
    ])
    // CocoaPods adds its library and Expo's generated module list to the app target.
    referencedPaths.push(...paths.filter((path) => !/\.(appex|a)$|\/Pods\//.test(path)))
  }
  for (const path of listFiles('ios/**/*.{imageset,appiconset}/Contents.json')) {
    const fileNames = findMatches(path, /"filename" ?: "(.+)"/g)
    referencedPaths.push(...fileNames.map((fileName) => join(dirname(path), fileName)))
  }
  assertNone(
    'Referenced files that do not exist',
    referencedPaths.filter((path) => !existsSync(path))
  )

  const { UIAppFonts, UILaunchStoryboardName } = readInfoPlist()
  const fileNames = listTargetPaths(project, 'Tadween').map((path) => basename(path))
  // The Lucide pod copies its own font.
  assertIncludes(
    'the app bundle',
    [...fileNames, 'Lucide.ttf'],
    [
      'RecordWidget.appex',
      `${UILaunchStoryboardName}.storyboard`,
      ...UIAppFonts,
      ...findMatches('src/platform/native/*.tsx', /'(\w+\.ttf)'/g),
    ]
  )
}

export function checkIosConfiguration(): void {
  listFiles('ios/**/*.{plist,entitlements,xcprivacy,storyboard,xcscheme}').forEach(readXml)
  const infoPlist = readInfoPlist()
  assertIncludes('Info.plist', Object.keys(infoPlist), USAGE_DESCRIPTION_KEYS)
  assertIncludes(
    'UIAppFonts',
    infoPlist.UIAppFonts.map((fileName) => basename(fileName, '.ttf').replace(/_\d+/, '-')),
    findMatches('src/{theme,components}/*.{ts,tsx}', /'(IBMPlex[\w-]+|Lucide)'/g)
  )

  const widgetStrings = findMatches(
    'ios/{Shared,RecordWidget}/*.swift',
    /(?:(?:Label|Text|[dD]isplayName|description)\(|title: |name: |Resource = )"(.+?)"/g
  )
  for (const language of infoPlist.CFBundleLocalizations) {
    const keys = findMatches(`ios/*/${language}.lproj/*.strings`, /^"(.+)" = "[^"]+";$/gm)
    const expectedKeys = ['CFBundleDisplayName', ...USAGE_DESCRIPTION_KEYS, ...widgetStrings]
    assertIncludes(`${language}.lproj`, keys, expectedKeys)
  }

  assert.deepEqual(plist.parse(readText('ios/Shared/AppGroup.entitlements')), {
    'com.apple.security.application-groups': findMatches('ios/Shared/*.swift', /"(group\..+)"/g),
  })
  assert.match(readText('ios/Podfile'), /^setup_permissions\(\['Microphone', 'Notifications'\]\)/m)
}
