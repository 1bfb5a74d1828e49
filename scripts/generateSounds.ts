import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';

import type { Tone } from '../src/domain/speech/audioSession';

interface Note {
  frequencyHz: number;
  startMs: number;
  durationMs: number;
  /** 0 to 1. */
  gain: number;
}

const OUTPUT_DIRECTORY = 'assets/sounds';
const TONE_SAMPLE_RATE_HZ = 44_100;
const SILENCE_SAMPLE_RATE_HZ = 8000;
const SILENCE_DURATION_SECONDS = 30;
const MAX_SAMPLE_VALUE = 32_767;
const ATTACK_MS = 8;
// The overtones keep the low notes audible on a phone's speaker.
const HARMONIC_GAINS = [0.75, 0.19, 0.06];

// The tones differ in contour as well as pitch: one level note, two rising notes, two low falling notes.
const NOTES_BY_TONE: Record<Tone, Note[]> = {
  listening: [{ frequencyHz: 659.26, startMs: 0, durationMs: 140, gain: 0.35 }],
  correct: [
    { frequencyHz: 783.99, startMs: 0, durationMs: 160, gain: 0.35 },
    { frequencyHz: 1046.5, startMs: 80, durationMs: 200, gain: 0.35 },
  ],
  wrong: [
    { frequencyHz: 392, startMs: 0, durationMs: 180, gain: 0.45 },
    { frequencyHz: 329.63, startMs: 120, durationMs: 220, gain: 0.45 },
  ],
};

/** The envelope starts and ends at 0, so that a note does not click. */
function calculateAmplitude({ frequencyHz, startMs, durationMs, gain }: Note, timeMs: number): number {
  const elapsedMs = timeMs - startMs;
  if (elapsedMs < 0 || elapsedMs > durationMs) return 0;
  const envelope = Math.min(elapsedMs / ATTACK_MS, 1) * (1 - elapsedMs / durationMs) ** 2;
  const phase = (2 * Math.PI * frequencyHz * elapsedMs) / 1000;
  const waveform = HARMONIC_GAINS.reduce(
    (sum, harmonicGain, index) => sum + harmonicGain * Math.sin((index + 1) * phase),
    0,
  );
  return gain * envelope * waveform;
}

function synthesizeTone(notes: Note[]): Int16Array {
  const durationMs = Math.max(...notes.map((note) => note.startMs + note.durationMs));
  const sampleCount = Math.ceil((durationMs * TONE_SAMPLE_RATE_HZ) / 1000);
  return Int16Array.from({ length: sampleCount }, (_, sampleIndex) => {
    const timeMs = (sampleIndex * 1000) / TONE_SAMPLE_RATE_HZ;
    const amplitude = notes.reduce((sum, note) => sum + calculateAmplitude(note, timeMs), 0);
    return Math.round(amplitude * MAX_SAMPLE_VALUE);
  });
}

function writeSound(name: string, sampleRateHz: number, samples: Int16Array) {
  const waveFile = new WaveFile();
  waveFile.fromScratch(1, sampleRateHz, '16', samples);
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), waveFile.toBuffer());
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [tone, notes] of Object.entries(NOTES_BY_TONE)) writeSound(tone, TONE_SAMPLE_RATE_HZ, synthesizeTone(notes));
writeSound('silence', SILENCE_SAMPLE_RATE_HZ, new Int16Array(SILENCE_SAMPLE_RATE_HZ * SILENCE_DURATION_SECONDS));
