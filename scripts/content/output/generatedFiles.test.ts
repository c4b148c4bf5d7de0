import { readFileSync, statSync, utimesSync } from 'node:fs';
import path from 'node:path';

import { compileCourse } from './compileCourse';
import { renderGeneratedFiles, writeGeneratedFiles } from './generatedFiles';
import { withTemporaryDirectory } from '../../audio/withTemporaryDirectory';
import { createLessonFile, createQuestFile, SYLLABUS } from '../testSupport/fixtures';

const files = renderGeneratedFiles(
  compileCourse([createLessonFile(), createQuestFile()], SYLLABUS),
);

it('renders each file before the files that refer to it', () => {
  expect(Object.keys(files)).toEqual([
    'points/point-1.json',
    'quests/1.json',
    'lessonLoaders.ts',
    'questLoaders.ts',
    'clipLoaders.ts',
    'index.json',
  ]);
});

it.each([
  ['lessonLoaders.ts', "'point-1': () => require('./points/point-1.json')"],
  ['questLoaders.ts', "'1': () => require('./quests/1.json')"],
  ['clipLoaders.ts', "'point_1_q5': () => require('../../../assets/audio/point_1_q5.mp3')"],
])('renders a lazy require with a relative path in %s', (fileName, entry) => {
  expect(files[fileName]).toContain(entry);
});

it('overwrites a changed file', () =>
  withTemporaryDirectory((directory) => {
    writeGeneratedFiles({ 'points/a.json': '1' }, directory);
    writeGeneratedFiles({ 'points/a.json': '2' }, directory);
    expect(readFileSync(path.join(directory, 'points/a.json'), 'utf8')).toBe('2');
  }));

it('does not rewrite an unchanged file', () =>
  withTemporaryDirectory((directory) => {
    const file = path.join(directory, 'index.json');
    writeGeneratedFiles({ 'index.json': '1' }, directory);
    utimesSync(file, 0, 0);
    writeGeneratedFiles({ 'index.json': '1' }, directory);
    expect(statSync(file).mtimeMs).toBe(0);
  }));
