import { GraphBuilder } from '../../backend/src/services/identification/graphs/graphBuilder';
import { quantizeRows } from '../../backend/src/services/identification/graphs/quantizeRows';
import {
  readTensor,
  type StateDict,
  type Tensor,
} from '../../backend/src/services/identification/weights/tensor';

const BATCH_NORM_EPSILON = 1e-3;
/** The smaller tensors, which are the early and depthwise filters, are sensitive to rounding. */
const MIN_INT8_PARAMETER_COUNT = 32_000;

/** The seven stages of EfficientNet-Lite2. `stride` applies to the first block of a stage. */
const STAGES = [
  { blockCount: 1, stride: 1 },
  { blockCount: 3, stride: 2 },
  { blockCount: 3, stride: 2 },
  { blockCount: 4, stride: 2 },
  { blockCount: 4, stride: 1 },
  { blockCount: 5, stride: 2 },
  { blockCount: 1, stride: 1 },
];

function foldBatchNorm(stateDict: StateDict, convolutionName: string, normName: string) {
  const readNorm = (name: string) => readTensor(stateDict, `${normName}.${name}`).values;
  const [means, variances] = [readNorm('running_mean'), readNorm('running_var')];
  const gains = readNorm('weight').map(
    (gain, channel) => gain / Math.sqrt((variances[channel] ?? NaN) + BATCH_NORM_EPSILON),
  );
  const biases = readNorm('bias').map(
    (bias, channel) => bias - (means[channel] ?? NaN) * (gains[channel] ?? NaN),
  );
  const { shape, values } = readTensor(stateDict, `${convolutionName}.weight`);
  const filterLength = values.length / gains.length;
  return {
    weight: {
      shape,
      values: values.map(
        (value, index) => value * (gains[Math.floor(index / filterLength)] ?? NaN),
      ),
    },
    bias: { shape: [biases.length], values: biases },
  };
}

/** Stores `weight` as int8. ONNX Runtime folds it back to float32 when it loads the graph. */
function addInt8Weight(graph: GraphBuilder, weight: Tensor): string {
  const { values, scales } = quantizeRows(weight);
  const scaleShape = weight.shape.map((size, axis) => (axis === 0 ? size : 1));
  return graph.addDequantization(
    graph.addConstant({ shape: weight.shape, values }),
    graph.addConstant({ shape: scaleShape, values: scales }),
  );
}

/** Builds EfficientNet-Lite2 from the state dict of the efficientnet_lite_pytorch package. */
export function buildEfficientNetGraph(stateDict: StateDict): Uint8Array {
  const graph = new GraphBuilder();
  const relu6Bounds = [0, 6].map((bound) =>
    graph.addConstant({ shape: [], values: Float32Array.of(bound) }),
  );
  const addRelu6 = (input: string) => graph.addNode('Clip', [input, ...relu6Bounds]);

  function addWeight(weight: Tensor): string {
    const isInt8 = weight.values.length >= MIN_INT8_PARAMETER_COUNT;
    return isInt8 ? addInt8Weight(graph, weight) : graph.addConstant(weight);
  }

  function addConvolution(input: string, name: string, normName: string, stride = 1): string {
    const { weight, bias } = foldBatchNorm(stateDict, name, normName);
    const isDepthwise = weight.shape[1] === 1;
    return graph.addNode('Conv', [input, addWeight(weight), graph.addConstant(bias)], {
      auto_pad: 'SAME_UPPER',
      group: isDepthwise ? bias.values.length : 1,
      kernel_shape: weight.shape.slice(2),
      strides: [stride, stride],
    });
  }

  function addBlock(input: string, prefix: string, stride: number): string {
    const expanded = stateDict.has(`${prefix}._expand_conv.weight`)
      ? addRelu6(addConvolution(input, `${prefix}._expand_conv`, `${prefix}._bn0`))
      : input;
    const filtered = addRelu6(
      addConvolution(expanded, `${prefix}._depthwise_conv`, `${prefix}._bn1`, stride),
    );
    return addConvolution(filtered, `${prefix}._project_conv`, `${prefix}._bn2`);
  }

  let features = addRelu6(addConvolution('pixels', '_conv_stem', '_bn0', 2));
  let blockIndex = 0;
  for (const { blockCount, stride } of STAGES) {
    features = addBlock(features, `_blocks.${blockIndex++}`, stride);
    for (let repeat = 1; repeat < blockCount; repeat++) {
      features = graph.addNode('Add', [addBlock(features, `_blocks.${blockIndex++}`, 1), features]);
    }
  }
  features = addRelu6(addConvolution(features, '_conv_head', '_bn1'));
  const pooled = graph.addNode('Flatten', [graph.addNode('GlobalAveragePool', [features])]);
  const logits = graph.addNode(
    'Gemm',
    [
      pooled,
      addWeight(readTensor(stateDict, '_fc.weight')),
      graph.addConstant(readTensor(stateDict, '_fc.bias')),
    ],
    { transB: 1 },
  );
  return graph.encodeModel(
    { name: 'pixels', type: 'FLOAT', shape: [1, 3, 'height', 'width'] },
    logits,
  );
}
