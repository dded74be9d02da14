import type { Checkpoint } from './checkpoint.ts'
import { addCrossAttentionState } from './crossAttention.ts'
import { HEAD_SIZE, MAX_FRAME_COUNT } from './dimensions.ts'
import { LayerWriter } from './LayerWriter.ts'
import { addSpectrogram } from './spectrogram.ts'

function addConvolution(graph: LayerWriter, input: string, name: string, stride: number): string {
  const operands = [input, graph.addWeights(`${name}.weight`), graph.addWeights(`${name}.bias`)]
  const output = graph.addNode('Conv', operands, { pads: [1, 1], strides: [stride] })
  return graph.addNode('Gelu', [output])
}

/** The graph takes one window as `samples` and returns every decoder layer's attention state. */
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
    const layerName = `encoder.layers.${layerIndex}`
    const attention = graph.addNode(
      'MultiHeadAttention',
      graph.addSelfAttentionInputs(hidden, layerName),
      { num_heads: config.d_model / HEAD_SIZE }
    )
    const output = graph.addLinear(attention, `${layerName}.self_attn.out_proj`)
    hidden = graph.addFeedForward(graph.addNode('Add', [hidden, output]), layerName)
  }

  hidden = graph.addLayerNorm(hidden, 'encoder.layer_norm')
  const mean = graph.addNode('ReduceMean', [hidden, [1]])
  const centered = graph.addNode('Sub', [hidden, mean])
  const missingFrameCount = graph.addNode('Sub', [[MAX_FRAME_COUNT], frameCount])
  const padding = graph.addNode('Concat', [[0], missingFrameCount], { axis: 0 })
  for (let layerIndex = 0; layerIndex < config.decoder_layers; layerIndex++) {
    addCrossAttentionState(
      graph,
      { centered, mean, padding },
      `decoder.layers.${layerIndex}.encoder_attn`
    )
  }
  graph.saveModel()
}
