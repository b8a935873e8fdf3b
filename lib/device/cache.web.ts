export const dropCachedFile = (uri: string) => URL.revokeObjectURL(uri);

/** A browser keeps temporary files in memory only, so there is nothing to sweep. */
export function sweepCache() {}
