import { Midi } from '@tonejs/midi';

import { arrangeScore } from './arrangeScore';
import { countBeats, type Score } from './score';

const MAX_MIDI_VALUE = 127;
const PAN_CONTROLLER = 10;
const REVERB_CONTROLLER = 91;
/** 0 is left and 1 is right. */
const MELODY_PAN = 0.56;
const ACCOMPANIMENT_PAN = 0.42;

/** Returns a standard MIDI file that plays `score` `repetitionCount` times. */
export function createMidi(score: Score, repetitionCount: number): Uint8Array {
  const midi = new Midi();
  midi.header.setTempo(score.beatsPerMinute);
  const { melody, accompaniment } = arrangeScore(score);
  const parts = [
    { notes: melody, pan: MELODY_PAN },
    { notes: accompaniment, pan: ACCOMPANIMENT_PAN },
  ];

  parts.forEach(({ notes, pan }, channel) => {
    const track = midi.addTrack();
    track.channel = channel;
    track.instrument.number = score.program;
    track.addCC({ number: PAN_CONTROLLER, value: pan, ticks: 0 });
    track.addCC({ number: REVERB_CONTROLLER, value: score.reverbLevel / MAX_MIDI_VALUE, ticks: 0 });

    for (let repetition = 0; repetition < repetitionCount; repetition += 1) {
      for (const { pitch, beat, beatCount, velocity } of notes) {
        track.addNote({
          name: pitch,
          ticks: Math.round((repetition * countBeats(score) + beat) * midi.header.ppq),
          durationTicks: Math.round(beatCount * midi.header.ppq),
          velocity: velocity / MAX_MIDI_VALUE,
        });
      }
    }
  });
  return midi.toArray();
}
