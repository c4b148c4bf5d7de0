import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { renderLoop } from './renderLoop';
import { SCORES } from './scores/allScores';

const OUTPUT_DIRECTORY = 'assets/music';
/** The install path of Debian's fluid-soundfont-gm package. */
const DEFAULT_SOUND_FONT_PATH = '/usr/share/sounds/sf2/FluidR3_GM.sf2';

async function main(): Promise<void> {
  const { soundfont: soundFontPath } = parseArgs({
    options: { soundfont: { type: 'string', default: DEFAULT_SOUND_FONT_PATH } },
  }).values;
  // fluidsynth would substitute its default sound font instead of failing.
  if (!existsSync(soundFontPath)) {
    throw new Error(`${soundFontPath} does not exist; pass --soundfont <path to FluidR3_GM.sf2>`);
  }

  for (const score of SCORES) {
    const mp3Path = path.join(OUTPUT_DIRECTORY, `${score.id}.mp3`);
    await renderLoop(score, soundFontPath, mp3Path);
    console.log(`Wrote ${mp3Path}.`);
  }
}

void main();
