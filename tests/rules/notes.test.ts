import { usuallyDisabling } from '../../src/state/rules/disabling';
import { noteFor } from '../../src/state/rules/notes';
import { answersOf, CODES, zerosBut } from '../support/scale';

const notesOn = sheet =>
  CODES.flatMap(code =>
    [noteFor(answersOf(sheet), code)]
      .filter(Boolean)
      .map(note => `${code} ${note}`),
  );
const PARALYSED = { '5L': 4, '5R': 4, '6L': 4, '6R': 4 };
const COMA = zerosBut({
  '1a': 3,
  '1b': 2,
  '1c': 2,
  ...PARALYSED,
  8: 2,
  9: 3,
  10: 2,
});

test.each([
  [{ ...COMA, 8: 1 }, ['8 comaSensory']],
  [{ ...COMA, 9: 2 }, ['9 comaLanguage']],
  [{ ...COMA, 7: 1 }, ['7 comaAtaxia']],
  [
    { ...COMA, '1b': 0, '6L': 2, 10: 1 },
    ['1b comaResponse', '6L comaResponse', '10 comaResponse'],
  ],
  [{ '1a': 3, '1c': 1 }, ['1c comaResponse']],
  [zerosBut({ ...PARALYSED, 7: 1 }), ['7 ataxiaParalysed']],
  [zerosBut({ ...PARALYSED, '5L': 0, 7: 2 }), ['7 ataxiaParalysed']],
  [zerosBut({ ...PARALYSED, '5L': 'Amputation', 7: 1 }), ['7 ataxiaParalysed']],
  [zerosBut({ 9: 3, '1c': 1 }), ['9 aphasiaCommands']],
  [zerosBut({ 10: 'Intubated' }), ['10 intubatedQuestions']],
  [zerosBut({ 10: 'Intubación' }), ['10 intubatedQuestions']],
])('%j contradicts the form: %j', (sheet, notes) => {
  expect(notesOn(sheet)).toEqual(notes);
});

test.each([
  ['a consistent coma', COMA],
  [
    'an intubated coma with posturing',
    { ...COMA, '1b': 1, '5L': 3, 10: 'Intubated' },
  ],
  ['coma before the other items are scored', { '1a': 3 }],
  ['ataxia before every limb is scored', { '5L': 4, '5R': 4, 7: 2 }],
  ['ataxia with one paralysed limb', zerosBut({ '5L': 4, 7: 2 })],
  ['ataxia with one paralysed side', zerosBut({ '5L': 4, '6L': 4, 7: 2 })],
  ['tactile extinction', zerosBut({ 11: 1 })],
  ['quadrantanopia', zerosBut({ 3: 1 })],
  ['expressive aphasia', zerosBut({ 9: 2 })],
  ['anarthria', zerosBut({ 10: 2 })],
  ['stupor with commands followed', zerosBut({ '1a': 2 })],
  ['another barrier to speech', zerosBut({ 10: 'Other physical barrier' })],
])('%s raises no note', (_, sheet) => {
  expect(notesOn(sheet)).toEqual([]);
});

test.each([
  [{ 3: 2 }, [{ key: 'hemianopia', codes: ['3'] }]],
  [{ 9: 2 }, [{ key: 'aphasia', codes: ['9'] }]],
  [{ 11: 2 }, [{ key: 'inattention', codes: ['11'] }]],
  [{ '5R': 2, '6R': 3 }, [{ key: 'weakness', codes: ['5R', '6R'] }]],
  [{ 3: 1, 9: 1, 11: 1, '5L': 1, '6L': 'Amputation', 4: 3, 8: 2 }, []],
])('%j is usually disabling through %j', (sheet, findings) => {
  expect(usuallyDisabling(answersOf(zerosBut(sheet)))).toEqual(findings);
});
