export function outputRate() {
  const context = new AudioContext();
  void context.close();
  return context.sampleRate;
}
