import type { Device } from './Device.ts'

const RECORD_TABLE_NAMES = [
  'recordings',
  'transcripts',
  'summaries',
  'minutes',
  'tasks',
  'events',
  'brandings',
]
const DEVICE_COLUMN_NAMES = ['audio_path', 'backup_state', 'device_event_id']

export function queryPhone({ page }: Device, statement: string): Promise<unknown[][]> {
  return page.evaluate(
    (sql) => window.simulator.platformServices.sqlite.executeQuery(sql, []),
    statement
  )
}

function parseJsonValue(value: unknown): unknown {
  return typeof value === 'string' && /^[[{]/.test(value) ? JSON.parse(value) : value
}

/** The rows of every backed-up table, without the columns that belong to one device. */
export async function readPhoneRecords(device: Device): Promise<Record<string, unknown[][]>> {
  const records: Record<string, unknown[][]> = {}
  for (const tableName of RECORD_TABLE_NAMES) {
    const columnNames = (
      await queryPhone(device, `select name from pragma_table_info('${tableName}')`)
    ).map(String)
    const columns = columnNames
      .filter((name) => !DEVICE_COLUMN_NAMES.includes(name))
      .map((name) => `"${name}"`)
    const rows = await queryPhone(device, `select ${columns.join()} from ${tableName} order by id`)
    records[tableName] = rows.map((row) => row.map(parseJsonValue))
  }
  return records
}

/** The bytes of each audio file on the phone, in the order of recording ids. */
export async function readPhoneAudio(device: Device): Promise<Buffer[]> {
  const rows = await queryPhone(
    device,
    'select audio_path from recordings where audio_path is not null order by id'
  )
  const readFile = (audioPath: string) =>
    device.page.evaluate(async (path) => {
      const { files } = window.simulator.platformServices
      return files.readBytes(path, 0, (await files.getByteCount(path)) ?? 0)
    }, audioPath)
  return Promise.all(rows.map(async (row) => Buffer.from(await readFile(String(row)))))
}
