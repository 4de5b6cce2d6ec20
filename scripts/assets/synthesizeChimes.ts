const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const ATTACK_SEC = 0.006;

/** A struck bar: each overtone is quieter and fades sooner than the fundamental. */
const PARTIALS = [
  { frequencyRatio: 1, amplitude: 1 },
  { frequencyRatio: 2, amplitude: 0.22 },
  { frequencyRatio: 4, amplitude: 0.07 },
];

// A phone's speaker reproduces little below 500 Hz.
const C5_HZ = 523.25;
const E5_HZ = 659.26;
const G5_HZ = 783.99;
const C6_HZ = 1046.5;
const G6_HZ = 1567.98;

interface Chime {
  readonly frequenciesHz: readonly number[];
  readonly noteIntervalSec: number;
  /** The time in which a note fades by 60 dB. */
  readonly noteDurationSec: number;
  /** From 0 to 1. */
  readonly peakAmplitude: number;
}

const SESSION_CHIME = { noteIntervalSec: 0.14, noteDurationSec: 1.1, peakAmplitude: 0.55 };
/** Higher and louder than a session's, because the user stands 2 m from the phone. */
const SELF_TIMER_CHIME = { noteIntervalSec: 0.09, noteDurationSec: 0.55, peakAmplitude: 0.95 };

const CHIMES_BY_FILE_NAME: Record<string, Chime> = {
  'next-move.wav': { ...SESSION_CHIME, frequenciesHz: [G5_HZ, C6_HZ] },
  'switch-sides.wav': { ...SESSION_CHIME, frequenciesHz: [G5_HZ, E5_HZ, G5_HZ] },
  'finish.wav': { ...SESSION_CHIME, frequenciesHz: [C5_HZ, E5_HZ, G5_HZ, C6_HZ] },
  'tick.wav': { ...SELF_TIMER_CHIME, frequenciesHz: [C6_HZ] },
  'shutter.wav': { ...SELF_TIMER_CHIME, frequenciesHz: [G6_HZ, G6_HZ, 2 * C6_HZ] },
};

function getNoteSample(frequencyHz: number, durationSec: number, elapsedSec: number): number {
  if (elapsedSec < 0) return 0;
  const attackGain = Math.min(1, elapsedSec / ATTACK_SEC);
  return PARTIALS.reduce((sum, { frequencyRatio, amplitude }) => {
    const decayGain = 0.001 ** ((Math.sqrt(frequencyRatio) * elapsedSec) / durationSec);
    const phaseRad = 2 * Math.PI * frequencyHz * frequencyRatio * elapsedSec;
    return sum + amplitude * attackGain * decayGain * Math.sin(phaseRad);
  }, 0);
}

function synthesizeSamples(chime: Chime): number[] {
  const { frequenciesHz, noteIntervalSec, noteDurationSec, peakAmplitude } = chime;
  const durationSec = (frequenciesHz.length - 1) * noteIntervalSec + noteDurationSec;
  const samples = Array.from({ length: Math.round(durationSec * SAMPLE_RATE_HZ) }, (_, index) =>
    frequenciesHz.reduce((sum, frequencyHz, noteIndex) => {
      const elapsedSec = index / SAMPLE_RATE_HZ - noteIndex * noteIntervalSec;
      return sum + getNoteSample(frequencyHz, noteDurationSec, elapsedSec);
    }, 0),
  );
  const gain = peakAmplitude / Math.max(...samples.map(Math.abs));
  return samples.map((sample) => sample * gain);
}

/** Encodes samples in [-1, 1] as 16-bit mono PCM. */
function encodeWav(samples: readonly number[]): Buffer {
  const data = Buffer.from(
    Int16Array.from(samples, (sample) => Math.round(sample * 0x7fff)).buffer,
  );
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

/** Returns one WAV file for each cue, by file name. */
export function synthesizeChimes(): Record<string, Buffer> {
  return Object.fromEntries(
    Object.entries(CHIMES_BY_FILE_NAME).map(([fileName, chime]) => [
      fileName,
      encodeWav(synthesizeSamples(chime)),
    ]),
  );
}
