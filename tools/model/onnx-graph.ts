import onnxProto, { type onnx } from 'onnx-proto';

const { AttributeProto, ModelProto, TensorProto } = onnxProto.onnx;

const IR_VERSION = 8;
const OPSET_VERSION = 17;

export const { DataType } = TensorProto;

type TensorData = Float32Array | Uint8Array | Int8Array | Int32Array | BigInt64Array;
type Attributes = Record<string, number | number[] | string>;

function getDataType(data: TensorData): onnx.TensorProto.DataType {
  if (data instanceof Float32Array) return DataType.FLOAT;
  if (data instanceof Uint8Array) return DataType.UINT8;
  if (data instanceof Int8Array) return DataType.INT8;
  return data instanceof Int32Array ? DataType.INT32 : DataType.INT64;
}

function createAttribute(name: string, value: Attributes[string]): onnx.IAttributeProto {
  const { AttributeType } = AttributeProto;
  if (typeof value === 'string') return { name, type: AttributeType.STRING, s: Buffer.from(value) };
  if (typeof value === 'number') return { name, type: AttributeType.INT, i: value };
  return { name, type: AttributeType.INTS, ints: value };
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

  addConstant(data: TensorData, dims: number[] = []): string {
    const name = `constant_${this.initializers.length}`;
    const rawData = new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
    this.initializers.push({ name, dims, dataType: getDataType(data), rawData });
    return name;
  }

  addScalar(value: number): string {
    return this.addConstant(Float32Array.of(value));
  }

  addIntegers(values: number[]): string {
    return this.addConstant(BigInt64Array.from(values, BigInt), [values.length]);
  }

  addNode(opType: string, input: string[], attributes: Attributes = {}): string {
    const name = `${opType}_${this.nodes.length}`;
    const attribute = Object.entries(attributes).map(([key, value]) => createAttribute(key, value));
    this.nodes.push({ opType, input, output: [name], attribute });
    return name;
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
