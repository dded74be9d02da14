import type { Checkpoint, Weights } from './checkpoint.ts'
import { addCrossAttention } from './crossAttention.ts'
import { SCORE_SCALE } from './dimensions.ts'
import { LayerWriter, listSelfAttentionProjections } from './LayerWriter.ts'

function addAttentionOutput(graph: LayerWriter, hidden: string, heads: string, name: string) {
  const headsByPosition = graph.addNode('Transpose', [heads], { perm: [0, 2, 1, 3] })
  const merged = graph.addNode('Reshape', [headsByPosition, [0, 0, -1]])
  return graph.addNode('Add', [hidden, graph.addLinear(merged, [`${name}.out_proj`])])
}

/**
 * The runtime copies its outputs but not its inputs. The caller therefore owns the cache of past
 * keys and values, and the graph reads it in place and returns only the new entries.
 * `slotCounts` holds the cache's capacity and the number of new positions.
 */
function addSelfAttention(
  graph: LayerWriter,
  { hidden, tokenMask, slotCounts }: Record<'hidden' | 'tokenMask' | 'slotCounts', string>,
  layerName: string
) {
  const input = graph.addLayerNorm(hidden, `${layerName}.self_attn_layer_norm`)
  const projections = graph.addLinear(input, listSelfAttentionProjections(layerName))
  const heads = graph.addMultiOutputNode(
    'Split',
    [graph.addHeadSplit(projections)],
    { axis: 1, num_outputs: 3 },
    ['query', 'keys', 'values']
  )
  const addCache = (name: 'keys' | 'values') => {
    graph.addOutput(`new.${layerName}.${name}`, 'float32', heads[name])
    return graph.addInput(`past.${layerName}.${name}`, 'float32')
  }
  const scoreParts = [addCache('keys'), heads.keys].map((keys) =>
    graph.addNode('FusedMatMul', [heads.query, keys], { transB: 1, alpha: { float: SCORE_SCALE } })
  )
  const scores = graph.addNode('Add', [
    graph.addNode('Concat', scoreParts, { axis: -1 }),
    tokenMask,
  ])
  const weights = graph.addMultiOutputNode(
    'Split',
    [graph.addNode('Softmax', [scores]), slotCounts],
    { axis: -1 },
    ['past', 'new']
  )
  return graph.addNode('Add', [
    graph.addNode('MatMul', [weights.past, addCache('values')]),
    graph.addNode('MatMul', [weights.new, heads.values]),
  ])
}

function selectRows({ data, shape: [, width = 0] }: Weights, rowIndexes: number[]): Weights {
  const rows = new Float32Array(rowIndexes.length * width)
  rowIndexes.forEach((rowIndex, index) => {
    rows.set(data.subarray(rowIndex * width, (rowIndex + 1) * width), index * width)
  })
  return { data: rows, shape: [rowIndexes.length, width] }
}

/**
 * The graph takes `tokens` as [row, position]. For the positions in `outputIndexes` it returns
 * `logProbabilities` of `outputTokenIds`, and `frameWeights`: the upper layers' cross-attention.
 */
export function writeDecoderGraph(
  modelPath: string,
  checkpoint: Checkpoint,
  outputTokenIds: number[]
): void {
  const graph = new LayerWriter(modelPath, checkpoint)
  const tokenMask = graph.addInput('tokenMask', 'float32')
  const slotCounts = graph.addInput('slotCounts', 'int64')
  const frameMask = graph.addInput('frameMask', 'float32')
  const embeddings = ['tokens', 'positions'].map((name) =>
    graph.addNode('Gather', [
      graph.addWeights(`decoder.embed_${name}.weight`),
      graph.addInput(name, 'int32'),
    ])
  )
  let hidden = graph.addNode('Add', embeddings)
  const layerCount = checkpoint.config.decoder_layers
  const alignments: string[] = []

  for (let layerIndex = 0; layerIndex < layerCount; layerIndex++) {
    const layerName = `decoder.layers.${layerIndex}`
    const selfHeads = addSelfAttention(graph, { hidden, tokenMask, slotCounts }, layerName)
    hidden = addAttentionOutput(graph, hidden, selfHeads, `${layerName}.self_attn`)

    const crossName = `${layerName}.encoder_attn`
    const crossInput = graph.addLayerNorm(hidden, `${crossName}_layer_norm`)
    const query = graph.addHeadSplit(graph.addLinear(crossInput, [`${crossName}.q_proj`]))
    const { heads, weights } = addCrossAttention(graph, { query, frameMask }, crossName)
    hidden = addAttentionOutput(graph, hidden, heads, crossName)
    if (layerIndex >= Math.floor(layerCount / 2))
      alignments.push(graph.addNode('ReduceSum', [weights, [1]]))
    hidden = graph.addFeedForward(hidden, layerName)
  }

  const outputIndexes = graph.addInput('outputIndexes', 'int32')
  const selectOutputs = (value: string) =>
    graph.addNode('Gather', [value, outputIndexes], { axis: -2 })
  graph.addOutput('frameWeights', 'float32', selectOutputs(graph.addNode('Sum', alignments)))
  const logits = graph.addProjection(
    graph.addLayerNorm(selectOutputs(hidden), 'decoder.layer_norm'),
    selectRows(checkpoint.readWeights('decoder.embed_tokens.weight'), outputTokenIds)
  )
  graph.addOutput('logProbabilities', 'float32', graph.addNode('LogSoftmax', [logits]))
  graph.saveModel()
}
