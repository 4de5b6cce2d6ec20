import { type Field, type OperatorKind, TENSOR_TYPE } from './tfliteSchema';

export interface Tensor {
  name: string;
  readonly index: number;
  readonly shape: readonly number[];
  readonly type: number;
  readonly bufferIndex: number;
}

export interface Operator {
  readonly kind: OperatorKind;
  readonly inputs: readonly Tensor[];
  readonly output: Tensor;
  readonly options: readonly Field[];
}

/** `operators` are in execution order. */
export interface TfliteGraph {
  readonly tensors: Tensor[];
  readonly buffers: Uint8Array[];
  readonly operators: Operator[];
}

/** The schema reserves buffer 0 for tensors without constant data. */
export function createGraph(): TfliteGraph {
  return { tensors: [], buffers: [new Uint8Array(0)], operators: [] };
}

export function addTensor(
  graph: TfliteGraph,
  name: string,
  shape: readonly number[],
  constant?: { readonly type: number; readonly bytes: Uint8Array },
): Tensor {
  const tensor = {
    name,
    index: graph.tensors.length,
    shape,
    type: constant?.type ?? TENSOR_TYPE.float32,
    bufferIndex: constant ? graph.buffers.push(constant.bytes) - 1 : 0,
  };
  graph.tensors.push(tensor);
  return tensor;
}

/** Returns the operator's output tensor. */
export function addOperator(
  graph: TfliteGraph,
  kind: OperatorKind,
  inputs: readonly Tensor[],
  outputShape: readonly number[],
  options: readonly Field[] = [],
): Tensor {
  const output = addTensor(graph, `t${graph.tensors.length}`, outputShape);
  graph.operators.push({ kind, inputs, output, options });
  return output;
}

/** Stores `bytes` as float16 and returns the float32 tensor that the runtime expands them to. */
export function addFloat16Weight(
  graph: TfliteGraph,
  shape: readonly number[],
  bytes: Uint8Array,
): Tensor {
  const constant = { type: TENSOR_TYPE.float16, bytes };
  const weight = addTensor(graph, `w${graph.tensors.length}`, shape, constant);
  return addOperator(graph, 'dequantize', [weight], shape);
}
