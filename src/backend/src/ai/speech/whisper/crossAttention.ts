import { DATA_TYPES } from './GraphWriter.ts'
import { HEAD_SIZE } from './dimensions.ts'
import type { LayerWriter } from './LayerWriter.ts'

/**
 * What the encoder hands to each decoder layer. Every token reads all of a window's keys and
 * values, so their size bounds the decoding speed, and they are stored and multiplied in 8 bits.
 */
const STATE_TYPES = {
  keys: 'int8',
  keyScale: 'float32',
  scoreOffset: 'int32',
  values: 'int8',
  valueScale: 'float32',
  valueMean: 'float32',
} as const

type StateName = keyof typeof STATE_TYPES

/** Two products of a uint8 and a value within this limit cannot saturate an int16. */
const SIGNED_LIMIT = 64
/** The runtime's matrix-vector kernel takes no zero point, so `scoreOffset` cancels this one. */
const QUERY_ZERO_POINT = 128

/**
 * `centered` is the encoder's output less `mean`, its mean over time.
 * `padding` extends the frames to a full window, so that windows of any length share a batch.
 */
export function addCrossAttentionState(
  graph: LayerWriter,
  { centered, mean, padding }: Record<'centered' | 'mean' | 'padding', string>,
  name: string
): void {
  const addState = (stateName: StateName, value: string) =>
    graph.addOutput(`${name}.${stateName}`, STATE_TYPES[stateName], value)
  const addQuantizedProjection = (projectionName: string, scaleName: StateName) => {
    const projection = graph.addLinear(centered, `${name}.${projectionName}`, { hasBias: false })
    const scale = graph.addQuantizationScale(projection, 1, SIGNED_LIMIT)
    addState(scaleName, graph.addHeadSplit(scale))
    return graph.addNode('Pad', [
      graph.addQuantization(projection, scale, 'int8'),
      padding,
      '',
      [1],
    ])
  }

  // The keys need no mean: softmax ignores a term that is the same for every frame.
  const keysByChannel = graph.addNode('Transpose', [addQuantizedProjection('k_proj', 'keyScale')], {
    perm: [0, 2, 1],
  })
  const headCount = graph.checkpoint.config.d_model / HEAD_SIZE
  const keys = graph.addNode('Reshape', [keysByChannel, [1, headCount, HEAD_SIZE, -1]])
  const zeroQuery = new Uint8Array(HEAD_SIZE).fill(QUERY_ZERO_POINT)
  const zeroQueryConstant = graph.addConstant('uint8', zeroQuery, [1, HEAD_SIZE])
  addState('keys', keys)
  addState('scoreOffset', graph.addNode('MatMulInteger', [zeroQueryConstant, keys]))
  addState('values', graph.addHeadSplit(addQuantizedProjection('v_proj', 'valueScale')))
  addState('valueMean', graph.addHeadSplit(graph.addLinear(mean, `${name}.v_proj`)))
}

/** `query` and `heads` are [row, head, position, HEAD_SIZE]. `frameMask` is added to scores. */
export function addCrossAttention(
  graph: LayerWriter,
  { query, frameMask }: { query: string; frameMask: string },
  name: string
): { heads: string; weights: string } {
  const addState = (stateName: StateName) =>
    graph.addInput(`${name}.${stateName}`, STATE_TYPES[stateName])
  const addDequantization = (integers: string, scale: string) =>
    graph.addNode('Mul', [graph.addNode('Cast', [integers], { to: DATA_TYPES.float32 }), scale])

  const scaledQuery = graph.addNode('Mul', [query, addState('keyScale')])
  const queryScale = graph.addQuantizationScale(scaledQuery, -1, QUERY_ZERO_POINT - 1)
  const products = graph.addNode('MatMulInteger', [
    graph.addQuantization(scaledQuery, queryScale, 'uint8', QUERY_ZERO_POINT),
    addState('keys'),
  ])
  const integerScores = graph.addNode('Sub', [products, addState('scoreOffset')])
  const scores = graph.addNode('Add', [addDequantization(integerScores, queryScale), frameMask])
  const weights = graph.addNode('Softmax', [scores])

  const weightScale = graph.addNode('Div', [graph.addNode('ReduceMax', [weights, [-1]]), 255])
  const sums = graph.addNode('MatMulInteger', [
    graph.addQuantization(weights, weightScale, 'uint8'),
    addState('values'),
  ])
  const sumScale = graph.addNode('Mul', [weightScale, addState('valueScale')])
  const heads = graph.addNode('Add', [addDequantization(sums, sumScale), addState('valueMean')])
  return { heads, weights }
}
