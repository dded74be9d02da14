import type { Checkpoint, Weights } from './checkpoint.ts'
import { HEAD_SIZE } from './dimensions.ts'
import { GraphWriter } from './GraphWriter.ts'
import { quantizeWeights } from './quantizeWeights.ts'

/** Keeps GELU's negative values, down to -0.17, small after normalisation. */
const MIN_PEAK = 1

type QuantizedInput = Record<'values' | 'scale' | 'zeroPoint', string>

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

  /** Quantises once an input that several projections read. */
  addSharedInput(input: string): QuantizedInput {
    return this.addMultiOutputNode('DynamicQuantizeLinear', [input], {}, [
      'values',
      'scale',
      'zeroPoint',
    ])
  }

  addProjection(input: string | QuantizedInput, weights: Weights, bias = ''): string {
    const { values, scales } = quantizeWeights(weights)
    const matrix = this.addConstant('int8', values, weights.shape.toReversed())
    const matrixScales = this.addConstant('float32', scales, [scales.length])
    if (typeof input === 'string') {
      return this.addNode('DynamicQuantizeMatMul', [input, matrix, matrixScales, '', bias])
    }
    const operands = [input.values, matrix, input.scale, matrixScales, input.zeroPoint, '', bias]
    return this.addNode('MatMulIntegerToFloat', operands)
  }

  /** Returns the outputs of the linear layers `names` side by side, from one matrix product. */
  addLinear(input: string | QuantizedInput, names: string[], { hasBias = true } = {}): string {
    const matrices = names.map((name) => this.checkpoint.readWeights(`${name}.weight`))
    const [outputCount = 0, inputCount = 0] = matrices[0]!.shape
    const biases = new Float32Array(names.length * outputCount)
    const data = new Float32Array(biases.length * inputCount)
    names.forEach((name, index) => {
      data.set(matrices[index]!.data, index * outputCount * inputCount)
      // Whisper's key projections have no bias.
      if (!hasBias || name.endsWith('k_proj')) return
      biases.set(this.checkpoint.readWeights(`${name}.bias`).data, index * outputCount)
    })
    const bias = hasBias ? this.addConstant('float32', biases, [biases.length]) : ''
    return this.addProjection(input, { data, shape: [biases.length, inputCount] }, bias)
  }

  addFeedForward(hidden: string, layerName: string): string {
    const input = this.addLayerNorm(hidden, `${layerName}.final_layer_norm`)
    const activation = this.addNode('Gelu', [this.addLinear(input, [`${layerName}.fc1`])])
    // The runtime quantises a whole tensor with one scale, and a few positions have activations
    // far above the rest. Normalising each position first preserves the others' precision.
    const peak = this.addNode('Max', [this.addNode('ReduceMax', [activation, [-1]]), MIN_PEAK])
    const normalized = this.addNode('Div', [activation, peak])
    const output = this.addLinear(normalized, [`${layerName}.fc2`], { hasBias: false })
    const sum = this.addNode('Add', [hidden, this.addNode('Mul', [output, peak])])
    return this.addNode('Add', [sum, this.addWeights(`${layerName}.fc2.bias`)])
  }

  /** [row, position, channel] to [row, head, position, HEAD_SIZE]. */
  addHeadSplit(input: string): string {
    const heads = this.addNode('Reshape', [input, [0, 0, -1, HEAD_SIZE]])
    return this.addNode('Transpose', [heads], { perm: [0, 2, 1, 3] })
  }

  /** Rounds `input` to integers, such that `peak` becomes `zeroPoint + limit`. */
  addQuantization(
    input: string,
    peak: string,
    { type, limit, zeroPoint }: { type: 'int8' | 'uint8'; limit: number; zeroPoint: number }
  ): string {
    return this.addNode('QuantizeLinear', [
      this.addNode('Div', [input, peak]),
      1 / limit,
      this.addConstant(type, Uint8Array.of(zeroPoint), []),
    ])
  }
}

/** The query, key and value projections of a layer's self-attention. */
export function listSelfAttentionProjections(layerName: string): string[] {
  return ['q_proj', 'k_proj', 'v_proj'].map((name) => `${layerName}.self_attn.${name}`)
}
