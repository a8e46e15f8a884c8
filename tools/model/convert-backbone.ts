import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { range } from 'es-toolkit';
import { DataType, MAX_INT8, OnnxGraph } from './onnx-graph';
import { readTfliteOperators, type TfliteOperator, type TfliteTensor } from './tflite-reader';

const EXPECTED_SHA256 = '6aecf177dc84a11dc5ea8f03df188039dded543fc7cd03f3b89a6541dbb37ee6';
const OUTPUT_FILE = new URL('../../apps/server/models/backbone.onnx', import.meta.url);
const OUTPUT_BLOCKS = ['5d', '6a', '6b', '6c', '6d', '6e', '7a', '7b', '7c'];
const LAST_TENSOR_SUFFIX = 'Mixed_7c/concat';

const BUILTIN_CODES = { averagePool: 1, concatenation: 2, convolution: 3, maxPool: 17 };
const OPTION_FIELDS = { padding: 0, strideW: 1, strideH: 2, filterWidth: 3, filterHeight: 4 };
const VALID_PADDING = 1;
const TO_CHANNELS_FIRST = [0, 3, 1, 2];
const TO_CHANNELS_LAST = [0, 2, 3, 1];

interface Filter {
  weights: number[];
  step: number;
}

const graph = new OnnxGraph();
/** The ONNX value of each activation tensor, as NCHW uint8. */
const quantisedValues = new Map<TfliteTensor, string>();

function addQuantisation({ scale, zeroPoint }: TfliteTensor): string[] {
  return [graph.addConstant(Float32Array.of(scale)), graph.addConstant(Uint8Array.of(zeroPoint))];
}

function dequantiseActivation(tensor: TfliteTensor): string {
  const value = quantisedValues.get(tensor);
  if (value === undefined) throw new Error(`Tensor "${tensor.name}" has no producer`);
  return graph.addNode('DequantizeLinear', [value, ...addQuantisation(tensor)]);
}

function getWindowAttributes(
  { readOption }: TfliteOperator,
  kernelShape: number[],
): Record<string, number[]> {
  // Every SAME operator of this model has stride 1 and an odd kernel, so padding is symmetric.
  const isValid = readOption(OPTION_FIELDS.padding, 'int8') === VALID_PADDING;
  const padding = kernelShape.map((size) => (isValid ? 0 : (size - 1) / 2));
  return {
    kernel_shape: kernelShape,
    strides: [OPTION_FIELDS.strideH, OPTION_FIELDS.strideW].map((field) =>
      readOption(field, 'int32'),
    ),
    pads: [...padding, ...padding],
  };
}

/**
 * Converts one HWI uint8 filter to IHW symmetric int8, which ONNX Runtime convolves much faster.
 * `step` is the new scale over the old one: 1, and so lossless, unless a weight exceeds int8.
 */
function convertFilter(kernel: TfliteTensor, filterIndex: number): Filter {
  const [, height = 0, width = 0, inputCount = 0] = kernel.shape;
  const area = height * width;
  const start = filterIndex * area * inputCount;
  const weights = range(area * inputCount).map((index) => {
    const sourceIndex = start + (index % area) * inputCount + Math.floor(index / area);
    return (kernel.data[sourceIndex] ?? 0) - kernel.zeroPoint;
  });
  const step = Math.max(1, ...weights.map((weight) => Math.abs(weight) / MAX_INT8));
  return { weights: weights.map((weight) => Math.round(weight / step)), step };
}

function addPerFilterConstant(
  data: Int8Array | Int32Array,
  dims: number[],
  scales: number[],
): string {
  const zeroPoints = data.slice(0, scales.length).fill(0);
  const inputs = [
    graph.addConstant(data, dims),
    graph.addConstant(Float32Array.from(scales), [scales.length]),
    graph.addConstant(zeroPoints, [scales.length]),
  ];
  return graph.addNode('DequantizeLinear', inputs, { axis: 0 });
}

function addConvolution(operator: TfliteOperator): string {
  const [input, kernel, bias] = operator.inputs;
  if (!input || !kernel || !bias) throw new Error(`"${operator.output.name}" needs three inputs`);
  const [filterCount = 0, height = 0, width = 0, inputCount = 0] = kernel.shape;
  const filters = range(filterCount).map((index) => convertFilter(kernel, index));
  const weights = addPerFilterConstant(
    Int8Array.from(filters.flatMap((filter) => filter.weights)),
    [filterCount, inputCount, height, width],
    filters.map(({ step }) => kernel.scale * step),
  );
  const biases = addPerFilterConstant(
    new Int32Array(bias.data.buffer).map((value, index) =>
      Math.round(value / (filters[index]?.step ?? 1)),
    ),
    [filterCount],
    filters.map(({ step }) => input.scale * kernel.scale * step),
  );
  const attributes = getWindowAttributes(operator, [height, width]);
  return graph.addNode('Conv', [dequantiseActivation(input), weights, biases], attributes);
}

function addPool(opType: string, operator: TfliteOperator): string {
  const kernelShape = [OPTION_FIELDS.filterHeight, OPTION_FIELDS.filterWidth].map((field) =>
    operator.readOption(field, 'int32'),
  );
  const inputs = operator.inputs.map(dequantiseActivation);
  return graph.addNode(opType, inputs, getWindowAttributes(operator, kernelShape));
}

function addOperator(operator: TfliteOperator): string {
  switch (operator.builtinCode) {
    case BUILTIN_CODES.convolution:
      return addConvolution(operator);
    case BUILTIN_CODES.averagePool:
      return addPool('AveragePool', operator);
    case BUILTIN_CODES.maxPool:
      return addPool('MaxPool', operator);
    case BUILTIN_CODES.concatenation:
      return graph.addNode('Concat', operator.inputs.map(dequantiseActivation), { axis: 1 });
    default:
      throw new Error(`Unsupported builtinCode ${operator.builtinCode}`);
  }
}

/** The input is NHWC uint8 RGB; the outputs are NHWC uint8 feature maps. */
function convertOperators(operators: TfliteOperator[]): Uint8Array {
  const inputTensor = operators[0]?.inputs[0];
  if (!inputTensor) throw new Error('The model has no input tensor');
  const pixels = graph.addInput('pixels', [1, 'height', 'width', 3], DataType.UINT8);
  const input = graph.addNode('Transpose', [pixels], { perm: TO_CHANNELS_FIRST });
  quantisedValues.set(inputTensor, input);

  const lastIndex = operators.findIndex(({ output }) => output.name.endsWith(LAST_TENSOR_SUFFIX));
  for (const operator of operators.slice(0, lastIndex + 1)) {
    const { output } = operator;
    // Quantising to the output's range also applies the fused activation function.
    const result = addOperator(operator);
    const value = graph.addNode('QuantizeLinear', [result, ...addQuantisation(output)]);
    quantisedValues.set(output, value);

    const block = OUTPUT_BLOCKS.find((name) => output.name.endsWith(`Mixed_${name}/concat`));
    if (block === undefined) continue;
    const featureMap = graph.addNode('Transpose', [value], { perm: TO_CHANNELS_LAST });
    graph.addOutput(`mixed_${block}`, featureMap, DataType.UINT8);
  }
  return graph.encodeModel();
}

const { values } = parseArgs({ options: { 'tflite-file': { type: 'string' } } });
const tfliteFile = values['tflite-file'];
if (tfliteFile === undefined) throw new Error('Missing --tflite-file: the path of graph.lite');

const file = await readFile(tfliteFile);
const sha256 = createHash('sha256').update(file).digest('hex');
if (sha256 !== EXPECTED_SHA256) {
  throw new Error(`Invalid --tflite-file: SHA-256 is ${sha256}, expected ${EXPECTED_SHA256}`);
}
await writeFile(OUTPUT_FILE, convertOperators(readTfliteOperators(file)));
