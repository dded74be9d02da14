import assert from 'node:assert/strict'
import { existsSync } from 'node:fs'
import { basename } from 'node:path/posix'
import {
  assertIncludes,
  assertNone,
  findMatches,
  listFiles,
  readXml,
  resolvePackagePath,
} from './tools.mts'

const MAIN_DIRECTORY = 'android/app/src/main'
const PERMISSION_NAMES = [
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MICROPHONE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'READ_CALENDAR',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'WRITE_CALENDAR',
]
const ATTRIBUTES_BY_COMPONENT = {
  '.MainApplication': { supportsRtl: 'true', allowBackup: 'false', usesCleartextTraffic: 'false' },
  '.MainActivity': { exported: 'true', launchMode: 'singleTask' },
  '.RecordEntryActivity': { exported: 'false' },
  '.RecordWidgetProvider': { exported: 'false' },
  '.RecordTileService': { permission: 'android.permission.BIND_QUICK_SETTINGS_TILE' },
  'com.swmansion.audioapi.system.CentralizedForegroundService': {
    exported: 'false',
    foregroundServiceType: 'microphone',
    stopWithTask: 'false',
  },
}

function listElements(path: string, tagName = '*'): Element[] {
  return Array.from(readXml(path).getElementsByTagName(tagName))
}

function getSourcePath(className: string): string {
  const path = `${className.replaceAll('.', '/')}.kt`
  if (className.startsWith('.')) return `${MAIN_DIRECTORY}/java/app/tadween${path}`
  return resolvePackagePath('react-native-audio-api', `android/src/main/java/${path}`)
}

export function checkAndroidManifest(): void {
  const manifestPath = `${MAIN_DIRECTORY}/AndroidManifest.xml`
  const permissionNames = listElements(manifestPath, 'uses-permission')
    .filter((element) => element.getAttribute('tools:node') !== 'remove')
    .map((element) => element.getAttribute('android:name')?.replace('android.permission.', ''))
  assert.deepEqual(permissionNames.sort(), PERMISSION_NAMES)
  assert.deepEqual(findMatches(manifestPath, /android:scheme="(\w+)"/g), ['tadween'])

  const elements = listElements(manifestPath)
  for (const [className, attributes] of Object.entries(ATTRIBUTES_BY_COMPONENT)) {
    const component = elements.find((element) => element.getAttribute('android:name') === className)
    assert(existsSync(getSourcePath(className)), `${className} has no source file.`)
    for (const [name, value] of Object.entries(attributes)) {
      const message = `${className} must declare android:${name}="${value}".`
      assert.equal(component?.getAttribute(`android:${name}`), value, message)
    }
  }
}

/** The resources that a file defines, each as `type/name`. */
function listResources(path: string): string[] {
  const [, type, name] = /\/res\/([a-z]+)[^/]*\/(\w+)/.exec(path) ?? []
  const elements = listElements(path)
  if (type !== 'values') return [`${type}/${name}`]
  return elements.map((element) => `${element.tagName}/${element.getAttribute('name')}`)
}

export function checkAndroidResources(): void {
  const xmlFiles = `${MAIN_DIRECTORY}/**/*.xml`
  const iconNames = findMatches('src/platform/native/**/*.ts', /smallIcon\w*: '(\w+)'/g)
  const kotlinReferences = findMatches(`${MAIN_DIRECTORY}/**/*.kt`, /\bR\.(\w+\.\w+)/g)
  assertIncludes(
    'res/',
    [
      ...listFiles(`${MAIN_DIRECTORY}/res/**/*.xml`).flatMap(listResources),
      ...findMatches(xmlFiles, /@\+(id\/\w+)/g),
    ],
    [
      ...findMatches(xmlFiles, /@([a-z]+\/\w+)/g),
      ...kotlinReferences.map((reference) => reference.replace('.', '/')),
      ...iconNames.map((name) => `drawable/${name}`),
    ]
  )
  assert.deepEqual(
    listResources(`${MAIN_DIRECTORY}/res/values-ar/strings.xml`),
    listResources(`${MAIN_DIRECTORY}/res/values/strings.xml`)
  )

  const fontPaths = findMatches('android/app/build.gradle', /'(\w+\/\w+\.ttf)'/g).map((path) => {
    const family = path.includes('Amiri') ? 'amiri' : 'ibm-plex-sans-arabic'
    return resolvePackagePath(`@expo-google-fonts/${family}`, path)
  })
  assertNone(
    'Fonts that do not exist',
    fontPaths.filter((path) => !existsSync(path))
  )
  assert.deepEqual(
    fontPaths.map((path) => basename(path)).sort(),
    findMatches('ios/*.xcodeproj/project.pbxproj', /\/(\w+\.ttf)"; sourceTree/g)
  )
}
