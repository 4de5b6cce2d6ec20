import { readFileSync } from 'node:fs';

export interface TfjsNode {
  readonly name: string;
  readonly op: string;
  readonly input: readonly string[];
  /** Text values (`s`) are base64. */
  readonly attr: {
    readonly strides?: { readonly list: { readonly i: readonly string[] } };
    readonly padding?: { readonly s: string };
    readonly fused_ops?: { readonly list: { readonly s: readonly string[] } };
    readonly align_corners?: { readonly b: boolean };
    readonly half_pixel_centers?: { readonly b: boolean };
  };
}

interface WeightSpec {
  readonly name: string;
  readonly shape: readonly number[];
  readonly quantization?: { readonly dtype: 'float16' };
}

interface ModelJson {
  readonly generatedBy: string;
  readonly modelTopology: { readonly node: readonly TfjsNode[] };
  readonly weightsManifest: readonly { readonly weights: readonly WeightSpec[] }[];
}

interface Weight {
  readonly shape: readonly number[];
  readonly bytes: Uint8Array;
}

export interface TfjsModel {
  readonly sourceUrl: string;
  readonly nodes: readonly TfjsNode[];
  readonly weights: ReadonlyMap<string, Weight>;
}

/** Reads a TensorFlow.js graph model. The checksum of the converted file validates its content. */
export function readTfjsModel(jsonPath: string, weightsPath: string): TfjsModel {
  const json = JSON.parse(readFileSync(jsonPath, 'utf8')) as ModelJson;
  const weightSpecs = json.weightsManifest.flatMap((group) => group.weights);
  const weightBytes = readFileSync(weightsPath);
  const weights = new Map<string, Weight>();
  let byteOffset = 0;
  for (const { name, shape, quantization } of weightSpecs) {
    const elementCount = shape.reduce((product, size) => product * size, 1);
    const byteLength = elementCount * (quantization ? 2 : 4);
    // A copy starts at offset 0 of its own buffer, so wider typed arrays can view it.
    const bytes = new Uint8Array(weightBytes.subarray(byteOffset, byteOffset + byteLength));
    weights.set(name, { shape, bytes });
    byteOffset += byteLength;
  }
  return { sourceUrl: json.generatedBy, nodes: json.modelTopology.node, weights };
}

export function findNode(model: TfjsModel, namePattern: RegExp): TfjsNode {
  const node = model.nodes.find(({ name }) => namePattern.test(name));
  if (!node) throw new Error(`No node name matches ${namePattern.source}.`);
  return node;
}

export function getInputNode(model: TfjsModel, node: TfjsNode, inputIndex: number): TfjsNode {
  const inputNode = model.nodes.find(({ name }) => name === node.input[inputIndex]);
  if (!inputNode) throw new Error(`Node ${node.name} has no input ${inputIndex}.`);
  return inputNode;
}

export function getInputWeight(model: TfjsModel, node: TfjsNode, inputIndex: number): Weight {
  const weight = model.weights.get(getInputNode(model, node, inputIndex).name);
  if (!weight) throw new Error(`Input ${inputIndex} of node ${node.name} is not a weight.`);
  return weight;
}
