import { Tensor, type InferenceSession } from 'onnxruntime-node'
import { HEAD_SIZE, MASKED_SCORE, MAX_FRAME_COUNT, MAX_TOKEN_COUNT } from './dimensions.ts'
import { listPredictions, type Prediction } from './prediction.ts'

export const MAX_ROW_COUNT = 10
const CAPACITY_STEP = 16
/** A longer prompt is fed in pieces, since the runtime's memory grows with each position. */
const MAX_NEW_COUNT = 16

export type FrameRange = [startFrame: number, endFrame: number]

/** A decoder input whose first axis is the row. The memory is reused from batch to batch. */
interface RowBuffer {
  data: Float32Array | Int32Array | Int8Array
  rowShape: number[]
}

const ARRAY_TYPES = { float32: Float32Array, int32: Int32Array, int8: Int8Array }

function getRowSize({ rowShape }: RowBuffer): number {
  return rowShape.reduce((size, length) => size * length)
}

/** Removes an item by moving the last item to its index. */
export function swapRemove(items: unknown[], index: number): void {
  items.copyWithin(index, -1).pop()
}

/** The attention state of windows that are decoded in lockstep, one window per row. */
export class DecoderBatch {
  private readonly encoderState = new Map<string, RowBuffer>()
  private readonly tokenCache = new Map<string, RowBuffer>()
  private rows: { frameCount: number; tokenCount: number }[] = []
  private frameCapacity = 0
  private tokenCapacity = 0
  tokenCount = 0

  constructor(
    private readonly session: InferenceSession,
    private readonly headCount: number
  ) {
    for (const name of session.inputNames.filter((name) => name.startsWith('past.'))) {
      const data = new Float32Array(MAX_ROW_COUNT * headCount * MAX_TOKEN_COUNT * HEAD_SIZE)
      this.tokenCache.set(name, { data, rowShape: [] })
    }
  }

  /** Every new row's encoder state must be padded to `frameCapacity` frames. */
  clearRows(frameCapacity: number): void {
    this.frameCapacity = frameCapacity
    this.rows = []
    this.tokenCount = 0
    this.setTokenCapacity(CAPACITY_STEP)
  }

  addRow(encoderOutputs: InferenceSession.ReturnType, frameCount: number): void {
    for (const [name, { type, data, dims }] of Object.entries(encoderOutputs)) {
      const maxRowSize = Math.ceil((data.length * MAX_FRAME_COUNT) / this.frameCapacity)
      const buffer = this.encoderState.get(name) ?? {
        data: new ARRAY_TYPES[type as keyof typeof ARRAY_TYPES](MAX_ROW_COUNT * maxRowSize),
        rowShape: [],
      }
      buffer.rowShape = dims.slice(1)
      buffer.data.set(data as RowBuffer['data'], this.rows.length * data.length)
      this.encoderState.set(name, buffer)
    }
    this.rows.push({ frameCount, tokenCount: 0 })
  }

  /** Reorders the rows as `swapRemove` does. */
  removeRow(rowIndex: number): void {
    swapRemove(this.rows, rowIndex)
    if (rowIndex === this.rows.length) return
    for (const buffer of [...this.encoderState.values(), ...this.tokenCache.values()]) {
      const size = getRowSize(buffer)
      buffer.data.copyWithin(
        rowIndex * size,
        this.rows.length * size,
        (this.rows.length + 1) * size
      )
    }
  }

  /** Appends tokens to each row. A row that already has tokens must get as many as any other. */
  async appendTokens(tokensByRow: number[][]): Promise<Prediction[]> {
    const { tokenCount, rows } = this
    const newCount = Math.max(...tokensByRow.map((tokens) => tokens.length))
    if (newCount > MAX_NEW_COUNT) {
      await this.appendTokens(tokensByRow.map((tokens) => tokens.slice(0, -MAX_NEW_COUNT)))
      return this.appendTokens(tokensByRow.map((tokens) => tokens.slice(-MAX_NEW_COUNT)))
    }
    const tokens = new Int32Array(rows.length * newCount)
    const positions = new Int32Array(tokens.length)
    const frameMask = new Float32Array(rows.length * this.frameCapacity).fill(MASKED_SCORE)
    this.setTokenCapacity(Math.ceil((tokenCount + newCount) / CAPACITY_STEP) * CAPACITY_STEP)
    const maskWidth = this.tokenCapacity + newCount
    const tokenMask = new Float32Array(tokens.length * maskWidth).fill(MASKED_SCORE)

    rows.forEach((row, rowIndex) => {
      const rowTokens = tokensByRow[rowIndex]!
      const paddingCount = newCount - rowTokens.length
      // A padding position attends to itself. Fully masked, it would average the stale cache, and
      // an earlier batch would affect this one through the shared quantisation scale.
      for (let index = 0; index < paddingCount; index++) {
        tokenMask[(rowIndex * newCount + index) * maskWidth + this.tokenCapacity + index] = 0
      }
      rowTokens.forEach((token, tokenIndex) => {
        const offset = rowIndex * newCount + paddingCount + tokenIndex
        tokens[offset] = token
        positions[offset] = row.tokenCount + tokenIndex
        tokenMask
          .subarray(offset * maskWidth)
          .fill(0, tokenCount - row.tokenCount, tokenCount)
          .subarray(this.tokenCapacity + paddingCount)
          .fill(0, 0, tokenIndex + 1)
      })
      row.tokenCount += rowTokens.length
      frameMask.subarray(rowIndex * this.frameCapacity).fill(0, 0, row.frameCount)
    })
    const outputs = await this.runDecoder({
      tokens: new Tensor(tokens, [rows.length, newCount]),
      positions: new Tensor(positions, [rows.length, newCount]),
      tokenMask: new Tensor(tokenMask, [rows.length, 1, newCount, maskWidth]),
      frameMask: new Tensor(frameMask, [rows.length, 1, 1, this.frameCapacity]),
      outputIndexes: new Tensor(Int32Array.of(newCount - 1)),
    })

    const entrySize = newCount * HEAD_SIZE
    for (const [name, { data }] of this.tokenCache) {
      const entries = outputs[name.replace('past.', 'new.')]!.data as Float32Array
      for (let headIndex = 0; headIndex < rows.length * this.headCount; headIndex++) {
        const entry = entries.subarray(headIndex * entrySize, (headIndex + 1) * entrySize)
        data.set(entry, (headIndex * this.tokenCapacity + tokenCount) * HEAD_SIZE)
      }
    }
    this.tokenCount += newCount
    return listPredictions(outputs)
  }

  /**
   * Predicts what follows `token` when only a part of a window is heard, for each of a row's frame
   * ranges, in one pass. The rows are left unchanged.
   */
  async probeFrames(token: number, rangesByRow: FrameRange[][]): Promise<Prediction[][]> {
    const rangeCount = Math.max(...rangesByRow.map((ranges) => ranges.length))
    const shape = [this.rows.length, rangeCount] as const
    const positions = new Int32Array(this.rows.length * rangeCount)
    const frameMask = new Float32Array(positions.length * this.frameCapacity).fill(MASKED_SCORE)
    rangesByRow.forEach((ranges, rowIndex) => {
      ranges.forEach((range, rangeIndex) => {
        frameMask
          .subarray((rowIndex * rangeCount + rangeIndex) * this.frameCapacity)
          .fill(0, ...range)
      })
    })
    const indexes = Int32Array.from(Array(rangeCount).keys())
    const maskWidth = this.tokenCapacity + rangeCount
    const tokenMask = new Float32Array(rangeCount * maskWidth).fill(MASKED_SCORE)
    for (const index of indexes) tokenMask[index * maskWidth + this.tokenCapacity + index] = 0

    const predictions = listPredictions(
      await this.runDecoder({
        tokens: new Tensor(
          positions.map(() => token),
          shape
        ),
        positions: new Tensor(positions, shape),
        tokenMask: new Tensor(tokenMask, [rangeCount, maskWidth]),
        frameMask: new Tensor(frameMask, [this.rows.length, 1, rangeCount, this.frameCapacity]),
        outputIndexes: new Tensor(indexes),
      })
    )
    return rangesByRow.map((ranges) => predictions.splice(0, rangeCount).slice(0, ranges.length))
  }

  /** Attention costs time for every slot of the cache, so the capacity follows the token count. */
  private setTokenCapacity(capacity: number): void {
    if (capacity === this.tokenCapacity) return
    for (const buffer of this.tokenCache.values()) {
      for (let headIndex = this.rows.length * this.headCount - 1; headIndex > 0; headIndex--) {
        const start = headIndex * this.tokenCapacity * HEAD_SIZE
        const end = start + this.tokenCount * HEAD_SIZE
        buffer.data.copyWithin(headIndex * capacity * HEAD_SIZE, start, end)
      }
      buffer.rowShape = [this.headCount, capacity, HEAD_SIZE]
    }
    this.tokenCapacity = capacity
  }

  private runDecoder(inputs: Record<string, Tensor>): Promise<InferenceSession.ReturnType> {
    for (const [name, buffer] of [...this.encoderState, ...this.tokenCache]) {
      const rows = buffer.data.subarray(0, this.rows.length * getRowSize(buffer))
      inputs[name] = new Tensor(rows, [this.rows.length, ...buffer.rowShape])
    }
    inputs.slotCounts = new Tensor('int64', [this.tokenCapacity, inputs.tokens!.dims[1]!])
    return this.session.run(inputs)
  }
}
