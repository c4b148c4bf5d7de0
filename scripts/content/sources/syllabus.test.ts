import { parseSyllabus } from './syllabus';

const HEADER = 'order\tid\tlevel\ttestGrade\ttitle\tmeaningJa\tconfusableIds\n';

it('converts a row to a point', () => {
  expect(parseSyllabus(`${HEADER}9\tdo\tbeginner\t1\t도\t〜も\tirado,man\n`)).toEqual([
    {
      id: 'do',
      order: 9,
      level: 'beginner',
      testGrades: '1',
      title: '도',
      meaningJa: '〜も',
      confusableIds: ['irado', 'man'],
    },
  ]);
});

it('converts an empty confusableIds cell to an empty list', () => {
  expect(parseSyllabus(`${HEADER}9\tdo\tbeginner\t1\t도\t〜も\t\n`)[0]?.confusableIds).toEqual([]);
});

it('names the row and the column of an invalid cell', () => {
  expect(() => parseSyllabus(`${HEADER}9\tdo\texpert\t1\t도\t〜も\t\n`)).toThrow(/row 1.*level/s);
});
