// The subset of TensorFlow Lite's schema.fbs that MoveNet needs. A field number is the position of
// the field in its table.

export const FILE_IDENTIFIER = 'TFL3';
export const SCHEMA_VERSION = 3;

export const MODEL_FIELD = {
  version: 0,
  operatorCodes: 1,
  subgraphs: 2,
  description: 3,
  buffers: 4,
};
export const SUBGRAPH_FIELD = { tensors: 0, inputs: 1, outputs: 2, operators: 3, name: 4 };
export const TENSOR_FIELD = { shape: 0, type: 1, buffer: 2, name: 3 };
export const BUFFER_FIELD = { data: 0 };
export const OPERATOR_FIELD = { opcodeIndex: 0, inputs: 1, outputs: 2, optionsType: 3, options: 4 };
export const OPERATOR_CODE_FIELD = { deprecatedBuiltinCode: 0, version: 2, builtinCode: 3 };
export const CONV_FIELD = { padding: 0, strideWidth: 1, strideHeight: 2, activation: 3 };
export const DEPTHWISE_CONV_FIELD = { ...CONV_FIELD, depthMultiplier: 3, activation: 4 };
export const RESIZE_FIELD = { alignCorners: 2, halfPixelCenters: 3 };

export const TENSOR_TYPE = { float32: 0, float16: 1, int32: 2 };
export const PADDING = { same: 0, valid: 1 };
export const ACTIVATION = { none: 0, relu: 1, relu6: 3 };
export const NO_OPTIONS_TYPE = 0;

/** `optionsType` is the operator's member of the BuiltinOptions union. */
export const OPERATORS = {
  add: { builtinCode: 0, version: 1, optionsType: 11 },
  conv: { builtinCode: 3, version: 1, optionsType: 1 },
  depthwiseConv: { builtinCode: 4, version: 1, optionsType: 2 },
  dequantize: { builtinCode: 6, version: 2, optionsType: NO_OPTIONS_TYPE },
  resizeBilinear: { builtinCode: 23, version: 3, optionsType: 15 },
};

export type OperatorKind = keyof typeof OPERATORS;

/** A FlatBuffers table field. A value of 0 is the default and is not written. */
export type Field = readonly [
  fieldNumber: number,
  type: 'Int8' | 'Int32' | 'Offset',
  value: number,
];
