import { test } from 'vitest'
import { startFaultEnvironment } from './faultEnvironment.ts'
import { SCENARIO_NAMES } from './faultScenarios.ts'
import { runFaultScenario } from './runFaultScenario.ts'

test.concurrent.for(SCENARIO_NAMES)(
  'the audio, the result and the charge are intact with: %s',
  { timeout: 180_000 },
  async (scenarioName, { onTestFinished }) => {
    const environment = await startFaultEnvironment()
    onTestFinished(environment.close)
    await runFaultScenario(environment, scenarioName, 9)
  }
)
