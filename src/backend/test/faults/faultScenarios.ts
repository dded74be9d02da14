import assert from 'node:assert/strict'
import { setTimeout as delay } from 'node:timers/promises'
import { errorResponseSchema } from '@tadween/domain/api/errors.ts'
import { ANALYSIS_STEPS } from '@tadween/domain/api/jobs.ts'
import { createEmailAddress } from '../accounts.ts'
import { waitUntil } from '../waitUntil.ts'
import type { FaultEnvironment } from './faultEnvironment.ts'
import { MODEL_CALLS, type FaultPoint, type WorkerFault } from './serverProcess.ts'
import { retryRequest, type SimulatedPhone } from './simulatedPhone.ts'

export interface FaultRun extends FaultEnvironment {
  phone: SimulatedPhone
  /** Counts the runs of this scenario, so that successive runs cover every fault point. */
  repetitionIndex: number
  /** Seeded; from 0 up to but not including 1. */
  getRandom(): number
}

const FAULT_POINTS = [...MODEL_CALLS, ...ANALYSIS_STEPS]

async function scheduleFault(
  run: FaultRun,
  action: WorkerFault['action'],
  points: readonly FaultPoint[]
): Promise<void> {
  const point = points[run.repetitionIndex % points.length]
  assert(point)
  await run.processes.worker.scheduleFault({ action, point })
}

async function failModelCall(run: FaultRun, action: 'hang' | 'crash'): Promise<void> {
  await scheduleFault(run, action, MODEL_CALLS)
  await run.phone.finishJob()
  assert.equal((await run.processes.worker.getStatus()).pendingFault, undefined)
}

/** Each scenario injects one fault and then restores the environment. */
export const FAULT_SCENARIOS = {
  async 'worker killed during a step'(run) {
    await scheduleFault(run, 'SIGKILL', FAULT_POINTS)
    await run.phone.submitJob()
    await run.processes.worker.exit
    await run.restartProcess('worker')
  },

  async 'worker killed at a random moment'(run) {
    await run.phone.submitJob()
    await delay(run.getRandom() * 400)
    await run.restartProcess('worker')
  },

  async 'worker frozen past its lease'(run) {
    const frozenWorker = run.processes.worker
    await scheduleFault(run, 'SIGSTOP', FAULT_POINTS)
    await run.phone.submitJob()
    run.processes.worker = await run.startProcess('worker')
    // The frozen worker resumes before, during or after the second attempt at its task.
    await delay(1500 + run.getRandom() * 3000)
    frozenWorker.resume()
    await run.phone.finishJob()
    await frozenWorker.kill()
  },

  async 'API killed during an upload'({ phone, getRandom, restartProcess }) {
    phone.upload.startStalledRequest(phone.audio.length * (0.6 + 0.39 * getRandom()))
    await waitUntil(phone.getReceivedBytes)
    await restartProcess('api')
  },

  async 'PostgreSQL unreachable'({ phone, getRandom, databaseProxy }) {
    async function interruptDatabase() {
      await delay(getRandom() * 600)
      databaseProxy.setOffline(true)
      await delay(getRandom() * 2000)
      databaseProxy.setOffline(false)
    }
    await Promise.all([interruptDatabase(), phone.finishJob()])
  },

  async 'replies dropped'({ phone, getRandom, apiProxy }) {
    apiProxy.dropRepliesWhen(() => getRandom() < 0.5)
    await phone.finishJob()
    apiProxy.dropRepliesWhen(() => false)
  },

  async 'media disk full'({ phone, getRandom, restartProcess }) {
    const fileSizeLimitBlocks = 1 + Math.floor((getRandom() * phone.audio.length) / 1100)
    await restartProcess('api', { fileSizeLimitBlocks })
    assert.equal((await retryRequest(() => phone.upload.sendRange(0))).status, 507)
    await phone.getReceivedBytes()
    await restartProcess('api')
  },

  async 'SMTP stopped'({ phone, smtpProxy }) {
    const json = { email: createEmailAddress() }
    const requestCode = () => phone.client.request('POST', '/auth/code', { json })
    smtpProxy.setOffline(true)
    const [response] = await Promise.all([retryRequest(requestCode), phone.finishJob()])
    assert.equal(errorResponseSchema.parse(await response.json()).error.code, 'mail_unavailable')
    smtpProxy.setOffline(false)
    assert((await retryRequest(requestCode)).ok)
  },

  'model hung': (run) => failModelCall(run, 'hang'),
  'model crashed': (run) => failModelCall(run, 'crash'),
} satisfies Record<string, (run: FaultRun) => Promise<void>>

export type ScenarioName = keyof typeof FAULT_SCENARIOS

export const SCENARIO_NAMES = Object.keys(FAULT_SCENARIOS) as ScenarioName[]
