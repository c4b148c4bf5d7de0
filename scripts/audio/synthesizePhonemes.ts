import type { SynthesisEvent } from '@echogarden/espeak-ng-emscripten';

import type { PhonemeInterval } from './prosody';

export interface Synthesis {
  /** Mono, signed 16-bit, little-endian samples at `SAMPLE_RATE_HZ`. */
  pcm: Buffer;
  phonemes: PhonemeInterval[];
}

export const SAMPLE_RATE_HZ = 22050;
const PADDING_SECONDS = 0.1;

function listPhonemeIntervals(events: SynthesisEvent[]): PhonemeInterval[] {
  const getTime = (event: SynthesisEvent): number => PADDING_SECONDS + event.audio_position / 1000;
  return events
    .filter(({ type }) => type === 'phoneme')
    .map((event, index, phonemeEvents) => ({
      symbol: String(event.id),
      start: getTime(event),
      end: getTime(phonemeEvents[index + 1] ?? event),
    }));
}

/** Synthesizes `phonemeInput` on a monotone, with silence at both ends. */
export async function synthesizePhonemes(phonemeInput: string): Promise<Synthesis> {
  const { default: createModule } = await import('@echogarden/espeak-ng-emscripten');
  // The engine keeps state between calls, so only a new instance gives deterministic output.
  const worker = new (await createModule()).eSpeakNGWorker();
  worker.set_voice('ko');
  worker.set_rate(150);
  worker.set_range(0);
  worker.set_volume(70);

  const chunks: Buffer[] = [];
  const events: SynthesisEvent[] = [];
  worker.synthesize(phonemeInput, (samples, chunkEvents) => {
    chunks.push(Buffer.from(samples.buffer));
    events.push(...chunkEvents);
  });

  const padding = Buffer.from(new Int16Array(PADDING_SECONDS * SAMPLE_RATE_HZ).buffer);
  return {
    pcm: Buffer.concat([padding, ...chunks, padding]),
    phonemes: listPhonemeIntervals(events),
  };
}
