import type { Checkpoint, Weights } from './checkpoint.ts'
import { addCrossAttention } from './crossAttention.ts'
import { HEAD_SIZE, MAX_TOKEN_COUNT } from './dimensions.ts'
import { LayerWriter } from './LayerWriter.ts'

function addQueryHeads(graph: LayerWriter, query: string): string {
  return graph.addNode('Mul', [graph.addHeadSplit(query), HEAD_SIZE ** -0.5])
}

function addAttentionOutput(graph: LayerWriter, hidden: string, heads: string, name: string) {
  const headsByPosition = graph.addNode('Transpose', [heads], { perm: [0, 2, 1, 3] })
  const merged = graph.addNode('Reshape', [headsByPosition, [0, 0, -1]])
  return graph.addNode('Add', [hidden, graph.addLinear(merged, `${name}.out_proj`)])
}

/**
 * The runtime copies its outputs but not its inputs. The caller therefore owns the cache of past
 * keys and values, and the graph reads it in place and returns only the new entries.
 */
function addSelfAttention(graph: LayerWriter, hidden: string, mask: string, layerName: string) {
  const [query, key, value] = graph.addSelfAttentionInputs(hidden, layerName)
  const addCache = (name: string, projection: string) => {
    const newEntries = graph.addHeadSplit(projection)
    graph.addOutput(`new.${layerName}.${name}`, 'float32', newEntries)
    return [graph.addInput(`past.${layerName}.${name}`, 'float32'), newEntries] as const
  }
  const queryHeads = addQueryHeads(graph, query)
  const scoreParts = addCache('keys', key).map((keys) =>
    graph.addNode('FusedMatMul', [queryHeads, keys], { transB: 1 })
  )
  const scores = graph.addNode('Concat', scoreParts, { axis: -1 })
  const weights = graph.addNode('Softmax', [graph.addNode('Add', [scores, mask])])
  const [pastValues, newValues] = addCache('values', value)
  const capacity = graph.addNode('Shape', [pastValues], { start: 2, end: 3 })
  const pastWeights = graph.addNode('Slice', [weights, [0], capacity, [-1]])
  const newWeights = graph.addNode('Slice', [weights, capacity, [2 * MAX_TOKEN_COUNT], [-1]])
  return graph.addNode('Add', [
    graph.addNode('MatMul', [pastWeights, pastValues]),
    graph.addNode('MatMul', [newWeights, newValues]),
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
    const selfHeads = addSelfAttention(graph, hidden, tokenMask, layerName)
    hidden = addAttentionOutput(graph, hidden, selfHeads, `${layerName}.self_attn`)

    const crossName = `${layerName}.encoder_attn`
    const crossInput = graph.addLayerNorm(hidden, `${crossName}_layer_norm`)
    const query = addQueryHeads(graph, graph.addLinear(crossInput, `${crossName}.q_proj`))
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
