declare module '@echogarden/espeak-ng-emscripten' {
  export interface SynthesisEvent {
    type: string;
    /** In milliseconds. */
    audio_position: number;
    /** The IPA symbol, if `type` is `phoneme`. */
    id?: string | number;
  }

  export interface EspeakWorker {
    set_voice(name: string): void;
    set_rate(wordsPerMinute: number): void;
    set_range(pitchRange: number): void;
    set_volume(volume: number): void;
    synthesize(
      text: string,
      onChunk: (samples: Int16Array, events: SynthesisEvent[]) => void,
    ): void;
  }

  export default function createModule(): Promise<{ eSpeakNGWorker: new () => EspeakWorker }>;
}
