import assert from 'node:assert/strict'
import { createHash } from 'node:crypto'
import { readdir } from 'node:fs/promises'
import { generateAudio } from '../audio.ts'
import { executeSql } from '../postgres.ts'
import { SAMPLE_LINES } from '../sampleMeeting.ts'
import type { FaultEnvironment } from './faultEnvironment.ts'
import { FAULT_SCENARIOS, type ScenarioName } from './faultScenarios.ts'
import { createSimulatedPhone, retryRequest } from './simulatedPhone.ts'

const INCONSISTENCY_QUERY = `
  select 'unfinished job' as problem from jobs where finished_at is null
  union all select 'open reservation' from ledger_entries where state = 'reserved'
  union all select 'ledger total differs from the finished jobs' where
    (select sum(charge_min) from ledger_entries where state = 'charged') is distinct from
    (select sum(ceil(duration_sec / 60.0)) from jobs where state = 'done')`

function createRandomGenerator(seed: string): () => number {
  let counter = 0
  return () => createHash('sha256').update(`${seed}:${counter++}`).digest().readUInt32BE() / 2 ** 32
}

/** Processes one recording under a fault. Rejects unless audio, result and charge are all intact. */
export async function runFaultScenario(
  environment: FaultEnvironment,
  scenarioName: ScenarioName,
  repetitionIndex: number
): Promise<void> {
  const getRandom = createRandomGenerator(`${scenarioName}:${repetitionIndex}`)
  const durationSec = 150 + Math.floor(getRandom() * 150)
  const audio = await generateAudio(durationSec, { extension: 'wav' })
  const phone = createSimulatedPhone(environment.baseUrl, audio)
  await FAULT_SCENARIOS[scenarioName]({ ...environment, phone, repetitionIndex, getRandom })

  const { id, error, result } = await phone.finishJob()
  assert.equal(error, undefined)
  assert.deepEqual(
    result?.transcript?.segments.map((segment) => segment.text),
    Object.values(SAMPLE_LINES).map((line) => line.en)
  )
  assert.equal(result?.tasks?.length, 2)
  assert.equal(await retryRequest(phone.upload.getStoredSha256), phone.upload.sha256)
  const { usedMin } = await retryRequest(() => phone.client.getEntitlement())
  assert.equal(usedMin, Math.ceil(durationSec / 60))

  await retryRequest(() => phone.client.requestJson('POST', `/jobs/${id}/acknowledge`))
  const { cluster, processes } = environment
  assert.deepEqual(await readdir(cluster.mediaDirectory), [])
  assert.deepEqual(await executeSql(cluster.databaseUrl, INCONSISTENCY_QUERY), [])
  await Promise.all([processes.api.getStatus(), processes.worker.getStatus()])
}
