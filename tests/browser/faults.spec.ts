import { test as bare } from '@playwright/test';
import { zerosBut } from '../support/scale';
import { drive, expect, test } from './app';

const BANNER = 'Storage unavailable – results will not be kept';

bare.describe('when SQLite cannot start', () => {
  bare.use({ serviceWorkers: 'block' });
  bare(
    'the banner shows on every page, and an exam runs in memory',
    async ({ page, context }) => {
      await context.route('**/*.wasm', route => route.abort());
      const app = drive(page);
      await app.launch();
      await expect(app.id('storage-banner')).toHaveText(BANNER);
      await app.complete({ 9: 2 });
      await expect(app.id('storage-banner')).toBeVisible();
      await app.press('back', 'home-history');
      await expect(app.id('history-row')).toHaveCount(1);
      await expect(app.id('storage-banner')).toBeVisible();
    },
  );
});

test('a second tab says why it cannot save, and destroys nothing', async ({
  app,
  context,
}) => {
  await app.begin({ '5L': 3 }, 'Bed 4');
  const tab = await context.newPage();
  const second = drive(tab);
  await tab.goto('/');
  await expect(second.id('storage-banner')).toHaveText(BANNER);
  await expect(second.id('storage-cause')).toContainText('open elsewhere');
  await second.complete({ 9: 1 });
  await tab.close();

  await app.enter({ 9: 2 });
  await app.relaunch();
  await expect(app.id('home-resume')).toContainText('Bed 4scored 2/15Total 5');
});

test('reloading again and again, without a pause, keeps the exam', async ({
  app,
  page,
}) => {
  await app.begin({ '5L': 3 }, 'Bed 4');
  for (const delay of [0, 30, 60, 100, 150, 200, 300]) {
    await page.reload();
    await page.waitForTimeout(delay);
  }
  await expect(app.id('home-resume')).toContainText('Bed 4scored 1/15Total 3');
});

test('double presses on the way through an exam each act once', async ({
  app,
  page,
}) => {
  await app.doubleTap('home-new');
  await expect(page.getByRole('dialog').or(app.id(/^missing-/))).toHaveCount(0);
  await app.doubleTap('option-1a-2');
  await app.expectHeader(2, 1);
  await app.doubleTap('timer-5L');
  await expect(app.id('timer-5L')).toHaveText(/^\d+ s$/);
  await app.doubleTap('option-5L-UN');
  await app.doubleTap('quick-reason-5L-0', 400);
  await app.expectHeader(2, 2);
  await app.doubleTap('clear-5L');
  await app.doubleTap('overview-open');
  await app.doubleTap('overview-6L');
  await app.doubleTap('picture-words');
  await app.doubleTap('back');
  await app.expectHeader(2, 1);
  await expect(page.getByRole('dialog').or(app.id(/^missing-/))).toHaveCount(0);
  await app.doubleTap('restart');
  await app.doubleTap('dialog-cancel');
  await app.expectHeader(2, 1);
  await app.doubleTap('restart');
  await app.doubleTap('dialog-confirm');
  await app.expectHeader(0, 0);

  await app.enter(zerosBut());
  const shared = await app.catchShares();
  await app.doubleTap('finish');
  await app.doubleTap('share-text');
  await app.doubleTap('share-other');
  await app.doubleTap('share-pdf');
  expect(await shared()).toHaveLength(2);
  await app.doubleTap('result-new');
  await app.expectHeader(0, 0);
  await app.doubleTap('back');
  await app.doubleTap('home-resume');
  await app.expectHeader(0, 0);
  for (const choice of ['dialog-resume', 'dialog-discard']) {
    await app.tap('back');
    await app.doubleTap('home-new');
    await app.doubleTap(choice);
    await app.expectHeader(0, 0);
  }
});

test('double presses among the records each act once', async ({
  app,
  page,
}) => {
  await app.complete({}, 'First');
  await app.complete({}, 'Second', 'result-new');
  await app.doubleTap('result-checklist');
  await expect(
    app
      .id(/^criterion-.*-unknown$/)
      .and(page.getByRole('radio', { checked: true })),
  ).toHaveCount(5);
  await app.tap('back', 'back');
  for (const [button, landing] of [
    ['home-contraindications', 'Contraindications'],
    ['home-about', 'About'],
    ['home-checklist', 'Thrombectomy checklist'],
  ]) {
    await app.doubleTap(button);
    await expect(
      page.getByRole('heading', { name: landing, exact: true }),
    ).toBeVisible();
    await app.tap('back');
  }
  await app.doubleTap('home-history');
  await app.doubleTap('history-row');
  await app.tap('back');
  await app.doubleTap('history-delete');
  await app.doubleTap('dialog-confirm');
  await app.doubleTap('history-delete-all');
  await app.doubleTap('dialog-confirm');
  await expect(app.id('history-row')).toHaveText([/First/]);
});
