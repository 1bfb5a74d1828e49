import { createNativeEmitter } from './nativeEmitter';

const EVENT_DELAY_MS = 10;
const TONE_DURATION_MS = 200;
const STREAM_START_DELAY_MS = 100;
const BUFFER_INTERVAL_MS = 100;

const DEFAULT_BEHAVIOR = {
  /** False makes `play()` do nothing, as when the audio focus is refused. */
  canPlay: true,
  emitsStatus: true,
  canStartStream: true,
  isMicrophoneGranted: true,
  /** The names of the methods that throw or reject. */
  failingMethods: [],
  /** The names of the asynchronous methods that never settle. */
  hangingMethods: [],
};

/** A double of expo-audio. Its sources are sound names, and the source 'silence' is the loop. */
export function createAudioModuleDouble(timer, overrides = {}) {
  const behavior = { ...DEFAULT_BEHAVIOR, ...overrides };
  const playersBySource = new Map();
  const state = {
    isAudioActive: false,
    audioMode: null,
    lockScreenMetadata: null,
    playedTones: [],
    streamStartCount: 0,
  };
  const runningStreams = new Set();

  function applyFault(methodName) {
    if (behavior.failingMethods.includes(methodName)) throw new Error(`${methodName} failed`);
    return behavior.hangingMethods.includes(methodName) ? new Promise(() => {}) : undefined;
  }

  function setPlaying(player, playing, didJustFinish = false) {
    const status = { playing, didJustFinish, timeControlStatus: playing ? 'playing' : 'paused' };
    player.currentStatus = status;
    if (behavior.emitsStatus) timer.scheduleCallback(() => player.emit('playbackStatusUpdate', status), EVENT_DELAY_MS);
  }

  function createAudioPlayer(source, options) {
    applyFault('createAudioPlayer');
    const player = {
      ...createNativeEmitter(),
      options,
      loop: false,
      resumesWithFocus: false,
      currentStatus: { timeControlStatus: 'paused' },
      play() {
        if (!behavior.canPlay || !state.isAudioActive) return;
        // Android grants the focus to this call directly, so no later focus event resumes the other players.
        for (const otherPlayer of playersBySource.values()) otherPlayer.resumesWithFocus = false;
        setPlaying(player, true);
        if (player.loop) return;
        state.playedTones.push(source);
        timer.scheduleCallback(() => setPlaying(player, false, true), TONE_DURATION_MS);
      },
      pause() {
        player.resumesWithFocus = false;
        setPlaying(player, false);
      },
      seekTo: jest.fn(async () => {}),
      setActiveForLockScreen: (_isActive, metadata) => (state.lockScreenMetadata = metadata),
      clearLockScreenControls() {
        applyFault('clearLockScreenControls');
        state.lockScreenMetadata = null;
      },
      release: () => playersBySource.delete(source),
    };
    playersBySource.set(source, player);
    return player;
  }

  function emitBuffers(stream) {
    if (!runningStreams.has(stream)) return;
    stream.emit('audioStreamBuffer');
    timer.scheduleCallback(() => emitBuffers(stream), BUFFER_INTERVAL_MS);
  }

  function AudioStream() {
    const stream = {
      ...createNativeEmitter(),
      async start() {
        await new Promise((resolve) => timer.scheduleCallback(resolve, STREAM_START_DELAY_MS));
        if (!behavior.canStartStream) throw new Error('OSStatus error 561145187');
        state.streamStartCount += 1;
        runningStreams.add(stream);
        emitBuffers(stream);
      },
      stop: () => runningStreams.delete(stream),
      release() {},
    };
    return stream;
  }

  const getLoopPlayer = () => playersBySource.get('silence');

  return {
    behavior,
    state,
    playersBySource,
    getLoopPlayer,
    isLoopPlaying: () => getLoopPlayer()?.currentStatus.timeControlStatus === 'playing',
    isStreamRunning: () => runningStreams.size > 0,
    /** A call or a route change stops the stream without an event. */
    stallStream: () => runningStreams.clear(),
    pressPause: () => setPlaying(getLoopPlayer(), false),
    pressPlay: () => setPlaying(getLoopPlayer(), true),
    loseFocus() {
      getLoopPlayer().resumesWithFocus = true;
      setPlaying(getLoopPlayer(), false);
    },
    regainFocus() {
      if (getLoopPlayer().resumesWithFocus) setPlaying(getLoopPlayer(), true);
    },

    AudioModule: { AudioStream },
    createAudioPlayer,
    getRecordingPermissionsAsync: async () => ({ granted: behavior.isMicrophoneGranted }),
    async setAudioModeAsync(audioMode) {
      await applyFault('setAudioModeAsync');
      state.audioMode = audioMode;
    },
    async setIsAudioActiveAsync(isActive) {
      await applyFault('setIsAudioActiveAsync');
      state.isAudioActive = isActive;
    },
  };
}
