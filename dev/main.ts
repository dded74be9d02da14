import { parseArgs } from 'node:util'
import { findChromium } from './chromium/findChromium.ts'
import { checkFfmpeg, checkNodeVersion } from './server/prerequisites.ts'

async function runUntilSignal(): Promise<void> {
  const { values } = parseArgs({ options: { 'fake-ai': { type: 'boolean', default: false } } })
  const isFakeAi = values['fake-ai']
  checkNodeVersion()
  checkFfmpeg()
  findChromium()

  // Imported after the checks, since these modules do not load on an older Node.
  const { startStack } = await import('./server/startStack.ts')
  const { reportModelProgress } = await import('./server/reportModelProgress.ts')
  const stack = await startStack({ isFakeAi })
  const signal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve))
  console.log(`\n  Tadween  ${stack.previewUrl}\n  API      ${stack.apiUrl}\n`)
  if (isFakeAi) console.log('  The fake AI is in use: every recording gets the same transcript.')
  else void reportModelProgress(stack.transcriber)

  await signal
  await stack.close()
}

// Exiting ends a model download, which resumes at the next start.
try {
  await runUntilSignal()
  process.exit(0)
} catch (error) {
  console.error(error instanceof Error && process.env.LOG_LEVEL !== 'debug' ? error.message : error)
  process.exit(1)
}
