import type { Checkpoint } from './checkpoint.ts'
import { addCrossAttentionStates } from './crossAttention.ts'
import { HEAD_SIZE } from './dimensions.ts'
import { LayerWriter, listSelfAttentionProjections } from './LayerWriter.ts'
import { addSpectrogram } from './spectrogram.ts'

function addConvolution(graph: LayerWriter, input: string, name: string, stride: number): string {
  const operands = [input, graph.addWeights(`${name}.weight`), graph.addWeights(`${name}.bias`)]
  const output = graph.addNode('Conv', operands, { pads: [1, 1], strides: [stride] })
  return graph.addNode('Gelu', [output])
}

/** Averages each group of `frameStride` consecutive frames. */
function addFramePooling(graph: LayerWriter, hidden: string): string {
  const frameStride = graph.addInput('frameStride', 'int64')
  const shapeParts = [[1, -1], frameStride, [graph.checkpoint.config.d_model]]
  const groups = graph.addNode('Reshape', [
    hidden,
    graph.addNode('Concat', shapeParts, { axis: 0 }),
  ])
  return graph.addNode('ReduceMean', [groups, [2]], { keepdims: 0 })
}

/**
 * The graph takes one window as `samples` and returns every decoder layer's attention state.
 * `padding` holds the numbers of empty positions to add before and after that state.
 */
export function writeEncoderGraph(modelPath: string, checkpoint: Checkpoint): void {
  const { config } = checkpoint
  const graph = new LayerWriter(modelPath, checkpoint)
  let hidden = addSpectrogram(graph, graph.addInput('samples', 'float32'), config.num_mel_bins)
  hidden = addConvolution(graph, hidden, 'encoder.conv1', 1)
  hidden = addConvolution(graph, hidden, 'encoder.conv2', 2)
  const frameCount = graph.addNode('Shape', [hidden], { start: 2 })
  const positionTable = graph.addWeights('encoder.embed_positions.weight')
  hidden = graph.addNode('Add', [
    graph.addNode('Transpose', [hidden], { perm: [0, 2, 1] }),
    graph.addNode('Slice', [positionTable, [0], frameCount]),
  ])

  for (let layerIndex = 0; layerIndex < config.encoder_layers; layerIndex++) {
    if (layerIndex === Math.ceil(config.encoder_layers / 2)) {
      hidden = addFramePooling(graph, hidden)
    }
    const layerName = `encoder.layers.${layerIndex}`
    const input = graph.addSharedInput(
      graph.addLayerNorm(hidden, `${layerName}.self_attn_layer_norm`)
    )
    const attention = graph.addNode(
      'MultiHeadAttention',
      listSelfAttentionProjections(layerName).map((name) => graph.addLinear(input, [name])),
      { num_heads: config.d_model / HEAD_SIZE }
    )
    const output = graph.addLinear(attention, [`${layerName}.self_attn.out_proj`])
    hidden = graph.addFeedForward(graph.addNode('Add', [hidden, output]), layerName)
  }

  const encoded = graph.addLayerNorm(hidden, 'encoder.layer_norm')
  addCrossAttentionStates(graph, encoded, graph.addInput('padding', 'int64'))
  graph.saveModel()
}
