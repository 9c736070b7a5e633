import { nextItem } from '../../src/state/rules/answers';
import { applyEdit } from '../../src/state/rules/exam';
import { summarise } from '../../src/state/rules/summary';
import {
  answersOf,
  BAND_OF_TOTAL,
  CODES,
  completedExam,
  draftExam,
  MAXIMUM,
  MAY_BE_UNTESTABLE,
  sheetTotalling,
  zerosBut,
} from '../support/scale';

const NOW = '2027-02-01T00:00:00.000Z';
const after = (exam, ...edits) =>
  edits.reduce((current, edit) => applyEdit(current, edit, NOW), exam);
const summaryOf = sheet => summarise(answersOf(sheet));
const OPTIONS = CODES.flatMap(code =>
  Array.from({ length: MAXIMUM[code] + 1 }, (_, value) => [code, value]),
);

test.each(OPTIONS)('item %s scored %i adds just that', (code, value) => {
  const { answers } = after(draftExam({}), { type: 'score', code, value });
  expect(summarise(answers)).toMatchObject({
    total: value,
    answered: 1,
    hasUntestable: false,
  });
});

test.each(CODES)('item %s refuses a score outside its range', code => {
  const exam = draftExam({});
  const edits = [-1, 0.5, NaN, 9, MAXIMUM[code] + 1].map(value => ({
    type: 'score',
    code,
    value,
  }));
  expect(after(exam, ...edits)).toBe(exam);
});

test('only the limbs, ataxia and dysarthria can be untestable', () => {
  const { answers } = after(
    draftExam({}),
    ...CODES.map(code => ({ type: 'untestable', code })),
  );
  expect(CODES.filter(code => answers[code])).toEqual(MAY_BE_UNTESTABLE);
});

test.each(BAND_OF_TOTAL.map((band, total) => [total, band]))(
  'a total of %i is %s',
  (total, band) => {
    expect(summaryOf(sheetTotalling(total))).toMatchObject({
      total,
      band,
      complete: true,
      bandIsCertain: true,
    });
  },
);

test.each([
  ['nothing is scored', {}, false],
  ['item 11 could lift 0 to mild', { ...zerosBut(), 11: undefined }, false],
  [
    'item 11 cannot lift 2 out of mild',
    { ...zerosBut({ 3: 2 }), 11: undefined },
    true,
  ],
  [
    'item 11 could lift 3 to moderate',
    { ...zerosBut({ 3: 3 }), 11: undefined },
    false,
  ],
  [
    'an untestable limb with no reason could yet be scored',
    zerosBut({ 3: 2, '5L': '' }),
    false,
  ],
  [
    '25 is already reached',
    { '1a': 3, 3: 3, 4: 3, '5L': 4, '5R': 4, '6L': 4, '6R': 4 },
    true,
  ],
])('when %s, the band is certain or not', (_, sheet, certain) => {
  const given = Object.fromEntries(
    Object.entries(sheet).filter(([, entry]) => entry !== undefined),
  );
  expect(summaryOf(given).bandIsCertain).toBe(certain);
});

test.each(['', '   ', '\u200b', '\u00a0'])(
  'the reason %j leaves an untestable item unanswered',
  reason => {
    const exam = draftExam(zerosBut({ '6R': reason }));
    expect(summarise(exam.answers)).toMatchObject({
      answered: 14,
      complete: false,
    });
    expect(after(exam, { type: 'finish', contentVersion: '2027.1' })).toBe(
      exam,
    );
  },
);

test('untestable clears the score, and a score drops the reason', () => {
  const untestable = after(
    draftExam({ '6R': 3 }),
    { type: 'untestable', code: '6R' },
    { type: 'reason', code: '6R', text: 'Amputation' },
  );
  expect(summarise(untestable.answers)).toMatchObject({
    total: 0,
    answered: 1,
    hasUntestable: true,
  });
  const again = after(
    untestable,
    { type: 'score', code: '6R', value: 1 },
    { type: 'untestable', code: '6R' },
  );
  expect(again.answers).toEqual(answersOf({ '6R': '' }));
});

test('choosing the chosen option again changes nothing', () => {
  const exam = draftExam({ 4: 2, 10: 'Intubated' });
  expect(
    after(
      exam,
      { type: 'score', code: '4', value: 2 },
      { type: 'untestable', code: '10' },
    ),
  ).toBe(exam);
});

test('a completed exam refuses every edit', () => {
  const exam = completedExam({ 10: 'Intubated' });
  expect(
    after(
      exam,
      { type: 'score', code: '4', value: 2 },
      { type: 'untestable', code: '7' },
      { type: 'reason', code: '10', text: 'x' },
      { type: 'clear', code: '4' },
      { type: 'tag', text: 'x' },
      { type: 'restart' },
      { type: 'finish', contentVersion: '9' },
    ),
  ).toBe(exam);
});

test('Finish trims typed text, and stamps the time and the content version', () => {
  const exam = after(
    draftExam(zerosBut({ 7: ' Joint fusion ' }), { tag: ' Bed 4 ' }),
    { type: 'finish', contentVersion: '2030.2' },
  );
  expect(exam).toMatchObject({
    tag: 'Bed 4',
    status: 'completed',
    updatedAt: NOW,
    contentVersion: '2030.2',
  });
  expect(exam.answers[7].reason).toBe('Joint fusion');
});

test.each([
  [{ '1a': 0 }, '1a', '1b'],
  [{ '1a': 0, '1b': 0, '1c': 0 }, '1a', '2'],
  [{ '5R': 0 }, '5R', '5L'],
  [{ '5R': 0, '5L': 0 }, '5L', '6L'],
  [{ '6R': 0 }, '6R', '6L'],
  [{ 11: 0, '1a': 0 }, '11', '1b'],
  [zerosBut(), '11', undefined],
])('with %j, after %s comes %s', (sheet, answered, next) => {
  expect(nextItem(answersOf(sheet), answered)).toBe(next);
});
