/** Returns log(Σ exp(logit)) without overflow. */
export function computeLogSumExp(logits: Float32Array | Float64Array): number {
  let maxLogit = -Infinity;
  for (const logit of logits) {
    maxLogit = Math.max(maxLogit, logit);
  }
  let sum = 0;
  for (const logit of logits) {
    sum += Math.exp(logit - maxLogit);
  }
  return maxLogit + Math.log(sum);
}

export function computeSoftmax(logits: Float64Array): Float64Array {
  const logSum = computeLogSumExp(logits);
  return logits.map((logit) => Math.exp(logit - logSum));
}
