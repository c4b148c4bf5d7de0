import { parseArgs } from 'node:util';

import { z } from 'zod';

import { formatReviewEntry, listReviewEntries, sampleEntries } from './proofreading/reviewEntries';
import { readSourceFilesOrExit } from './sources/sourceFiles';
import { readSyllabus } from './sources/syllabus';

const { positionals: files, values } = parseArgs({
  allowPositionals: true,
  options: { sample: { type: 'string' }, seed: { type: 'string', default: '1' } },
});
const { sample: sampleSize, seed } = z
  .object({ sample: z.coerce.number().int().positive().optional(), seed: z.string() })
  .parse(values);

const syllabus = readSyllabus();
const entries = readSourceFilesOrExit(files).flatMap((sourceFile) =>
  listReviewEntries(sourceFile, syllabus),
);
const selectedEntries = sampleSize ? sampleEntries(entries, sampleSize, seed) : entries;

console.log(selectedEntries.map((entry) => formatReviewEntry(entry, seed)).join('\n\n'));
