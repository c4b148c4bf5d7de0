import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { listVoicedSentences } from '../content/sources/sentences';
import { filterLessonFiles, readSourceFilesOrExit } from '../content/sources/sourceFiles';
import { getPoint, readSyllabus } from '../content/sources/syllabus';

const OUTPUT_PATH = 'build/recording-script.tsv';

const syllabus = readSyllabus();
const rows = filterLessonFiles(readSourceFilesOrExit([]))
  .map(({ source }) => source)
  .sort((left, right) => getPoint(syllabus, left.id).order - getPoint(syllabus, right.id).order)
  .flatMap(listVoicedSentences)
  .map(({ id, text, pronunciation }) => `${id}\t${text}\t${pronunciation}\n`);

mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, ['id\tsentence\tpronunciation\n', ...rows].join(''));
console.log(`Wrote ${rows.length} sentences to ${OUTPUT_PATH}.`);
