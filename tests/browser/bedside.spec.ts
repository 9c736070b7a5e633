import { CODES, zerosBut, zerosWithout } from '../support/scale';
import { expect, test } from './app';

const EXAMS = {
  normal: zerosBut(),
  'left-hemisphere': zerosBut({
    '1a': 1,
    '1b': 2,
    '1c': 2,
    2: 2,
    3: 2,
    4: 2,
    '5R': 4,
    '6R': 4,
    8: 2,
    9: 3,
    10: 2,
    11: 1,
  }),
  coma: {
    '1a': 3,
    '1b': 2,
    '1c': 2,
    2: 2,
    3: 3,
    4: 3,
    '5L': 4,
    '5R': 4,
    '6L': 4,
    '6R': 4,
    7: 0,
    8: 2,
    9: 3,
    10: 2,
    11: 2,
  },
};
const TOTALS = { normal: '0', 'left-hemisphere': '27', coma: '40' };

for (const locale of ['en-GB', 'es-ES']) {
  test.describe(locale, () => {
    test.use({ locale });
    for (const [name, sheet] of Object.entries(EXAMS)) {
      test(`a ${name} exam is 15 taps and Finish, with no scroll`, async ({
        app,
        page,
      }) => {
        // By coordinates, because a locator's tap would scroll for itself.
        async function tapWhereItIs(testId) {
          const { x, y } = await app.centreOf(testId);
          await page.touchscreen.tap(x, y);
          await page.waitForTimeout(900);
        }
        await app.tap('home-new');
        for (const code of CODES) {
          await expect(app.id(`card-${code}`)).toBeInViewport({ ratio: 1 });
          await tapWhereItIs(`option-${code}-${sheet[code]}`);
        }
        await expect(app.id('guidance')).toBeInViewport({ ratio: 1 });
        await tapWhereItIs('finish');
        await expect(app.id('result-total')).toHaveText(TOTALS[name]);
      });
    }
  });
}

test('the other side of a limb pair comes first', async ({ app }) => {
  await app.tap('home-new', 'option-5R-0');
  await expect(app.id('card-5L')).toBeInViewport({ ratio: 1 });
  await expect(app.id('card-5L')).toContainText('Patient’s LEFT');
  await app.tap('option-5L-2');
  await expect(app.id('card-6L')).toBeInViewport({ ratio: 1 });
});

test('the list stays put for a changed answer and for an awaited reason', async ({
  app,
}) => {
  await app.begin({ '5L': 1 });
  await app.tap('overview-open', 'overview-5L');
  await expect(app.id('card-5L')).toBeInViewport({ ratio: 1 });
  const place = await app.scrollTop();
  await app.tap(
    'option-5L-2',
    'option-5L-UN',
    'quick-reason-5L-0',
    'clear-5L',
    'option-5L-UN',
  );
  await app.id('reason-5L').pressSequentially('Cast');
  expect(await app.scrollTop()).toBe(place);
  await app.id('reason-5L').press('Enter');
  await expect(app.id('card-5R')).toBeInViewport({ ratio: 1 });
});

test('the strip and the overview show all 15 answers', async ({ app }) => {
  await app.begin({ '1a': 1, 2: 0, '5L': 'Amputation', '6L': '' });
  await expect(app.id(/^strip-/)).toHaveText([
    ...'1––0––',
    'UN',
    ...'–?––––––',
  ]);
  await app.tap('overview-open');
  for (const code of CODES) {
    await expect(app.id(`overview-${code}`)).toBeInViewport({ ratio: 1 });
  }
  await expect(app.id('overview-1a')).toHaveText('1a Level of consciousness1');
});

test('a changed answer can be corrected at once, just across the edge', async ({
  app,
}) => {
  await app.begin({ '5L': 0 });
  await app.tap('overview-open', 'overview-5L');
  const { x, y } = await app.centreOf('option-5L-2');
  await app.touch([{ x, y: y + 16 }], { start: 0 });
  await app.expectHeader(2, 1);
  await app.touch([{ x, y: y + 40 }], { start: 400 });
  await app.expectHeader(3, 1);
});

test('Resume opens on the first unanswered card', async ({ app }) => {
  await app.begin(zerosWithout('8'));
  await app.tap('back', 'home-resume');
  await expect(app.id('card-8')).toBeInViewport({ ratio: 1 });
  await app.tap('option-8-0', 'back', 'home-resume');
  await expect(app.id('guidance')).toBeInViewport({ ratio: 1 });
});

test('instructions open and close', async ({ app }) => {
  await app.begin();
  await expect(app.id('card-5L')).not.toContainText('Never use pain');
  await app.tap('instructions-5L');
  await expect(app.id('card-5L')).toContainText('Never use pain');
  await app.tap('instructions-5L');
  await expect(app.id('card-5L')).not.toContainText('Never use pain');
});

test('a hold timer counts down and never scores', async ({ app, page }) => {
  await app.begin();
  await page.clock.install();
  await expect(app.id('timer-5R')).toHaveText('Time 10 s');
  await page.clock.pauseAt(Date.now() + 60000);
  await app.press('timer-6L');
  for (const label of ['5 s', '4 s', '3 s', '2 s', '1 s']) {
    await expect(app.id('timer-6L')).toHaveText(label);
    await page.clock.runFor(1000);
  }
  await expect(app.id('timer-6L')).toHaveText('Time up');
  await app.expectHeader(0, 0);
});

test('Restart clears reasons, highlights, notes and timers too', async ({
  app,
}) => {
  await app.begin({ '1a': 3, 8: 0, 10: 'Intubated' });
  await app.press('finish', 'timer-5L', 'restart', 'dialog-confirm');
  await expect(app.id(/^(missing|note|coma|reason|clear)-/)).toHaveCount(0);
  await expect(app.id('timer-5L')).toHaveText('Time 10 s');
  await app.tap('option-1a-0');
  await expect.poll(app.scrollTop).toBeGreaterThan(400);
});

test('a tag takes pasted text, and says when it is too long', async ({
  app,
  page,
}) => {
  await app.begin();
  await app.id('tag').focus();
  await page.keyboard.insertText(`Cama\n4 ${'🚑'.repeat(5000)}`);
  await expect(app.id('tag')).toHaveValue(`Cama 4 ${'🚑'.repeat(33)}`);
  await expect(page.getByText('The limit is 40 characters.')).toBeVisible();
});

test('the keyboard does not hide the field being typed in', async ({
  app,
  page,
}) => {
  await app.begin({ 4: 0 });
  await app.tap('option-5L-UN', 'reason-5L');
  await page.setViewportSize({ width: 390, height: 500 });
  await expect(app.id('reason-5L')).toBeInViewport({ ratio: 1 });
});

test('New assessment asks before it discards an exam', async ({ app }) => {
  await app.begin({ 9: 2 }, 'Bed 4');
  await app.tap(
    'back',
    'home-new',
    'dialog-cancel',
    'home-new',
    'dialog-resume',
  );
  await app.expectHeader(2, 1);
  await app.tap('back', 'home-history', 'history-new', 'dialog-discard');
  await app.expectHeader(0, 0);
  await app.relaunch();
  await expect(app.id('home-resume')).toContainText('No tagscored 0/15');
});

test('Back from a Result leads Home, never into the finished exam', async ({
  app,
}) => {
  await app.complete({});
  await app.tap('back');
  await expect(app.id('home-new')).toBeVisible();
  await expect(app.id('home-resume').or(app.id('total'))).toHaveCount(0);
});
