import { INPUT_SHAPE } from '../../src/pose/moveNet';
import { addConvolution } from './addConvolution';
import { serializeModel } from './serializeModel';
import { findNode, getInputNode, getInputWeight, type TfjsModel, type TfjsNode } from './tfjsModel';
import { addOperator, addTensor, createGraph, type Tensor, type TfliteGraph } from './tfliteGraph';
import { RESIZE_FIELD, TENSOR_TYPE } from './tfliteSchema';

/** The node whose output is the image normalized to [-1, 1]. */
const INPUT_NODE_PATTERN = /Call\/sub_1$/;
const OUTPUT_HEADS = ['center', 'kpt_heatmap', 'kpt_regress', 'kpt_offset'];

function addResize(graph: TfliteGraph, model: TfjsModel, node: TfjsNode, input: Tensor): Tensor {
  const { bytes } = getInputWeight(model, node, 1);
  const size = addTensor(graph, `s${graph.tensors.length}`, [2], {
    type: TENSOR_TYPE.int32,
    bytes,
  });
  const outputShape = [1, ...new Int32Array(bytes.buffer), ...input.shape.slice(-1)];
  return addOperator(graph, 'resizeBilinear', [input, size], outputShape, [
    [RESIZE_FIELD.alignCorners, 'Int8', node.attr.align_corners?.b ? 1 : 0],
    [RESIZE_FIELD.halfPixelCenters, 'Int8', node.attr.half_pixel_centers?.b ? 1 : 0],
  ]);
}

/**
 * Returns the convolutional part of `model` as a .tflite file, with the float16 weights unchanged.
 * The graph's own argmax decoder is omitted, because src/pose decodes between grid cells.
 */
export function convertMoveNet(model: TfjsModel): Uint8Array {
  const graph = createGraph();
  const image = addTensor(graph, 'image', INPUT_SHAPE);
  const outputByNode = new Map([[findNode(model, INPUT_NODE_PATTERN), image]]);

  function addNode(node: TfjsNode): Tensor {
    const input = convertNode(getInputNode(model, node, 0));
    if (node.op === 'AddV2') {
      const addend = convertNode(getInputNode(model, node, 1));
      return addOperator(graph, 'add', [input, addend], input.shape);
    }
    if (node.op === 'ResizeBilinear') return addResize(graph, model, node, input);
    if (/Conv2d/i.test(node.op)) return addConvolution(graph, model, node, input);
    throw new Error(`Node ${node.name} has the unsupported op ${node.op}.`);
  }

  function convertNode(node: TfjsNode): Tensor {
    const output = outputByNode.get(node) ?? addNode(node);
    outputByNode.set(node, output);
    return output;
  }

  const outputs = OUTPUT_HEADS.map((head) => {
    const output = convertNode(findNode(model, new RegExp(`/${head}_0/conv2d_\\d+/BiasAdd$`)));
    output.name = head;
    return output;
  });
  return serializeModel(graph, [image], outputs, `Converted from ${model.sourceUrl}`);
}
