import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { join } from 'node:path'
import { PRODUCTION_ENTRY_POINTS } from '../bundleServer.ts'
import { createTemporaryBundle } from './temporaryBundle.ts'
import { waitUntil } from './waitUntil.ts'

export function createProductionBundle() {
  return createTemporaryBundle(PRODUCTION_ENTRY_POINTS)
}

/** Runs `main.js` from a production bundle. An undefined setting is left unset. */
export function spawnProductionProcess(bundleDirectory: string, settings: NodeJS.ProcessEnv) {
  const env = {
    PATH: process.env.PATH,
    PORT: '0',
    LANGUAGE_MODEL_URL: 'none',
    // Nothing connects to it until a sign-in code is requested.
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'tadween@example.com',
    ...settings,
  }
  const child = spawn(process.execPath, [join(bundleDirectory, 'main.js')], { env })
  let output = ''
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text))
  const exit = once(child, 'close').then(() => ({ exitCode: child.exitCode, output }))

  return {
    exit,
    /** Returns the API's base URL. */
    async waitForStart(): Promise<string> {
      await waitUntil(() => output.includes('"msg":"started"') || child.exitCode !== null)
      if (child.exitCode !== null) throw new Error(`The server did not start: ${output}`)
      return `http://127.0.0.1:${/"port":(\d+)/.exec(output)?.[1]}`
    },
    terminate() {
      child.kill('SIGTERM')
      return exit
    },
  }
}
