import kotlin from '@ast-grep/lang-kotlin'
import swift from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi'
import assert from 'node:assert/strict'
import { assertIncludes, assertNone, findMatches, listFiles, readText } from './tools.mts'

registerDynamicLanguage({ kotlin, swift })

/** The parser repairs a missing brace with a zero-width token instead of an ERROR node. */
function findSyntaxErrors(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) return [node]
  return node.children().flatMap(findSyntaxErrors)
}

export function checkSyntax(): void {
  const locations = listFiles('{ios,android,modules}/**/*.{swift,kt}').flatMap((path) => {
    const tree = parse(path.endsWith('.kt') ? 'kotlin' : 'swift', readText(path))
    return findSyntaxErrors(tree.root()).map((node) => `${path}:${node.range().start.line + 1}`)
  })
  assertNone('Syntax errors', locations)
}

/** Swift, Kotlin and TypeScript must declare the same module, function and event names. */
export function checkLocalModules(): void {
  const declarations = 'src/platform/native/localModules.ts'
  const expectedNames = [
    ...findMatches(declarations, /^ {2}(?!addListener|remove)(\w+)\(/gm),
    ...findMatches(declarations, /(?:eventName: |Module>\()'(\w+)'/g),
  ].sort()
  for (const sources of ['modules/**/*.swift', 'modules/**/*.kt']) {
    assert.deepEqual(findMatches(sources, /(?:\bName|Events|Function)\("(\w+)"\)/g), expectedNames)
  }
  assert.deepEqual(
    findMatches('modules/record-requests/ios/*.swift', /recordRequestKey = "(.+)"/g),
    findMatches('ios/Shared/*.swift', /requestKey = "(.+)"/g)
  )
}

/** npm applies the patches in `postinstall`, which `--ignore-scripts` skips. */
export function checkPatches(): void {
  for (const patchPath of listFiles('patches/*.patch')) {
    const patch = readText(patchPath)
    const targetPath = `../../${/^\+\+\+ b\/(.+)/m.exec(patch)?.[1]}`
    const addedLines = [...patch.matchAll(/^\+( .+)/gm)].map(([, line = '']) => line)
    assertIncludes(targetPath, readText(targetPath).split('\n'), addedLines)
  }
}
