import { range } from 'es-toolkit';
import { ByteBuffer } from 'flatbuffers';

export interface TfliteTensor {
  name: string;
  shape: number[];
  data: Uint8Array;
  scale: number;
  zeroPoint: number;
}

export interface TfliteOperator {
  builtinCode: number;
  inputs: TfliteTensor[];
  output: TfliteTensor;
  /** Reads a field of the operator's options table; an absent field is 0. */
  readOption: (fieldIndex: number, type: 'int8' | 'int32') => number;
}

const WORD_BYTES = 4;

/** A FlatBuffers table whose fields are read by their index in the TensorFlow Lite schema. */
class Table {
  constructor(
    private readonly buffer: ByteBuffer,
    private readonly position: number,
  ) {}

  readInteger(fieldIndex: number, type: 'int8' | 'int32'): number {
    const position = this.findField(fieldIndex);
    if (position === null) return 0;
    return type === 'int8' ? this.buffer.readInt8(position) : this.buffer.readInt32(position);
  }

  readTable(fieldIndex: number): Table {
    const position = this.findField(fieldIndex);
    if (position === null) throw new Error(`Missing table at fieldIndex ${fieldIndex}`);
    return new Table(this.buffer, this.buffer.__indirect(position));
  }

  readTables(fieldIndex: number): Table[] {
    const { start, length } = this.findVector(fieldIndex);
    return range(length).map(
      (index) => new Table(this.buffer, this.buffer.__indirect(start + index * WORD_BYTES)),
    );
  }

  /** Returns an aligned copy of a vector whose elements are `elementBytes` long. */
  readVector(fieldIndex: number, elementBytes: number): ArrayBuffer {
    const { start, length } = this.findVector(fieldIndex);
    return new Uint8Array(this.buffer.bytes().subarray(start, start + length * elementBytes))
      .buffer;
  }

  readIntegers(fieldIndex: number): number[] {
    return [...new Int32Array(this.readVector(fieldIndex, WORD_BYTES))];
  }

  private findField(fieldIndex: number): number | null {
    const offset = this.buffer.__offset(this.position, WORD_BYTES + 2 * fieldIndex);
    return offset === 0 ? null : this.position + offset;
  }

  private findVector(fieldIndex: number): { start: number; length: number } {
    const position = this.findField(fieldIndex);
    if (position === null) return { start: 0, length: 0 };
    return { start: this.buffer.__vector(position), length: this.buffer.__vector_len(position) };
  }
}

const FIELDS = {
  model: { operatorCodes: 1, subgraphs: 2, buffers: 4 },
  operatorCode: { builtinCode: 0 },
  buffer: { data: 0 },
  subgraph: { tensors: 0, operators: 3 },
  tensor: { shape: 0, buffer: 2, name: 3, quantization: 4 },
  quantization: { scale: 2, zeroPoint: 3 },
  operator: { opcodeIndex: 0, inputs: 1, outputs: 2, options: 4 },
} as const;

function getElement<Element>(elements: Element[], index: number | undefined): Element {
  const element = index === undefined ? undefined : elements[index];
  if (element === undefined) throw new Error(`Invalid index ${String(index)} in the TFLite model`);
  return element;
}

function readTensor(tensor: Table, buffers: Table[]): TfliteTensor {
  const buffer = getElement(buffers, tensor.readInteger(FIELDS.tensor.buffer, 'int32'));
  const quantization = tensor.readTable(FIELDS.tensor.quantization);
  const [scale = 0] = new Float32Array(quantization.readVector(FIELDS.quantization.scale, 4));
  const [zeroPoint] = new BigInt64Array(quantization.readVector(FIELDS.quantization.zeroPoint, 8));
  return {
    name: Buffer.from(tensor.readVector(FIELDS.tensor.name, 1)).toString(),
    shape: tensor.readIntegers(FIELDS.tensor.shape),
    data: new Uint8Array(buffer.readVector(FIELDS.buffer.data, 1)),
    scale,
    zeroPoint: Number(zeroPoint ?? 0),
  };
}

/** Returns the operators of a quantised TensorFlow Lite model in execution order. */
export function readTfliteOperators(file: Uint8Array): TfliteOperator[] {
  const buffer = new ByteBuffer(file);
  const model = new Table(buffer, buffer.__indirect(0));
  const buffers = model.readTables(FIELDS.model.buffers);
  const operatorCodes = model.readTables(FIELDS.model.operatorCodes);
  const subgraph = getElement(model.readTables(FIELDS.model.subgraphs), 0);
  const tensors = subgraph
    .readTables(FIELDS.subgraph.tensors)
    .map((tensor) => readTensor(tensor, buffers));

  return subgraph.readTables(FIELDS.subgraph.operators).map((operator) => {
    const opcodeIndex = operator.readInteger(FIELDS.operator.opcodeIndex, 'int32');
    const operatorCode = getElement(operatorCodes, opcodeIndex);
    const inputIndexes = operator.readIntegers(FIELDS.operator.inputs);
    return {
      builtinCode: operatorCode.readInteger(FIELDS.operatorCode.builtinCode, 'int8'),
      inputs: inputIndexes.map((index) => getElement(tensors, index)),
      output: getElement(tensors, operator.readIntegers(FIELDS.operator.outputs)[0]),
      readOption: (fieldIndex, type) =>
        operator.readTable(FIELDS.operator.options).readInteger(fieldIndex, type),
    };
  });
}
