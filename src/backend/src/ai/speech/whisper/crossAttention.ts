import { DATA_TYPES } from './GraphWriter.ts'
import { HEAD_SIZE, SCORE_SCALE } from './dimensions.ts'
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
const STATE_FORMAT = { type: 'int8', limit: 64, zeroPoint: 0 } as const
/** The runtime's matrix-vector kernel takes no zero point, so `scoreOffset` cancels this one. */
const QUERY_FORMAT = { type: 'uint8', limit: 127, zeroPoint: 128 } as const
const WEIGHT_FORMAT = { type: 'uint8', limit: 255, zeroPoint: 0 } as const

/**
 * Adds every decoder layer's state for `encoded`, the encoder's output. `padding` extends its
 * positions to those of the batch's longest window.
 */
export function addCrossAttentionStates(
  graph: LayerWriter,
  encoded: string,
  padding: string
): void {
  const mean = graph.addNode('ReduceMean', [encoded, [1]])
  const centered = graph.addSharedInput(graph.addNode('Sub', [encoded, mean]))
  const zeroQueryBytes = new Uint8Array(HEAD_SIZE).fill(QUERY_FORMAT.zeroPoint)
  const zeroQuery = graph.addConstant('uint8', zeroQueryBytes, [1, HEAD_SIZE])

  for (let layerIndex = 0; layerIndex < graph.checkpoint.config.decoder_layers; layerIndex++) {
    const name = `decoder.layers.${layerIndex}.encoder_attn`
    const addState = (stateName: StateName, value: string) =>
      graph.addOutput(`${name}.${stateName}`, STATE_TYPES[stateName], value)
    /** The stored scale includes `factor`, which saves the decoder a node. */
    const addQuantizedHeads = (projectionName: string, scaleName: StateName, factor: number) => {
      const projection = graph.addLinear(centered, [`${name}.${projectionName}`], {
        hasBias: false,
      })
      const heads = graph.addHeadSplit(projection)
      const magnitude = graph.addNode('ReduceMax', [graph.addNode('Abs', [heads]), [2]])
      const peak = graph.addNode('Max', [magnitude, 1e-12])
      addState(scaleName, graph.addNode('Mul', [peak, factor / STATE_FORMAT.limit]))
      return graph.addNode('Pad', [
        graph.addQuantization(heads, peak, STATE_FORMAT),
        padding,
        '',
        [2],
      ])
    }

    // The keys need no mean: softmax ignores a term that is the same for every frame.
    const keysByFrame = addQuantizedHeads('k_proj', 'keyScale', SCORE_SCALE / QUERY_FORMAT.limit)
    const keys = graph.addNode('Transpose', [keysByFrame], { perm: [0, 1, 3, 2] })
    addState('keys', keys)
    addState('scoreOffset', graph.addNode('MatMulInteger', [zeroQuery, keys]))
    addState('values', addQuantizedHeads('v_proj', 'valueScale', 1 / WEIGHT_FORMAT.limit))
    addState('valueMean', graph.addHeadSplit(graph.addLinear(mean, [`${name}.v_proj`])))
  }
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
  const queryPeak = graph.addNode('ReduceMax', [graph.addNode('Abs', [scaledQuery]), [-1]])
  const products = graph.addNode('MatMulInteger', [
    graph.addQuantization(scaledQuery, queryPeak, QUERY_FORMAT),
    addState('keys'),
  ])
  const integerScores = graph.addNode('Sub', [products, addState('scoreOffset')])
  const scores = graph.addNode('Add', [addDequantization(integerScores, queryPeak), frameMask])
  const weights = graph.addNode('Softmax', [scores])

  const weightPeak = graph.addNode('ReduceMax', [weights, [-1]])
  const sums = graph.addNode('MatMulInteger', [
    graph.addQuantization(weights, weightPeak, WEIGHT_FORMAT),
    addState('values'),
  ])
  const sumScale = graph.addNode('Mul', [weightPeak, addState('valueScale')])
  const heads = graph.addNode('Add', [addDequantization(sums, sumScale), addState('valueMean')])
  return { heads, weights }
}
