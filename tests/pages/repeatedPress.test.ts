import { admitPress } from '../../src/components/repeatedPress';

const [first, other] = [{}, {}];
let start = 0;

test.each([
  [
    'another control, same spot, 400 ms',
    'any',
    { control: other, x: 105, y: 310, time: 400 },
    false,
  ],
  [
    'another control, same spot, 700 ms',
    'any',
    { control: other, x: 100, y: 300, time: 700 },
    false,
  ],
  [
    'another control, same spot, 701 ms',
    'any',
    { control: other, x: 100, y: 300, time: 701 },
    true,
  ],
  [
    'the next option down, at once',
    'any',
    { control: other, x: 100, y: 352, time: 50 },
    true,
  ],
  [
    'a key or a screen reader',
    'any',
    { control: other, x: undefined, y: undefined, time: 50 },
    true,
  ],
  [
    'a button that replaced the first',
    'own',
    { control: other, x: 100, y: 300, time: 50 },
    true,
  ],
  [
    'the same button',
    'own',
    { control: first, x: 100, y: 300, time: 50 },
    false,
  ],
  [
    'the same toggle',
    'none',
    { control: first, x: 100, y: 300, time: 50 },
    true,
  ],
])('%s, guarded against %s', (_, guard, second, admitted) => {
  start += 10000;
  admitPress({ control: first, x: 100, y: 300, time: start }, guard);
  expect(admitPress({ ...second, time: start + second.time }, guard)).toBe(
    admitted,
  );
});
