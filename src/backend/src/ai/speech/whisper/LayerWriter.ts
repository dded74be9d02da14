import type { Checkpoint, Weights } from './checkpoint.ts'
import { HEAD_SIZE } from './dimensions.ts'
import { GraphWriter } from './GraphWriter.ts'
import { quantizeWeights } from './quantizeWeights.ts'

/** Keeps GELU's negative values, down to -0.17, small after normalisation. */
const MIN_PEAK = 1

/** Adds the transformer layers of a checkpoint to a graph. */
export class LayerWriter extends GraphWriter {
  constructor(
    modelPath: string,
    readonly checkpoint: Checkpoint
  ) {
    super(modelPath)
  }

  addWeights(name: string): string {
    const { data, shape } = this.checkpoint.readWeights(name)
    return this.addConstant('float32', data, shape)
  }

  addLayerNorm(input: string, name: string): string {
    const parameters = [this.addWeights(`${name}.weight`), this.addWeights(`${name}.bias`)]
    return this.addNode('LayerNormalization', [input, ...parameters])
  }

  addProjection(input: string, weights: Weights, bias = ''): string {
    const { values, scales } = quantizeWeights(weights)
    const matrix = this.addConstant('int8', values, weights.shape.toReversed())
    const matrixScales = this.addConstant('float32', scales, [scales.length])
    return this.addNode('DynamicQuantizeMatMul', [input, matrix, matrixScales, '', bias])
  }

  addLinear(input: string, name: string, { hasBias = true } = {}): string {
    const bias = hasBias ? this.addWeights(`${name}.bias`) : ''
    return this.addProjection(input, this.checkpoint.readWeights(`${name}.weight`), bias)
  }

  /** Returns the query, key and value of a layer's self-attention. */
  addSelfAttentionInputs(hidden: string, layerName: string): [string, string, string] {
    const input = this.addLayerNorm(hidden, `${layerName}.self_attn_layer_norm`)
    return [
      this.addLinear(input, `${layerName}.self_attn.q_proj`),
      this.addLinear(input, `${layerName}.self_attn.k_proj`, { hasBias: false }),
      this.addLinear(input, `${layerName}.self_attn.v_proj`),
    ]
  }

  addFeedForward(hidden: string, layerName: string): string {
    const input = this.addLayerNorm(hidden, `${layerName}.final_layer_norm`)
    const activation = this.addNode('Gelu', [this.addLinear(input, `${layerName}.fc1`)])
    // The runtime quantises a whole tensor with one scale, and a few positions have activations
    // far above the rest. Normalising each position first preserves the others' precision.
    const peak = this.addNode('Max', [this.addNode('ReduceMax', [activation, [-1]]), MIN_PEAK])
    const normalized = this.addNode('Div', [activation, peak])
    const output = this.addLinear(normalized, `${layerName}.fc2`, { hasBias: false })
    const sum = this.addNode('Add', [hidden, this.addNode('Mul', [output, peak])])
    return this.addNode('Add', [sum, this.addWeights(`${layerName}.fc2.bias`)])
  }

  /** [row, position, channel] to [row, head, position, HEAD_SIZE]. */
  addHeadSplit(input: string): string {
    const heads = this.addNode('Reshape', [input, [0, 0, -1, HEAD_SIZE]])
    return this.addNode('Transpose', [heads], { perm: [0, 2, 1, 3] })
  }

  /** Returns the divisor that brings the largest magnitude along `axis` to `limit`. */
  addQuantizationScale(input: string, axis: number, limit: number): string {
    const magnitude = this.addNode('ReduceMax', [this.addNode('Abs', [input]), [axis]])
    return this.addNode('Div', [this.addNode('Max', [magnitude, 1e-12]), limit])
  }

  addQuantization(input: string, scale: string, type: 'int8' | 'uint8', zeroPoint = 0): string {
    const zeroPointConstant = this.addConstant(type, Uint8Array.of(zeroPoint), [])
    return this.addNode('QuantizeLinear', [
      this.addNode('Div', [input, scale]),
      1,
      zeroPointConstant,
    ])
  }
}
