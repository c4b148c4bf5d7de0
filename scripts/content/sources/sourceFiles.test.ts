import { formatIssue } from '../issues';
import { parseSourceFile } from './sourceFiles';
import { createLessonFile, listIssueLines } from '../testSupport/fixtures';

const { file, source } = createLessonFile();

it('reports a YAML syntax error with its file and line', () => {
  expect(parseSourceFile(file, 'id: a\nid: b').issues.map(formatIssue)).toEqual([
    expect.stringMatching(/^point-1.yaml: \(root\): .*line 2/),
  ]);
});

it('reports an unquoted scalar that starts with emphasis', () => {
  expect(parseSourceFile(file, 'ko: **가요**.').issues.map(formatIssue)).toEqual([
    expect.stringMatching(/^point-1.yaml: \(root\): .*quote a scalar/),
  ]);
});

it('reports an empty file', () => {
  expect(parseSourceFile(file, '').issues.map(formatIssue)).toEqual([
    expect.stringContaining('point-1.yaml: (root): Invalid input'),
  ]);
});

it('reports a missing id', () => {
  const examples = [{ ...source.examples[0], id: undefined }];
  expect(listIssueLines({ file, source: { ...source, examples } })).toEqual([
    expect.stringContaining('point-1.yaml: examples[0].id: Invalid input'),
  ]);
});

it('reports an unknown key', () => {
  expect(listIssueLines({ file, source: { ...source, allowedSpelling: [] } })).toEqual([
    'point-1.yaml: (root): Unrecognized key: "allowedSpelling"',
  ]);
});

it('treats allowedSpellings as optional', () => {
  expect(listIssueLines({ file, source: { ...source, allowedSpellings: undefined } })).toEqual([]);
});
