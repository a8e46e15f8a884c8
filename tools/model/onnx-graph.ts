import onnxProto, { type onnx } from 'onnx-proto';

const { AttributeProto, ModelProto, TensorProto } = onnxProto.onnx;

const IR_VERSION = 8;
const OPSET_VERSION = 17;

export const { DataType } = TensorProto;
export const MAX_INT8 = 127;

type TensorData = Float32Array | Uint8Array | Int8Array | Int32Array | BigInt64Array;
type Attributes = Record<string, number | number[] | { float: number }>;

function getDataType(data: TensorData): onnx.TensorProto.DataType {
  if (data instanceof Float32Array) return DataType.FLOAT;
  if (data instanceof Uint8Array) return DataType.UINT8;
  if (data instanceof Int8Array) return DataType.INT8;
  return data instanceof Int32Array ? DataType.INT32 : DataType.INT64;
}

function createAttribute(name: string, value: Attributes[string]): onnx.IAttributeProto {
  const { AttributeType } = AttributeProto;
  if (typeof value === 'number') return { name, type: AttributeType.INT, i: value };
  if (Array.isArray(value)) return { name, type: AttributeType.INTS, ints: value };
  return { name, type: AttributeType.FLOAT, f: value.float };
}

/** Builds an ONNX model. Methods take and return value names. */
export class OnnxGraph {
  private readonly nodes: onnx.INodeProto[] = [];
  private readonly initializers: onnx.ITensorProto[] = [];
  private readonly inputs: onnx.IValueInfoProto[] = [];
  private readonly outputs: onnx.IValueInfoProto[] = [];

  /** A string in `shape` names a dynamic dimension. */
  addInput(name: string, shape: (number | string)[], elemType = DataType.FLOAT): string {
    const dim = shape.map((size) =>
      typeof size === 'string' ? { dimParam: size } : { dimValue: size },
    );
    this.inputs.push({ name, type: { tensorType: { elemType, shape: { dim } } } });
    return name;
  }

  addOutput(name: string, value: string, elemType = DataType.FLOAT): void {
    this.nodes.push({ opType: 'Identity', input: [value], output: [name] });
    this.outputs.push({ name, type: { tensorType: { elemType } } });
  }

  addConstant(data: TensorData, dims: readonly number[] = []): string {
    const name = `constant_${this.initializers.length}`;
    const rawData = new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
    this.initializers.push({ name, dims: [...dims], dataType: getDataType(data), rawData });
    return name;
  }

  addScalar(value: number): string {
    return this.addConstant(Float32Array.of(value));
  }

  addVector(data: TensorData): string {
    return this.addConstant(data, [data.length]);
  }

  addIntegers(values: number[]): string {
    return this.addVector(BigInt64Array.from(values, BigInt));
  }

  addNode(opType: string, input: string[], attributes: Attributes = {}): string {
    const name = `${opType}_${this.nodes.length}`;
    const attribute = Object.entries(attributes).map(([key, value]) => createAttribute(key, value));
    this.nodes.push({ opType, input, output: [name], attribute });
    return name;
  }

  addScaled(value: string, factor: number): string {
    return this.addNode('Mul', [value, this.addScalar(factor)]);
  }

  addFloatCast(value: string): string {
    return this.addNode('Cast', [value], { to: DataType.FLOAT });
  }

  /** Adds a float constant that the file stores as int8, in a quarter of the bytes. */
  addQuantisedMatrix({ data, dims }: { data: Float32Array; dims: readonly number[] }): string {
    const scale = data.reduce((max, value) => Math.max(max, Math.abs(value)), 0) / MAX_INT8;
    const integers = Int8Array.from(data, (value) => Math.round(value / scale));
    return this.addScaled(this.addFloatCast(this.addConstant(integers, dims)), scale);
  }

  encodeModel(): Uint8Array {
    return ModelProto.encode({
      irVersion: IR_VERSION,
      opsetImport: [{ version: OPSET_VERSION }],
      graph: {
        name: 'graph',
        node: this.nodes,
        initializer: this.initializers,
        input: this.inputs,
        output: this.outputs,
      },
    }).finish();
  }
}
