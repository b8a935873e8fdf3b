export const cacheWav = async (wav: Uint8Array<ArrayBuffer>) =>
  URL.createObjectURL(new Blob([wav], { type: 'audio/wav' }));
