// Takes the place of expo-audio, which cannot load without its native half.
class Emitter {
  listeners = new Set();
  released = false;

  addListener(_event, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emit = (event) => this.listeners.forEach((listener) => listener(event));
  release = () => void (this.released = true);
}

/** Every stream and player made during the test. `starting` holds a stream's start back, or fails it. */
export const audio = { streams: [], players: [], permission: 'granted', starting() {} };

export const resetAudio = () =>
  Object.assign(audio, { streams: [], players: [], permission: 'granted', starting() {} });

class AudioStream extends Emitter {
  isStreaming = false;

  async start() {
    audio.streams.push(this);
    await audio.starting();
    this.isStreaming = true;
  }

  stop = () => void (this.isStreaming = false);
}

export const AudioModule = { AudioStream };

export function createAudioPlayer(source) {
  const player = Object.assign(new Emitter(), {
    source,
    playing: false,
    play: () => void (player.playing = true),
    pause: () => void (player.playing = false),
  });
  audio.players.push(player);
  return player;
}

export const setAudioModeAsync = jest.fn(async () => {});
export const getRecordingPermissionsAsync = async () => ({ status: audio.permission });
export const requestRecordingPermissionsAsync = getRecordingPermissionsAsync;
