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

class AudioPlayer extends Emitter {
  playing = false;
  isBuffering = false;
  volume = 1;
  loop = false;
  lockScreen = null;
  atStart = true;
  /** How often it has sounded from its beginning. */
  starts = 0;

  get paused() {
    return !this.playing;
  }

  change(changes) {
    if (this.released) throw new Error('The player was used after its release.');
    Object.assign(this, changes);
  }

  play = () => this.change({ playing: true, atStart: false, starts: this.starts + Number(this.atStart) });
  pause = () => this.change({ playing: false });
  setActiveForLockScreen = (active, metadata) => this.change({ lockScreen: active ? metadata : null });

  /** As on Android, a player that has not been paused plays on from the new place. */
  async seekTo(seconds) {
    this.change({ atStart: seconds === 0 });
    if (this.playing) this.play();
  }
}

export function createAudioPlayer(source) {
  const player = Object.assign(new AudioPlayer(), { source });
  audio.players.push(player);
  return player;
}

export const setAudioModeAsync = jest.fn(async () => {});
export const getRecordingPermissionsAsync = async () => ({ status: audio.permission });
export const requestRecordingPermissionsAsync = getRecordingPermissionsAsync;
