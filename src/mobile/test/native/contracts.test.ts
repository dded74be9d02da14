import { describe } from 'vitest'
import { describeContracts } from '../contracts/describeContracts.ts'
import { createNativeHarness, OPERATING_SYSTEMS } from './harness.ts'

describe.each(OPERATING_SYSTEMS)('native adapters on %s', (os) => {
  describeContracts(() => createNativeHarness(os))
})
