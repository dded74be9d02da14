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
  private capacity = 0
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

  clearRows(): void {
    this.rows = []
    this.tokenCount = 0
    this.setCapacity(CAPACITY_STEP)
  }

  addRow(encoderOutputs: InferenceSession.ReturnType, frameCount: number): void {
    for (const [name, { type, data, dims }] of Object.entries(encoderOutputs)) {
      const buffer = this.encoderState.get(name) ?? {
        data: new ARRAY_TYPES[type as keyof typeof ARRAY_TYPES](MAX_ROW_COUNT * data.length),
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
    const frameMask = new Float32Array(rows.length * MAX_FRAME_COUNT).fill(MASKED_SCORE)
    this.setCapacity(Math.ceil((tokenCount + newCount) / CAPACITY_STEP) * CAPACITY_STEP)
    const maskWidth = this.capacity + newCount
    const tokenMask = new Float32Array(tokens.length * maskWidth).fill(MASKED_SCORE)

    rows.forEach((row, rowIndex) => {
      const rowTokens = tokensByRow[rowIndex]!
      const paddingCount = newCount - rowTokens.length
      rowTokens.forEach((token, tokenIndex) => {
        const offset = rowIndex * newCount + paddingCount + tokenIndex
        tokens[offset] = token
        positions[offset] = row.tokenCount + tokenIndex
        tokenMask
          .subarray(offset * maskWidth)
          .fill(0, tokenCount - row.tokenCount, tokenCount)
          .subarray(this.capacity + paddingCount)
          .fill(0, 0, tokenIndex + 1)
      })
      row.tokenCount += rowTokens.length
      frameMask.subarray(rowIndex * MAX_FRAME_COUNT).fill(0, 0, row.frameCount)
    })
    const outputs = await this.runDecoder({
      tokens: new Tensor(tokens, [rows.length, newCount]),
      positions: new Tensor(positions, [rows.length, newCount]),
      tokenMask: new Tensor(tokenMask, [rows.length, 1, newCount, maskWidth]),
      frameMask: new Tensor(frameMask, [rows.length, 1, 1, MAX_FRAME_COUNT]),
      outputIndexes: new Tensor(Int32Array.of(newCount - 1)),
    })

    const entrySize = newCount * HEAD_SIZE
    for (const [name, { data }] of this.tokenCache) {
      const entries = outputs[name.replace('past.', 'new.')]!.data as Float32Array
      for (let headIndex = 0; headIndex < rows.length * this.headCount; headIndex++) {
        const entry = entries.subarray(headIndex * entrySize, (headIndex + 1) * entrySize)
        data.set(entry, (headIndex * this.capacity + tokenCount) * HEAD_SIZE)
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
    const frameMask = new Float32Array(positions.length * MAX_FRAME_COUNT).fill(MASKED_SCORE)
    rangesByRow.forEach((ranges, rowIndex) => {
      ranges.forEach((range, rangeIndex) => {
        frameMask.subarray((rowIndex * rangeCount + rangeIndex) * MAX_FRAME_COUNT).fill(0, ...range)
      })
    })
    const indexes = Int32Array.from(Array(rangeCount).keys())
    const maskWidth = this.capacity + rangeCount
    const tokenMask = new Float32Array(rangeCount * maskWidth).fill(MASKED_SCORE)
    for (const index of indexes) tokenMask[index * maskWidth + this.capacity + index] = 0

    const predictions = listPredictions(
      await this.runDecoder({
        tokens: new Tensor(
          positions.map(() => token),
          shape
        ),
        positions: new Tensor(positions, shape),
        tokenMask: new Tensor(tokenMask, [rangeCount, maskWidth]),
        frameMask: new Tensor(frameMask, [this.rows.length, 1, rangeCount, MAX_FRAME_COUNT]),
        outputIndexes: new Tensor(indexes),
      })
    )
    return rangesByRow.map((ranges) => predictions.splice(0, rangeCount).slice(0, ranges.length))
  }

  /** Attention costs time for every slot of the cache, so the capacity follows the token count. */
  private setCapacity(capacity: number): void {
    if (capacity === this.capacity) return
    for (const buffer of this.tokenCache.values()) {
      for (let headIndex = this.rows.length * this.headCount - 1; headIndex > 0; headIndex--) {
        const start = headIndex * this.capacity * HEAD_SIZE
        const end = start + this.tokenCount * HEAD_SIZE
        buffer.data.copyWithin(headIndex * capacity * HEAD_SIZE, start, end)
      }
      buffer.rowShape = [this.headCount, capacity, HEAD_SIZE]
    }
    this.capacity = capacity
  }

  private runDecoder(inputs: Record<string, Tensor>): Promise<InferenceSession.ReturnType> {
    for (const [name, buffer] of [...this.encoderState, ...this.tokenCache]) {
      const rows = buffer.data.subarray(0, this.rows.length * getRowSize(buffer))
      inputs[name] = new Tensor(rows, [this.rows.length, ...buffer.rowShape])
    }
    return this.session.run(inputs)
  }
}
