import type * as Library from '@dr.pogodin/react-native-fs'
import { createHash } from 'node:crypto'
import { basename, dirname } from 'node:path/posix'
import { phone, type Double } from './phone.ts'

export function readPhoneFile(path: string): Buffer {
  const content = phone.files.get(path)
  if (!content) throw new Error(`ENOENT: no such file or directory, open '${path}'`)
  return content
}

function assertParentExists(path: string): void {
  if (!phone.directories.has(dirname(path))) throw new Error(`ENOENT: no parent for '${path}'`)
}

export function writePhoneFile(path: string, content: Buffer | string): void {
  assertParentExists(path)
  if (phone.isStorageFull) {
    throw new Error(phone.os === 'ios' ? 'تعذر حفظ الملف' : 'write failed: ENOSPC')
  }
  phone.files.set(path, Buffer.from(content))
}

export function createPhoneDirectory(path: string): void {
  for (let parent = path; parent !== '/'; parent = dirname(parent)) phone.directories.add(parent)
}

const hasPath = (path: string) => phone.files.has(path) || phone.directories.has(path)
const listPaths = () => [...phone.files.keys(), ...phone.directories]

export const fileSystem = {
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/caches',
  MainBundlePath: '/bundle',
  exists: async (path) => hasPath(path),
  stat: async (path) => ({ size: readPhoneFile(path).length }),
  getFSInfo: async () => ({ freeSpace: phone.isStorageFull ? 0 : 2 ** 35 }),
  mkdir: async (path) => createPhoneDirectory(path),
  // The order of a directory listing is unspecified.
  readdir: async (directory) =>
    listPaths()
      .filter((path) => dirname(path) === directory)
      .map((path) => basename(path))
      .reverse(),
  readFile: async (path) => readPhoneFile(path).toString('base64'),
  readFileAssets: async (path) => readPhoneFile(`/assets/${path}`).toString('base64'),
  async read(path, length = 0, position = 0) {
    const content = readPhoneFile(path)
    if (phone.os === 'android' && position >= content.length) throw new Error('length=-1')
    return content.subarray(position, length ? position + length : undefined).toString('base64')
  },
  writeFile: async (path, base64) => writePhoneFile(path, Buffer.from(base64, 'base64')),
  async appendFile(path, base64) {
    const content = phone.files.get(path) ?? Buffer.alloc(0)
    writePhoneFile(path, Buffer.concat([content, Buffer.from(base64, 'base64')]))
  },
  hash: async (path, algorithm) => createHash(algorithm).update(readPhoneFile(path)).digest('hex'),
  copyFile: async (source, target) => writePhoneFile(target, readPhoneFile(source)),
  async moveFile(source, target) {
    assertParentExists(target)
    if (phone.os === 'ios' && hasPath(target)) throw new Error(`'${target}' already exists`)
    phone.files.set(target, readPhoneFile(source))
    phone.files.delete(source)
  },
  async unlink(root) {
    if (!hasPath(root)) throw new Error(`ENOENT: '${root}' does not exist`)
    for (const path of listPaths().filter((path) => `${path}/`.startsWith(`${root}/`))) {
      phone.files.delete(path)
      phone.directories.delete(path)
    }
  },
} satisfies Double<typeof Library>
