import { BITEXACT_OPTIONS, runFfmpeg } from './ffmpeg';
import { SAMPLE_RATE_HZ } from './synthesizePhonemes';

const PEAK_AMPLITUDE = 0.7;
const PCM_OPTIONS = ['-f', 'f32le', '-ac', '1', '-ar', String(SAMPLE_RATE_HZ)];

function measurePeak(pcm: Buffer): number {
  const samples = new Float32Array(Uint8Array.from(pcm).buffer);
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** High-pass filters and peak-normalizes the audio in `wavPath`, and encodes it as `mp3Path`. */
export function encodeClip(wavPath: string, mp3Path: string): void {
  const pcm = runFfmpeg(['-i', wavPath, '-af', 'highpass=f=60', ...PCM_OPTIONS, '-']);
  const peak = measurePeak(pcm);
  if (peak === 0) throw new Error(`${wavPath} contains only silence`);

  const encodingOptions = ['-af', `volume=${PEAK_AMPLITUDE / peak}`, '-b:a', '32k'];
  runFfmpeg([...PCM_OPTIONS, '-i', '-', ...encodingOptions, ...BITEXACT_OPTIONS, mp3Path], pcm);
}
