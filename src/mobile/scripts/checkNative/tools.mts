import { DOMParser } from '@xmldom/xmldom'
import { execFile } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { dirname, join } from 'node:path'
import { promisify } from 'node:util'
import { globSync } from 'tinyglobby'

export type Platform = 'ios' | 'android'

export const OUTPUT_DIRECTORY = 'build/check-native'

export function resolvePackagePath(packageName: string, path: string): string {
  return join(dirname(createRequire(import.meta.url).resolve(`${packageName}/package.json`)), path)
}

export function runCommand(command: string, args: string[], env: Record<string, string> = {}) {
  return promisify(execFile)(command, args, {
    maxBuffer: 256 * 1024 ** 2,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  })
}

export function listFiles(pattern: string): string[] {
  return globSync(pattern, { ignore: ['**/build/**', '**/Pods/**', '**/node_modules/**'] }).sort()
}

export function readText(path: string): string {
  return readFileSync(path, 'utf8')
}

/** The first capture group of each match of `pattern` in the files that match `filePattern`. */
export function findMatches(filePattern: string, pattern: RegExp): string[] {
  const matches = listFiles(filePattern).flatMap((path) => [...readText(path).matchAll(pattern)])
  if (matches.length === 0) throw new Error(`${pattern} matches nothing in ${filePattern}.`)
  return [...new Set(matches.map(([, group = '']) => group))].sort()
}

export function readXml(path: string): Document {
  const errorHandler = (_level: string, message: string) => {
    throw new Error(`${path} is not well-formed: ${message}`)
  }
  return new DOMParser({ errorHandler }).parseFromString(readText(path), 'text/xml')
}

export function assertNone(description: string, items: string[]): void {
  if (items.length > 0) throw new Error(`${description}:\n  ${[...new Set(items)].join('\n  ')}`)
}

export function assertIncludes(subject: string, actual: unknown[], expected: string[]): void {
  assertNone(
    `Missing from ${subject}`,
    expected.filter((item) => !actual.includes(item))
  )
}
