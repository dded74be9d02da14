import { signIn } from '../accounts.ts'

/** `second` orders the versions of a record. */
export function createChange(kind, id, second, data = {}) {
  return { kind, id, updatedAt: new Date(Date.UTC(2027, 0, 1, 0, 0, second)).toISOString(), data }
}

/** A signed-in device with the backup calls. */
export async function createBackupClient(server, email?) {
  const client = server.createClient()
  const { account, refreshToken } = await signIn(client, email)
  const pushChanges = (changes, cursor?) =>
    client.requestJson('POST', '/backup/changes', { json: { changes, cursor } })
  const getPage = (cursor = 0) => client.requestJson('GET', `/backup/snapshot?cursor=${cursor}`)
  return Object.assign(client, { account, refreshToken, pushChanges, getPage })
}
