// Stands in for the speech process. A request's `audioPath` selects the behaviour.
import { writeSync } from 'node:fs'
import { setTimeout as delay } from 'node:timers/promises'

const CHANNEL_DESCRIPTOR = 3
const createResult = (text) => ({ type: 'result', value: [{ startMs: 0, endMs: 1000, text }] })

const behaviors = {
  crash: () => process.kill(process.pid, 'SIGKILL'),
  hang: () => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0),
  waitForAbort: () => undefined,
  speakerTurns: () =>
    process.send({ type: 'result', value: [{ startMs: 0, endMs: 900, speakerId: 4 }] }),
  async byteByByte() {
    for (const byte of Buffer.from(`${JSON.stringify(createResult('مسؤول الشؤون'))}\n`)) {
      writeSync(CHANNEL_DESCRIPTOR, Buffer.of(byte))
      await delay(1)
    }
  },
}

process.on('message', ({ type, input }) => {
  if (type === 'abort')
    return process.send({ type: 'error', code: 'cancelled', message: 'Aborted' })
  const runBehavior = behaviors[input.audioPath ?? input]
  if (runBehavior) runBehavior()
  else process.send(createResult(`pid ${process.pid}`))
})
