import { getInputWeight, type TfjsModel, type TfjsNode } from './tfjsModel';
import { addFloat16Weight, addOperator, type Tensor, type TfliteGraph } from './tfliteGraph';
import { ACTIVATION, CONV_FIELD, DEPTHWISE_CONV_FIELD, type Field, PADDING } from './tfliteSchema';

const ACTIVATION_BY_FUSED_OP: Readonly<Record<string, number>> = {
  Relu: ACTIVATION.relu,
  Relu6: ACTIVATION.relu6,
};

/** Reorders a float16 filter from [height, width, input, output] to [output, height, width, input]. */
function transposeFilter(bytes: Uint8Array, outputCount: number): Uint8Array {
  const source = new Uint16Array(bytes.buffer);
  const transposed = new Uint16Array(source.length);
  const rowLength = source.length / outputCount;
  source.forEach((value, index) => {
    transposed[(index % outputCount) * rowLength + Math.floor(index / outputCount)] = value;
  });
  return new Uint8Array(transposed.buffer);
}

/** Adds a regular or depthwise convolution with its fused bias and activation. */
export function addConvolution(
  graph: TfliteGraph,
  model: TfjsModel,
  node: TfjsNode,
  input: Tensor,
): Tensor {
  const filter = getInputWeight(model, node, 1);
  const [kernelHeight = 0, kernelWidth = 0, inputCount = 0, filterCount = 0] = filter.shape;
  const [, height = 0, width = 0] = input.shape;
  const stride = Number(node.attr.strides?.list.i[1]);
  const padding = atob(node.attr.padding?.s ?? '') === 'SAME' ? PADDING.same : PADDING.valid;
  const fusedOp = atob(node.attr.fused_ops?.list.s[1] ?? '');
  const activation = ACTIVATION_BY_FUSED_OP[fusedOp] ?? ACTIVATION.none;
  if (padding === PADDING.valid && kernelHeight !== 1) {
    throw new Error(`Node ${node.name}: VALID padding is supported for 1×1 kernels only.`);
  }

  const isDepthwise = node.op.includes('Depthwise');
  const outputCount = isDepthwise ? inputCount : filterCount;
  const outputShape = [1, Math.ceil(height / stride), Math.ceil(width / stride), outputCount];
  const hasBias = node.input.length > 2;
  const biasBytes = hasBias
    ? getInputWeight(model, node, 2).bytes
    : new Uint8Array(outputCount * 2);
  const bias = addFloat16Weight(graph, [outputCount], biasBytes);
  const commonOptions: Field[] = [
    [CONV_FIELD.padding, 'Int8', padding],
    [CONV_FIELD.strideWidth, 'Int32', stride],
    [CONV_FIELD.strideHeight, 'Int32', stride],
  ];

  if (isDepthwise) {
    const kernel = addFloat16Weight(
      graph,
      [1, kernelHeight, kernelWidth, outputCount],
      filter.bytes,
    );
    return addOperator(graph, 'depthwiseConv', [input, kernel, bias], outputShape, [
      ...commonOptions,
      [DEPTHWISE_CONV_FIELD.depthMultiplier, 'Int32', 1],
      [DEPTHWISE_CONV_FIELD.activation, 'Int8', activation],
    ]);
  }
  const kernelShape = [outputCount, kernelHeight, kernelWidth, inputCount];
  const kernel = addFloat16Weight(graph, kernelShape, transposeFilter(filter.bytes, outputCount));
  return addOperator(graph, 'conv', [input, kernel, bias], outputShape, [
    ...commonOptions,
    [CONV_FIELD.activation, 'Int8', activation],
  ]);
}
