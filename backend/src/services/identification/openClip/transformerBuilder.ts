import { GraphBuilder } from '../graphs/graphBuilder';
import { quantizeRows } from '../graphs/quantizeRows';
import { readTensor, type StateDict } from '../weights/tensor';

const LAYER_NORM_EPSILON = 1e-5;
const QUICK_GELU_ALPHA = 1.702;
/** On CPUs without VNNI, the sum of two uint8 × int8 products overflows for larger weights. */
const MAX_WEIGHT_MAGNITUDE = 63;
const MIN_TOKEN_SCALE = 1e-6;

interface TransformerConfig {
  layerCount: number;
  width: number;
  headCount: number;
  isQuickGelu: boolean;
  isCausal: boolean;
}

function transposeMatrix(values: Int8Array, rowCount: number): Int8Array {
  const columnCount = values.length / rowCount;
  const transposed = new Int8Array(values.length);
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      transposed[column * rowCount + row] = values[row * columnCount + column] ?? 0;
    }
  }
  return transposed;
}

/** Adds the layers that open_clip's image and text towers share, with weights from `stateDict`. */
export class TransformerBuilder extends GraphBuilder {
  constructor(private readonly stateDict: StateDict) {
    super();
  }

  addWeight(name: string): string {
    return this.addConstant(readTensor(this.stateDict, name));
  }

  addIntegers(...integers: number[]): string {
    return this.addConstant({
      shape: [integers.length],
      values: BigInt64Array.from(integers, BigInt),
    });
  }

  addLayerNorm(input: string, name: string): string {
    return this.addNode(
      'LayerNormalization',
      [input, this.addWeight(`${name}.weight`), this.addWeight(`${name}.bias`)],
      { epsilon: { float: LAYER_NORM_EPSILON } },
    );
  }

  addTransformer(input: string, name: string, config: TransformerConfig): string {
    if (this.stateDict.has(`${name}.resblocks.${config.layerCount}.ln_1.weight`)) {
      throw new Error(
        `The weights of ${name} have more than the config's ${config.layerCount} layers`,
      );
    }
    let tokens = input;
    for (let layerIndex = 0; layerIndex < config.layerCount; layerIndex++) {
      const blockName = `${name}.resblocks.${layerIndex}`;
      tokens = this.addNode('Add', [tokens, this.addAttention(tokens, blockName, config)]);
      tokens = this.addNode('Add', [tokens, this.addFeedForward(tokens, blockName, config)]);
    }
    return tokens;
  }

  /** Projects the pooled token to an embedding of unit length. */
  addEmbeddingHead(pooledToken: string, normName: string, projectionName: string): string {
    const projected = this.addNode('MatMul', [
      this.addLayerNorm(pooledToken, normName),
      this.addWeight(projectionName),
    ]);
    return this.addNode('LpNormalization', [projected]);
  }

  /**
   * An int8 linear layer. The operator quantizes its whole input with one scale, so each token is
   * first scaled to ±1; otherwise one token with outliers would erase the precision of the others.
   */
  private addLinear(input: string, namePrefix: string): string {
    const { values, scales } = quantizeRows(
      readTensor(this.stateDict, `${namePrefix}weight`),
      MAX_WEIGHT_MAGNITUDE,
    );
    const outputWidth = scales.length;
    const tokenScales = this.addNode('Add', [
      this.addNode('ReduceMax', [this.addNode('Abs', [input])], { axes: [-1] }),
      this.addConstant({ shape: [], values: Float32Array.of(MIN_TOKEN_SCALE) }),
    ]);
    const product = this.addNode('com.microsoft:DynamicQuantizeMatMul', [
      this.addNode('Div', [input, tokenScales]),
      this.addConstant({
        shape: [values.length / outputWidth, outputWidth],
        values: transposeMatrix(values, outputWidth),
      }),
      this.addConstant({ shape: [outputWidth], values: scales }),
    ]);
    return this.addNode('Add', [
      this.addNode('Mul', [product, tokenScales]),
      this.addWeight(`${namePrefix}bias`),
    ]);
  }

  private addAttention(
    input: string,
    blockName: string,
    { width, headCount, isCausal }: TransformerConfig,
  ): string {
    const packed = this.addLinear(
      this.addLayerNorm(input, `${blockName}.ln_1`),
      `${blockName}.attn.in_proj_`,
    );
    const queryKeyValue = [0, width, 2 * width].map((start) =>
      this.addNode('Slice', [
        packed,
        this.addIntegers(start),
        this.addIntegers(start + width),
        this.addIntegers(-1),
      ]),
    );
    const attended = this.addNode('com.microsoft:MultiHeadAttention', queryKeyValue, {
      num_heads: headCount,
      unidirectional: Number(isCausal),
    });
    return this.addLinear(attended, `${blockName}.attn.out_proj.`);
  }

  private addFeedForward(
    input: string,
    blockName: string,
    { isQuickGelu }: TransformerConfig,
  ): string {
    const hidden = this.addLinear(
      this.addLayerNorm(input, `${blockName}.ln_2`),
      `${blockName}.mlp.c_fc.`,
    );
    const activated = isQuickGelu
      ? this.addNode('com.microsoft:QuickGelu', [hidden], { alpha: { float: QUICK_GELU_ALPHA } })
      : this.addNode('com.microsoft:Gelu', [hidden]);
    return this.addLinear(activated, `${blockName}.mlp.c_proj.`);
  }
}
