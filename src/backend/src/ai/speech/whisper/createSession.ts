import { InferenceSession } from 'onnxruntime-node'

export function createSession(modelPath: string, threadCount: number): Promise<InferenceSession> {
  return InferenceSession.create(modelPath, {
    intraOpNumThreads: threadCount,
    graphOptimizationLevel: 'basic',
    enableMemPattern: false,
    extra: {
      // This optimiser ignores the `axes` input of Pad, and writes a graph that fails.
      optimization: { disable_specified_optimizers: 'TransposeOptimizer' },
      session: {
        // A decoder step is hundreds of small operations, so threads spin briefly between them.
        // Unbounded spinning is slower when other processes need the cores.
        intra_op: { spin_duration_us: '100' },
        // Smaller work blocks let the other threads cover for one that wakes late.
        dynamic_block_base: '4',
        set_denormal_as_zero: '1',
      },
    },
  })
}
