import { appendFileSync, truncateSync, writeFileSync } from 'node:fs'
import { basename } from 'node:path'
import { create, toBinary, type MessageInitShape } from '@bufbuild/protobuf'
import {
  AttributeProto_AttributeType as AttributeType,
  TensorProto_DataLocation as DataLocation,
  TensorProto_DataType as DataType,
  ModelProtoSchema,
  type NodeProtoSchema,
  type TensorProtoSchema,
  type ValueInfoProtoSchema,
} from 'onnx-buf'

export const DATA_TYPES = {
  float32: DataType.FLOAT,
  int8: DataType.INT8,
  uint8: DataType.UINT8,
  int32: DataType.INT32,
  int64: DataType.INT64,
}

type ElementType = keyof typeof DATA_TYPES
/** A value's name, a float scalar or an int64 vector. */
type Operand = string | number | number[]
type Attributes = Record<string, number | number[] | string | { float: number }>

/** Larger constants go to a separate file, page-aligned so that the runtime can map them. */
const PAGE_BYTES = 4096
const CONTRIB_DOMAIN = 'com.microsoft'
const CONTRIB_OPERATORS = [
  'DynamicQuantizeMatMul',
  'FusedMatMul',
  'Gelu',
  'MatMulIntegerToFloat',
  'MultiHeadAttention',
]

function encodeAttribute([name, value]: [string, Attributes[string]]) {
  if (typeof value === 'string') return { name, type: AttributeType.STRING, s: Buffer.from(value) }
  if (typeof value === 'number') return { name, type: AttributeType.INT, i: BigInt(value) }
  if ('float' in value) return { name, type: AttributeType.FLOAT, f: value.float }
  return { name, type: AttributeType.INTS, ints: value.map(BigInt) }
}

function describeValue(name: string, type: ElementType) {
  const value = { case: 'tensorType', value: { elemType: DATA_TYPES[type] } } as const
  return { name, type: { value } }
}

/** Writes an ONNX model. Each `add` method returns the name of the value that it defines. */
export class GraphWriter {
  private readonly nodes: MessageInitShape<typeof NodeProtoSchema>[] = []
  private readonly constants: MessageInitShape<typeof TensorProtoSchema>[] = []
  private readonly inputs: MessageInitShape<typeof ValueInfoProtoSchema>[] = []
  private readonly outputs: MessageInitShape<typeof ValueInfoProtoSchema>[] = []
  private dataByteCount = 0

  constructor(private readonly modelPath: string) {}

  addInput(name: string, type: ElementType): string {
    this.inputs.push(describeValue(name, type))
    return name
  }

  addOutput(name: string, type: ElementType, value: string): void {
    this.nodes.push({ opType: 'Identity', input: [value], output: [name] })
    this.outputs.push(describeValue(name, type))
  }

  addConstant(type: ElementType, data: ArrayBufferView, shape: number[]): string {
    const name = `constant${this.constants.length}`
    const tensor = { name, dataType: DATA_TYPES[type], dims: shape.map(BigInt) }
    const rawData = new Uint8Array(data.buffer, data.byteOffset, data.byteLength)
    if (rawData.length < PAGE_BYTES) {
      this.constants.push({ ...tensor, rawData: rawData.slice() })
      return name
    }
    const dataPath = `${this.modelPath}.data`
    const externalData = [
      { key: 'location', value: basename(dataPath) },
      { key: 'offset', value: String(this.dataByteCount) },
      { key: 'length', value: String(rawData.length) },
    ]
    this.constants.push({ ...tensor, dataLocation: DataLocation.EXTERNAL, externalData })
    appendFileSync(dataPath, rawData)
    this.dataByteCount += Math.ceil(rawData.length / PAGE_BYTES) * PAGE_BYTES
    truncateSync(dataPath, this.dataByteCount)
    return name
  }

  addNode(opType: string, operands: Operand[], attributes: Attributes = {}): string {
    return this.addMultiOutputNode(opType, operands, attributes, ['output']).output
  }

  addMultiOutputNode<OutputName extends string>(
    opType: string,
    operands: Operand[],
    attributes: Attributes,
    outputNames: OutputName[]
  ): Record<OutputName, string> {
    const name = `${opType}${this.nodes.length}`
    const input = operands.map((operand) => {
      if (typeof operand === 'string') return operand
      return typeof operand === 'number'
        ? this.addConstant('float32', Float32Array.of(operand), [])
        : this.addConstant('int64', BigInt64Array.from(operand, BigInt), [operand.length])
    })
    const outputs = Object.fromEntries(outputNames.map((key) => [key, `${name}.${key}`]))
    this.nodes.push({
      name,
      opType,
      domain: CONTRIB_OPERATORS.includes(opType) ? CONTRIB_DOMAIN : '',
      input,
      output: Object.values(outputs),
      attribute: Object.entries(attributes).map(encodeAttribute),
    })
    return outputs as Record<OutputName, string>
  }

  saveModel(): void {
    const model = create(ModelProtoSchema, {
      irVersion: 9n,
      opsetImport: [{ version: 19n }, { domain: CONTRIB_DOMAIN, version: 1n }],
      graph: {
        name: basename(this.modelPath),
        node: this.nodes,
        initializer: this.constants,
        input: this.inputs,
        output: this.outputs,
      },
    })
    writeFileSync(this.modelPath, toBinary(ModelProtoSchema, model))
  }
}
