import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, ScrollView, View } from 'react-native';
import { App } from '../../src/App';
import { createMemoryStorage } from '../../src/state/storage/memoryStorage';
import { launch, pause } from '../support/app';
import { CODES } from '../support/scale';

require('react-native-reanimated').setUpTests();
jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
}));

const press = id =>
  fireEvent.press(screen.getByTestId(id), { nativeEvent: {} });

async function openExam(accessibility = {}, openStorage = undefined) {
  const app = launch(openStorage, {
    launchSettings: { disclaimerAccepted: true },
    watchAccessibility: listener => listener(accessibility),
  });
  await render(<App store={app} />);
  await screen.findByTestId('home-new', {}, { timeout: 50000 });
  await press('home-new');
  await screen.findByTestId('card-11', {}, { timeout: 50000 });
  return app;
}

/** React gives a native view a new props object exactly when it has rendered that view again. */
const propsWithin = node =>
  typeof node === 'string'
    ? []
    : [node.props, ...node.children.flatMap(propsWithin)];

async function renderedBy(id) {
  const before = new Set(propsWithin(screen.root));
  await press(id);
  const countIn = node =>
    propsWithin(node).filter(props => !before.has(props)).length;
  const cards = CODES.map(code => [
    code,
    countIn(screen.getByTestId(`card-${code}`)),
  ]).filter(([, count]) => count > 0);
  const inCards = cards.reduce((sum, [, count]) => sum + count, 0);
  const header = countIn(screen.getByTestId('exam-header'));
  return {
    cards: cards.map(([code]) => code),
    inCards,
    header,
    elsewhere: countIn(screen.root) - inCards - header,
  };
}

test('a tap renders only the header and the cards that it changes', async () => {
  await openExam({ screenReader: true });
  const first = await renderedBy('option-5L-4');
  expect(first).toMatchObject({ cards: ['5L'], elsewhere: 0 });
  expect(first.inCards).toBeLessThanOrEqual(6);
  expect(first.header).toBeLessThanOrEqual(12);

  for (const id of ['option-5R-4', 'option-6L-4', 'option-7-1']) {
    await press(id);
  }
  expect(await renderedBy('option-6R-4')).toMatchObject({
    cards: ['6R', '7'],
    elsewhere: 0,
  });
  expect(await renderedBy('option-6R-4')).toMatchObject({
    cards: [],
    header: 0,
    elsewhere: 0,
  });
});

test.each([
  ['scrolls on', {}, [[{ y: 492, animated: true }]]],
  [
    'jumps on under reduced motion',
    { reduceMotion: true },
    [[{ y: 492, animated: false }]],
  ],
  ['stays put under a screen reader', { screenReader: true }, []],
])('after a first answer the list %s', async (_, accessibility, scrolls) => {
  View.prototype.measureLayout.mockImplementation((_list, measured) =>
    measured(0, 500, 390, 300),
  );
  await openExam(accessibility);
  ScrollView.prototype.scrollTo.mockClear();
  await press('option-1a-1');
  await act(() => pause(300));
  expect(ScrollView.prototype.scrollTo.mock.calls).toEqual(scrolls);
});

test('coming back to the app retries a write that failed', async () => {
  const saveExam = jest
    .fn()
    .mockRejectedValueOnce(new Error('database or disk is full'))
    .mockResolvedValue();
  await openExam({}, async () => ({ ...createMemoryStorage(), saveExam }));
  await screen.findByTestId('storage-banner');
  const [, onChange] = AppState.addEventListener.mock.calls.findLast(
    ([event]) => event === 'change',
  );
  await act(() => onChange('active'));
  expect(screen.queryByTestId('storage-banner')).toBeNull();
});

test('the total is spoken after an answer, and the number left after an early Finish', async () => {
  const { device } = await openExam({ screenReader: true });
  await press('option-5L-3');
  expect(device.announce).toHaveBeenLastCalledWith(
    '5L Left arm: 3. Total 3. At least mild. scored 1/15',
  );
  await press('finish');
  expect(device.announce).toHaveBeenLastCalledWith(
    '14 items left to score. Total 3. At least mild. scored 1/15',
  );
});

test('the screen stays awake through the exam and its patient cards, and no longer', async () => {
  const { device } = await openExam();
  await press('picture-words');
  await screen.findByText('huckleberry', {}, { timeout: 50000 });
  await press('back');
  await press('back');
  expect(device.keepAwake.mock.calls.flat()).toEqual([true, true, true, false]);
});
