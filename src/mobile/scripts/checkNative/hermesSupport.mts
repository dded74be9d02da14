import { Lang, parse } from '@ast-grep/napi'
import { assertNone } from './tools.mts'

interface BundledModule {
  path: string
  source: string
  packageName: string | undefined
}

/** Globals that hermesc does not declare, by what makes each one safe. */
const KNOWN_GLOBALS = {
  builtIntoHermes: ['atob', 'btoa', 'Promise', 'TextEncoder', 'WeakRef'],
  installedByReactNative: [
    ...['AbortController', 'AbortSignal', 'Blob', 'ErrorUtils', 'FileReader', 'FormData'],
    ...['Headers', 'Request', 'Response', 'WebSocket', 'XMLHttpRequest', 'nativeFabricUIManager'],
    ...['performance', 'queueMicrotask', 'setImmediate', 'setInterval', 'setTimeout'],
    ...['clearImmediate', 'clearInterval', 'clearTimeout', 'requestAnimationFrame'],
    ...['cancelAnimationFrame', 'requestIdleCallback', 'cancelIdleCallback'],
  ],
  installedByExpo: [
    ...['DOMException', 'fetch', 'ReadableStream', 'structuredClone', 'TextDecoder'],
    ...['TransformStream', 'URL', 'URLSearchParams'],
  ],
  installedByPolyfills: ['crypto'],
  // Read only in library code for browsers or developer tools.
  unreachable: ['HTMLElement', 'HTMLFormElement', 'Image', 'REACT_NAVIGATION_DEVTOOLS', 'UZIP'],
}

/** Members that Hermes lacks or only recently gained, and that nothing polyfills. */
const UNSUPPORTED_MEMBER = new RegExp(
  [
    /\bIntl\.(?!Collator|DateTimeFormat|NumberFormat|PluralRules|getCanonicalLocales)\w+/,
    /\b(Object|Map)\.groupBy|\bArray\.fromAsync|\bPromise\.(try|withResolvers)|\bRegExp\.escape/,
    /\bcrypto\.(randomUUID|subtle)|\bUint8Array\.from(Base64|Hex)|\b(Atomics|WebAssembly)\.\w+/,
    /\.(toSorted|toWellFormed|isWellFormed|symmetricDifference|isSubsetOf|isSupersetOf)\b/,
  ]
    .map(({ source }) => source)
    .join('|')
)

/** Uses that the library guards with feature detection, or that the app never reaches. */
const REVIEWED_USES: Record<string, string[]> = {
  '@internationalized/date': ['Intl.Locale'],
  'drizzle-orm': ['crypto.subtle'],
  i18next: ['Intl.ListFormat', 'Intl.Locale', 'Intl.RelativeTimeFormat'],
  'react-hook-form': ['crypto.randomUUID'],
  uuid: ['crypto.randomUUID'],
}
/** These formats in a translation would reach i18next's unguarded uses of `Intl`. */
const UNSUPPORTED_FORMAT = /\{\{\w+, *(list|relativetime)\b/

function findUnsupportedMembers({ path, source, packageName }: BundledModule): string[] {
  if (!UNSUPPORTED_MEMBER.test(source)) return []
  const tree = parse(path.endsWith('.ts') ? Lang.TypeScript : Lang.Tsx, source)
  return tree
    .root()
    .findAll({ rule: { kind: 'member_expression' } })
    .flatMap((node) => UNSUPPORTED_MEMBER.exec(node.text())?.[0] ?? [])
    .filter((member) => !REVIEWED_USES[packageName ?? '']?.includes(member))
    .map((member) => `${member} in ${path}`)
}

export function assertHermesSupport(modules: BundledModule[], compilerWarnings: string): void {
  const knownGlobals = Object.values(KNOWN_GLOBALS).flat()
  const unknownGlobals = [...compilerWarnings.matchAll(/the variable "(.+?)" was not declared/g)]
    .map(([, name = '']) => name)
    .filter((name) => !knownGlobals.includes(name))
  assertNone('Features that Hermes lacks', [
    ...unknownGlobals,
    ...modules.flatMap(findUnsupportedMembers),
    ...modules.flatMap(({ source, packageName }) =>
      packageName ? [] : (UNSUPPORTED_FORMAT.exec(source)?.[0] ?? [])
    ),
  ])
}
