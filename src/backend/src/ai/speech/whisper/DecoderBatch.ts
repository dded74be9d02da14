import { Tensor, type InferenceSession } from 'onnxruntime-node'
import { HEAD_SIZE, MASKED_SCORE, MAX_FRAME_COUNT, MAX_TOKEN_COUNT } from './dimensions.ts'
import { createFrameMask, expandToFrames, type FrameRange } from './frameStride.ts'
import { listPredictions, type Prediction } from './prediction.ts'

export const MAX_ROW_COUNT = 12
const CAPACITY_STEP = 16
/** A longer prompt is fed in pieces, since the runtime's memory grows with each position. */
const MAX_NEW_COUNT = 16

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
  private rows: { frameStride: number; frameMask: Float32Array; tokenCount: number }[] = []
  private tokenCapacity = 0
  positionCapacity = 0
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

  /** Every new row's encoder state must be padded to `positionCapacity` positions. */
  clearRows(positionCapacity: number): void {
    this.positionCapacity = positionCapacity
    this.rows = []
    this.tokenCount = 0
    this.setTokenCapacity(CAPACITY_STEP)
  }

  addRow(
    encoderOutputs: InferenceSession.ReturnType,
    frameCount: number,
    frameStride: number
  ): void {
    for (const [name, { type, data, dims }] of Object.entries(encoderOutputs)) {
      const maxRowSize = Math.ceil((data.length * MAX_FRAME_COUNT) / this.positionCapacity)
      const buffer = this.encoderState.get(name) ?? {
        data: new ARRAY_TYPES[type as keyof typeof ARRAY_TYPES](MAX_ROW_COUNT * maxRowSize),
        rowShape: [],
      }
      buffer.rowShape = dims.slice(1)
      buffer.data.set(data as RowBuffer['data'], this.rows.length * data.length)
      this.encoderState.set(name, buffer)
    }
    const frameMask = createFrameMask([0, frameCount], frameStride, this.positionCapacity)
    this.rows.push({ frameStride, frameMask, tokenCount: 0 })
  }

  /** Reorders the rows as `swapRemove` does. */
  removeRow(rowIndex = this.rows.length - 1): void {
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
    const frameMask = new Float32Array(rows.length * this.positionCapacity)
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
      frameMask.set(row.frameMask, rowIndex * this.positionCapacity)
    })
    const outputs = await this.runDecoder({
      tokens: new Tensor(tokens, [rows.length, newCount]),
      positions: new Tensor(positions, [rows.length, newCount]),
      tokenMask: new Tensor(tokenMask, [rows.length, 1, newCount, maskWidth]),
      frameMask: new Tensor(frameMask, [rows.length, 1, 1, this.positionCapacity]),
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
    return listPredictions(outputs).map((prediction, rowIndex) => ({
      ...prediction,
      frameWeights: expandToFrames(prediction.frameWeights, rows[rowIndex]!.frameStride),
    }))
  }

  /**
   * Predicts what follows `token` when only a part of the last row's window is heard, for each of
   * `ranges` in one pass. The row is left unchanged.
   */
  async probeLastRow(token: number, ranges: FrameRange[]): Promise<Prediction[]> {
    const { frameStride } = this.rows.at(-1)!
    const maskWidth = this.tokenCapacity + ranges.length
    const tokenMask = new Float32Array(ranges.length * maskWidth).fill(MASKED_SCORE)
    const frameMask = new Float32Array(ranges.length * this.positionCapacity)
    ranges.forEach((range, index) => {
      tokenMask[index * maskWidth + this.tokenCapacity + index] = 0
      frameMask.set(
        createFrameMask(range, frameStride, this.positionCapacity),
        index * this.positionCapacity
      )
    })
    const inputs = {
      tokens: new Tensor(new Int32Array(ranges.length).fill(token), [1, ranges.length]),
      positions: new Tensor(new Int32Array(ranges.length), [1, ranges.length]),
      tokenMask: new Tensor(tokenMask, [ranges.length, maskWidth]),
      frameMask: new Tensor(frameMask, [ranges.length, this.positionCapacity]),
      outputIndexes: new Tensor(Int32Array.from(ranges.keys())),
    }
    return listPredictions(await this.runDecoder(inputs))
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

  /** Runs the last rows of the batch, as many as `inputs.tokens` has. */
  private runDecoder(inputs: Record<string, Tensor>): Promise<InferenceSession.ReturnType> {
    const [rowCount = 0, newCount = 0] = inputs.tokens!.dims
    for (const [name, buffer] of [...this.encoderState, ...this.tokenCache]) {
      const size = getRowSize(buffer)
      const rows = buffer.data.subarray(
        (this.rows.length - rowCount) * size,
        this.rows.length * size
      )
      inputs[name] = new Tensor(rows, [rowCount, ...buffer.rowShape])
    }
    inputs.slotCounts = new Tensor('int64', [this.tokenCapacity, newCount])
    return this.session.run(inputs)
  }
}
