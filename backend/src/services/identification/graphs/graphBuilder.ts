import onnxProto, { type onnx } from 'onnx-proto';

const { AttributeProto, ModelProto, TensorProto } = onnxProto.onnx;

const IR_VERSION = 8;
const OPSET_VERSION = 17;
const MICROSOFT_DOMAIN = 'com.microsoft';

type TensorValues = Float32Array | Int8Array | BigInt64Array;
/** A plain number is an integer attribute. */
type Attributes = Record<string, number | number[] | string | { float: number }>;

interface GraphInput {
  name: string;
  type: 'FLOAT' | 'INT32';
  /** A string names a dimension of variable size. */
  shape: (number | string)[];
}

function getDataType(values: TensorValues): onnx.TensorProto.DataType {
  if (values instanceof Float32Array) {
    return TensorProto.DataType.FLOAT;
  }
  return values instanceof Int8Array ? TensorProto.DataType.INT8 : TensorProto.DataType.INT64;
}

function encodeAttribute([name, value]: [string, Attributes[string]]): onnx.IAttributeProto {
  const { INT, INTS, STRING, FLOAT } = AttributeProto.AttributeType;
  if (typeof value === 'number') {
    return { name, type: INT, i: value };
  }
  if (typeof value === 'string') {
    return { name, type: STRING, s: Buffer.from(value) };
  }
  return Array.isArray(value)
    ? { name, type: INTS, ints: value }
    : { name, type: FLOAT, f: value.float };
}

function encodeInput({ name, type, shape }: GraphInput): onnx.IValueInfoProto {
  const dim = shape.map((size) =>
    typeof size === 'string' ? { dimParam: size } : { dimValue: size },
  );
  return { name, type: { tensorType: { elemType: TensorProto.DataType[type], shape: { dim } } } };
}

/** Builds an ONNX model. Each `add` method returns the name of the value that it defines. */
export class GraphBuilder {
  private readonly nodes: onnx.INodeProto[] = [];
  private readonly initializers: onnx.ITensorProto[] = [];

  addConstant({ shape, values }: { shape: number[]; values: TensorValues }): string {
    const name = `constant_${this.initializers.length}`;
    const rawData = new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
    this.initializers.push({ name, dims: shape, dataType: getDataType(values), rawData });
    return name;
  }

  /** `operator` is a standard operator, or has a domain prefix as in "com.microsoft:Gelu". */
  addNode(operator: string, inputs: string[], attributes: Attributes = {}): string {
    const [opType, domain = ''] = operator.split(':').reverse();
    const name = `value_${this.nodes.length}`;
    const attribute = Object.entries(attributes).map(encodeAttribute);
    this.nodes.push({ name, opType, domain, input: inputs, output: [name], attribute });
    return name;
  }

  /** Unlike DequantizeLinear, ONNX Runtime folds these nodes when both inputs are constants. */
  addDequantization(int8Values: string, scales: string): string {
    const floatValues = this.addNode('Cast', [int8Values], { to: TensorProto.DataType.FLOAT });
    return this.addNode('Mul', [floatValues, scales]);
  }

  encodeModel(input: GraphInput, outputName: string): Uint8Array {
    return ModelProto.encode({
      irVersion: IR_VERSION,
      producerName: 'spoorbook',
      opsetImport: [
        { domain: '', version: OPSET_VERSION },
        { domain: MICROSOFT_DOMAIN, version: 1 },
      ],
      graph: {
        name: 'main',
        node: this.nodes,
        initializer: this.initializers,
        input: [encodeInput(input)],
        output: [
          { name: outputName, type: { tensorType: { elemType: TensorProto.DataType.FLOAT } } },
        ],
      },
    }).finish();
  }
}
