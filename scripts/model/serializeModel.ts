import { Builder } from 'flatbuffers';

import { writeBytes, writeTable, writeTableVector, writeVector } from './flatBuffer';
import type { Operator, Tensor, TfliteGraph } from './tfliteGraph';
import {
  BUFFER_FIELD,
  FILE_IDENTIFIER,
  MODEL_FIELD,
  NO_OPTIONS_TYPE,
  OPERATOR_CODE_FIELD,
  OPERATOR_FIELD,
  OPERATORS,
  SCHEMA_VERSION,
  SUBGRAPH_FIELD,
  TENSOR_FIELD,
} from './tfliteSchema';

function writeTensorIndexes(builder: Builder, tensors: readonly Tensor[]): number {
  const indexes = tensors.map(({ index }) => index);
  return writeVector(builder, 'Int32', indexes);
}

function writeTensors(builder: Builder, tensors: readonly Tensor[]): number {
  return writeTableVector(builder, tensors, ({ shape, type, bufferIndex, name }) => [
    [TENSOR_FIELD.shape, 'Offset', writeVector(builder, 'Int32', shape)],
    [TENSOR_FIELD.type, 'Int8', type],
    [TENSOR_FIELD.buffer, 'Int32', bufferIndex],
    [TENSOR_FIELD.name, 'Offset', builder.createString(name)],
  ]);
}

function writeOperators(builder: Builder, operators: readonly Operator[]): number {
  return writeTableVector(builder, operators, ({ kind, inputs, output, options }) => {
    const { optionsType } = OPERATORS[kind];
    const hasOptions = optionsType !== NO_OPTIONS_TYPE;
    return [
      [OPERATOR_FIELD.opcodeIndex, 'Int32', Object.keys(OPERATORS).indexOf(kind)],
      [OPERATOR_FIELD.inputs, 'Offset', writeTensorIndexes(builder, inputs)],
      [OPERATOR_FIELD.outputs, 'Offset', writeTensorIndexes(builder, [output])],
      [OPERATOR_FIELD.optionsType, 'Int8', optionsType],
      [OPERATOR_FIELD.options, 'Offset', hasOptions ? writeTable(builder, options) : 0],
    ];
  });
}

function writeOperatorCodes(builder: Builder): number {
  return writeTableVector(builder, Object.values(OPERATORS), ({ builtinCode, version }) => [
    [OPERATOR_CODE_FIELD.deprecatedBuiltinCode, 'Int8', builtinCode],
    [OPERATOR_CODE_FIELD.version, 'Int32', version],
    [OPERATOR_CODE_FIELD.builtinCode, 'Int32', builtinCode],
  ]);
}

/** Returns the bytes of a .tflite file. The order of the writes determines its checksum. */
export function serializeModel(
  graph: TfliteGraph,
  inputs: readonly Tensor[],
  outputs: readonly Tensor[],
  description: string,
): Uint8Array {
  const builder = new Builder();
  const buffersOffset = writeTableVector(builder, graph.buffers, (bytes) =>
    bytes.length > 0 ? [[BUFFER_FIELD.data, 'Offset', writeBytes(builder, bytes)]] : [],
  );
  const tensorsOffset = writeTensors(builder, graph.tensors);
  const operatorsOffset = writeOperators(builder, graph.operators);
  const subgraphOffset = writeTable(builder, [
    [SUBGRAPH_FIELD.tensors, 'Offset', tensorsOffset],
    [SUBGRAPH_FIELD.inputs, 'Offset', writeTensorIndexes(builder, inputs)],
    [SUBGRAPH_FIELD.outputs, 'Offset', writeTensorIndexes(builder, outputs)],
    [SUBGRAPH_FIELD.operators, 'Offset', operatorsOffset],
    [SUBGRAPH_FIELD.name, 'Offset', builder.createString('main')],
  ]);
  const modelOffset = writeTable(builder, [
    [MODEL_FIELD.version, 'Int32', SCHEMA_VERSION],
    [MODEL_FIELD.operatorCodes, 'Offset', writeOperatorCodes(builder)],
    [MODEL_FIELD.subgraphs, 'Offset', writeVector(builder, 'Offset', [subgraphOffset])],
    [MODEL_FIELD.description, 'Offset', builder.createString(description)],
    [MODEL_FIELD.buffers, 'Offset', buffersOffset],
  ]);
  builder.finish(modelOffset, FILE_IDENTIFIER);
  return builder.asUint8Array();
}
