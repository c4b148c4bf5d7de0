import { formatIssue } from '../issues';
import { loadValidationContext } from './context';
import { validateSyllabus } from './validateSyllabus';
import type { SyllabusPoint } from '../sources/syllabus';
import { CONTEXT, SYLLABUS } from '../testSupport/fixtures';

it('accepts the syllabus of the course', () => {
  expect(validateSyllabus(loadValidationContext())).toEqual([]);
});

it.each<[string, Partial<SyllabusPoint>, string]>([
  ['a gap in the order', { order: 6 }, 'order: expected 5, found 6'],
  ['a duplicate id', { id: 'point-1' }, 'id: duplicate id "point-1"'],
  ['an unknown confusable point', { confusableIds: ['other'] }, 'confusableIds: "other" is not'],
  ['a point confusable with itself', { confusableIds: ['point-5'] }, 'confusableIds: "point-5"'],
  ['a character missing from the font', { title: '🌱' }, 'title: the font has no glyph'],
])('rejects %s', (_, overrides, fieldAndMessage) => {
  const syllabus = SYLLABUS.with(4, { ...SYLLABUS[4]!, ...overrides });
  expect(validateSyllabus({ ...CONTEXT, syllabus }).map(formatIssue)).toEqual([
    expect.stringContaining(`content/syllabus.tsv: rows[4].${fieldAndMessage}`),
  ]);
});
