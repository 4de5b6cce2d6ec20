import type { Builder } from 'flatbuffers';

import type { Field } from './tfliteSchema';

const MAX_FIELD_COUNT = 8;
const VECTOR_ELEMENT_BYTES = 4;
/** The TensorFlow Lite schema aligns constant data to 16 bytes. */
const BUFFER_ALIGNMENT_BYTES = 16;

// A FlatBuffer is built back to front. Each function returns the offset of what it wrote.

export function writeTable(builder: Builder, fields: readonly Field[]): number {
  builder.startObject(MAX_FIELD_COUNT);
  for (const [fieldNumber, type, value] of fields)
    builder[`addField${type}`](fieldNumber, value, 0);
  return builder.endObject();
}

export function writeVector(
  builder: Builder,
  type: 'Int32' | 'Offset',
  values: readonly number[],
): number {
  builder.startVector(VECTOR_ELEMENT_BYTES, values.length, VECTOR_ELEMENT_BYTES);
  for (const value of [...values].reverse()) builder[`add${type}`](value);
  return builder.endVector();
}

/** `listFields` may write the vectors and tables that the item's fields point to. */
export function writeTableVector<Item>(
  builder: Builder,
  items: readonly Item[],
  listFields: (item: Item) => readonly Field[],
): number {
  const tableOffsets = items.map((item) => writeTable(builder, listFields(item)));
  return writeVector(builder, 'Offset', tableOffsets);
}

export function writeBytes(builder: Builder, bytes: Uint8Array): number {
  builder.startVector(1, bytes.length, BUFFER_ALIGNMENT_BYTES);
  for (const byte of bytes.slice().reverse()) builder.writeInt8(byte);
  return builder.endVector();
}
