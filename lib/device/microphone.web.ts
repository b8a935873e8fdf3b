// In a browser expo-audio has no stream, and its permission check prompts.
import type * as Native from './microphone';

/** The browser's voice processing would flatten the very levels being measured. */
const RAW = { audio: { autoGainControl: false, echoCancellation: false, noiseSuppression: false } };

const TAP = `registerProcessor('tap', class extends AudioWorkletProcessor {
  held = [];
  process([[samples = []]]) {
    if (this.held.push(...samples) >= sampleRate / 10) this.port.postMessage(new Float32Array(this.held.splice(0)));
    return true;
  }
});`;

const stopTracks = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

export const microphoneAccess: typeof Native.microphoneAccess = async () => {
  const { state } = await navigator.permissions.query({ name: 'microphone' });
  return state === 'prompt' ? 'undetermined' : state;
};

export const askForMicrophone: typeof Native.askForMicrophone = async () => {
  try {
    stopTracks(await navigator.mediaDevices.getUserMedia(RAW));
    return 'granted';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return 'denied';
    throw error;
  }
};

export const openMicrophone: typeof Native.openMicrophone = async (onSound) => {
  const stream = await navigator.mediaDevices.getUserMedia(RAW);
  const context = new AudioContext();
  const tapUrl = URL.createObjectURL(new Blob([TAP], { type: 'text/javascript' }));
  function close() {
    stopTracks(stream);
    URL.revokeObjectURL(tapUrl);
    void context.close();
  }
  try {
    await context.audioWorklet.addModule(tapUrl);
    const tap = new AudioWorkletNode(context, 'tap', { channelCount: 1, channelCountMode: 'explicit' });
    tap.port.onmessage = ({ data }) =>
      stream.active && onSound({ samples: data, sampleRate: context.sampleRate });
    // The tap puts out silence. It is joined to the speaker because only then must a browser run it.
    context.createMediaStreamSource(stream).connect(tap).connect(context.destination);
    return close;
  } catch (error) {
    close();
    throw error;
  }
};
