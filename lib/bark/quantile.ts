/** The value that this share of the values lie under. Null for no values. */
export const quantile = (values: number[], share: number) =>
  new Float64Array(values).sort()[Math.floor(share * values.length)] ?? null;

export const median = (values: number[]) => quantile(values, 0.5);
