import { randomBytes } from 'node:crypto'
import { userInfo } from 'node:os'
import pg from 'pg'
import { getErrorCode } from '#src/db/errors.ts'

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/tadween'

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp']
const MISSING_DATABASE = '3D000'
const INSUFFICIENT_PRIVILEGE = '42501'
/** `duplicate_database`, and the `unique_violation` of a concurrent creation. */
const EXISTING_DATABASE = ['42P04', '23505']

export interface TestDatabase {
  databaseUrl: string
  drop(): Promise<void>
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return databaseUrl.replace(/^([^/]*\/\/[^/?]*)[^?]*/, `$1/${databaseName}`)
}

export async function executeSql<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  statement: string,
  values?: unknown[]
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 30_000 })
  client.on('error', () => {})
  await client.connect()
  try {
    return (await client.query<Row>(statement, values)).rows
  } finally {
    await client.end()
  }
}

function executeOnServer(databaseUrl: string, statement: string) {
  return executeSql(replaceDatabaseName(databaseUrl, 'postgres'), statement)
}

async function checkDatabaseExists(databaseUrl: string): Promise<boolean> {
  try {
    await executeSql(databaseUrl, 'select')
    return true
  } catch (error) {
    if (getErrorCode(error) === MISSING_DATABASE) return false
    throw error
  }
}

function listDefaultUrls(): string[] {
  const user = encodeURIComponent(userInfo().username)
  const socketUrls = SOCKET_DIRECTORIES.map(
    (directory) => `postgres://${user}@localhost/tadween?host=${directory}`
  )
  return [DEFAULT_DATABASE_URL, ...socketUrls]
}

/**
 * Returns the first address at which PostgreSQL accepts a login: `DATABASE_URL` when set, otherwise
 * the default and then the local socket as the current user. Its database may not exist yet.
 */
export async function findDatabaseUrl(configuredUrl = process.env.DATABASE_URL): Promise<string> {
  let refusal: Error | undefined
  for (const databaseUrl of configuredUrl ? [configuredUrl] : listDefaultUrls()) {
    try {
      await checkDatabaseExists(databaseUrl)
      return databaseUrl
    } catch (error) {
      if (error instanceof pg.DatabaseError) refusal = error
    }
  }
  if (configuredUrl) {
    const reason = refusal?.message ?? 'no server answers there'
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${reason}.`)
  }
  const startCommand =
    process.platform === 'darwin'
      ? 'brew services start postgresql'
      : 'sudo service postgresql start'
  const advice = refusal
    ? `PostgreSQL refused the login (${refusal.message}). Run "sudo -u postgres createuser --createdb ${userInfo().username}"`
    : `PostgreSQL is not running on localhost:5432. Run "${startCommand}"`
  throw new Error(`${advice}, or set DATABASE_URL.`)
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  if (await checkDatabaseExists(databaseUrl)) return
  const { database = '', user = '' } = new pg.Client({ connectionString: databaseUrl })
  try {
    await executeOnServer(
      databaseUrl,
      `create database ${pg.escapeIdentifier(database)} template template0 encoding 'UTF8'`
    )
  } catch (error) {
    if (EXISTING_DATABASE.includes(getErrorCode(error))) return
    if (getErrorCode(error) !== INSUFFICIENT_PRIVILEGE) throw error
    throw new Error(
      `The PostgreSQL role ${user} cannot create a database. Run "sudo -u postgres psql -c 'alter role ${user} createdb'", or set DATABASE_URL.`
    )
  }
}

/** Creates an empty database with a random name. Starting a server on it migrates it. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const databaseName = `tadween_test_${randomBytes(8).toString('hex')}`
  const databaseUrl = replaceDatabaseName(await findDatabaseUrl(), databaseName)
  await createDatabaseIfMissing(databaseUrl)
  return {
    databaseUrl,
    async drop() {
      await executeOnServer(databaseUrl, `drop database if exists ${databaseName} with (force)`)
    },
  }
}

/** Returns the rows of each of the server's own tables, by table name. */
export async function dumpTables(databaseUrl: string): Promise<Record<string, unknown[]>> {
  const tables = await executeSql<{ tablename: string }>(
    databaseUrl,
    "select tablename from pg_tables where schemaname = 'public' order by 1"
  )
  const columns = tables
    .map(({ tablename }) => pg.escapeIdentifier(tablename))
    .map((name) => `(select coalesce(json_agg(t), '[]') from ${name} t) as ${name}`)
  const [dump = {}] = await executeSql(databaseUrl, `select ${columns.join(', ')}`)
  return dump
}
