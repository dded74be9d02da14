import { SAMPLE_RATE } from '../SpeechRecognizer.ts'
import type { GraphWriter } from './GraphWriter.ts'

const FFT_SIZE = 400
const HOP_SIZE = 160
const BIN_COUNT = FFT_SIZE / 2 + 1

/** Slaney's mel scale is linear up to 1 kHz, which is 15 mel, and logarithmic above. */
const LOG_STEP = Math.log(6.4) / 27

/** Triangular filters of equal area, as a [melCount, BIN_COUNT] matrix. */
export function createMelFilters(melCount: number): Float32Array {
  const maxMel = 15 + Math.log(SAMPLE_RATE / 2 / 1000) / LOG_STEP
  const getEdgeHz = (edgeIndex: number) => {
    const mel = (maxMel * edgeIndex) / (melCount + 1)
    return 1000 * (mel < 15 ? mel / 15 : Math.exp(LOG_STEP * (mel - 15)))
  }
  return Float32Array.from({ length: melCount * BIN_COUNT }, (_, index) => {
    const melIndex = Math.floor(index / BIN_COUNT)
    const binHz = ((index % BIN_COUNT) * SAMPLE_RATE) / FFT_SIZE
    const lowHz = getEdgeHz(melIndex)
    const peakHz = getEdgeHz(melIndex + 1)
    const highHz = getEdgeHz(melIndex + 2)
    const height = Math.min(
      (binHz - lowHz) / (peakHz - lowHz),
      (highHz - binHz) / (highHz - peakHz)
    )
    return (Math.max(0, height) * 2) / (highHz - lowHz)
  })
}

/** The Hann-windowed Fourier basis, as convolution kernels. */
function createFourierKernels(basisFunction: (angle: number) => number): Float32Array {
  return Float32Array.from({ length: BIN_COUNT * FFT_SIZE }, (_, index) => {
    const angle = (2 * Math.PI * (index % FFT_SIZE)) / FFT_SIZE
    return ((1 - Math.cos(angle)) / 2) * basisFunction(angle * Math.floor(index / FFT_SIZE))
  })
}

/** Whisper's log-mel features: [1, 1, sampleCount] to [1, melCount, sampleCount / HOP_SIZE]. */
export function addSpectrogram(graph: GraphWriter, samples: string, melCount: number): string {
  const padding = [0, 0, FFT_SIZE / 2, 0, 0, FFT_SIZE / 2 - HOP_SIZE]
  const padded = graph.addNode('Pad', [samples, padding], { mode: 'reflect' })
  const squaredParts = [Math.cos, Math.sin].map((basisFunction) => {
    const kernelShape = [BIN_COUNT, 1, FFT_SIZE]
    const kernels = graph.addConstant('float32', createFourierKernels(basisFunction), kernelShape)
    const part = graph.addNode('Conv', [padded, kernels], { strides: [HOP_SIZE] })
    return graph.addNode('Mul', [part, part])
  })
  const filters = graph.addConstant('float32', createMelFilters(melCount), [melCount, BIN_COUNT])
  const power = graph.addNode('MatMul', [filters, graph.addNode('Add', squaredParts)])
  const naturalLog = graph.addNode('Log', [graph.addNode('Max', [power, 1e-10])])
  const logPower = graph.addNode('Mul', [naturalLog, Math.LOG10E])
  const lowerBound = graph.addNode('Sub', [graph.addNode('ReduceMax', [logPower]), 8])
  const clamped = graph.addNode('Max', [logPower, lowerBound])
  return graph.addNode('Div', [graph.addNode('Add', [clamped, 4]), 4])
}
