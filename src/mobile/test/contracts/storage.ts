import { expect } from 'vitest'
import { StorageFullError } from '#src/platform/services/storage.ts'

const createPath = () => `${crypto.randomUUID()}/nested/file.bin`

export function testFiles(test) {
  test('appends to a new file and reads ranges up to its end', async ({ files }) => {
    const path = createPath()
    await files.appendBytes(path, Uint8Array.of(0, 1, 254))
    await files.appendBytes(path, Uint8Array.of(9, 255, 4).subarray(1))
    expect(await files.getByteCount(path)).toBe(5)
    expect(await files.readBytes(path, 1, 3)).toEqual(Uint8Array.of(1, 254, 255))
    expect(await files.readBytes(path, 4, 100)).toEqual(Uint8Array.of(4))
    expect(await files.readBytes(path, 5, 100)).toHaveLength(0)
    expect(await files.readBytes(path, 1, 0)).toHaveLength(0)
  })

  test('replaces a longer file and hashes the result', async ({ files }) => {
    const path = createPath()
    await files.writeBytes(path, new Uint8Array(100))
    await files.writeBytes(path, new TextEncoder().encode('abc'))
    expect(await files.computeSha256(path)).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad'
    )
  })

  test('moves onto an existing file, which a repeated move keeps', async ({ files }) => {
    const [sourcePath, targetPath] = [createPath(), createPath()]
    await files.writeBytes(sourcePath, Uint8Array.of(1))
    await files.writeBytes(targetPath, Uint8Array.of(2, 2))
    await files.move(sourcePath, targetPath)
    await expect(files.move(sourcePath, targetPath)).rejects.toThrow()
    expect(await files.getByteCount(sourcePath)).toBeNull()
    expect(await files.readBytes(targetPath, 0, 9)).toEqual(Uint8Array.of(1))
  })

  test('removes a directory tree, twice', async ({ files }) => {
    const path = createPath()
    const [directory] = path.split('/')
    await files.writeBytes(path, Uint8Array.of(1))
    await files.remove(directory)
    await files.remove(directory)
    expect(await files.getByteCount(path)).toBeNull()
    await expect(files.readBytes(path, 0, 1)).rejects.toThrow()
  })

  test('throws StorageFullError and keeps the content', async ({ files }, harness) => {
    const path = createPath()
    await files.writeBytes(path, Uint8Array.of(1))
    expect(await files.getFreeByteCount()).toBeGreaterThan(0)
    harness.setStorageFull(true)
    await expect(files.appendBytes(path, Uint8Array.of(2))).rejects.toThrow(StorageFullError)
    expect(await files.getFreeByteCount()).toBe(0)
    expect(await files.readBytes(path, 0, 9)).toEqual(Uint8Array.of(1))
  })
}

export function testKeyValueStores(test) {
  for (const storeName of ['settingsStore', 'keychain']) {
    test(`${storeName} keeps keys apart and reads its last write`, async (services) => {
      const store = services[storeName]
      await store.setItem('first', 'قديم')
      await store.setItem('second', '{}')
      const [, value] = await Promise.all([store.setItem('first', 'جديد'), store.getItem('first')])
      expect(value).toBe('جديد')
      await store.removeItem('first')
      await store.removeItem('first')
      expect([await store.getItem('first'), await store.getItem('second')]).toEqual([null, '{}'])
    })
  }
}

export function testSqlite(test) {
  test('binds each value type and keeps columns of the same name', async ({ sqlite }) => {
    const values = ['محضر', 1.5, 1_800_000_000_000, null, Uint8Array.of(0, 255)]
    const rows = await sqlite.executeQuery('SELECT ? AS id, ? AS id, ?, ?, ?', values)
    expect(rows).toEqual([values])
  })

  test('rolls back a transaction after a rejected statement', async ({ sqlite }) => {
    const executeSql = (sql) => sqlite.executeQuery(sql, [])
    await executeSql('CREATE TEMP TABLE items (id INTEGER PRIMARY KEY)')
    await executeSql('BEGIN')
    expect(await executeSql('INSERT INTO items VALUES (7) RETURNING id')).toEqual([[7]])
    await expect(executeSql('INSERT INTO items VALUES (7)')).rejects.toThrow('UNIQUE')
    await executeSql('ROLLBACK')
    expect(await executeSql('SELECT id FROM items')).toEqual([])
  })
}
