import { enter, finishExam, launch, relaunch } from '../support/app';
import { completedExam, zerosBut } from '../support/scale';
import { contentsOf, newFile, openFile } from '../support/sqlite';

test('History loads in pages, and a delete between them skips and repeats nothing', async () => {
  const storage = await openFile(newFile());
  const ids = Array.from({ length: 45 }, (_, index) => String(144 - index));
  for (const id of ids) {
    await storage.saveExam(completedExam({}, { id }));
  }
  const app = launch(async () => storage);
  await app.actions.openHistory();
  expect(app.getState().history.rows).toHaveLength(20);
  await Promise.all([
    app.actions.deleteExam('125'),
    app.actions.loadMoreHistory(),
    app.actions.loadMoreHistory(),
  ]);
  expect(app.getState().history.rows).toHaveLength(39);
  await app.actions.loadMoreHistory();
  expect(app.getState().history.rows.map(({ id }) => id)).toEqual(
    ids.filter(id => id !== '125'),
  );
  expect(app.getState().history.status).toBe('complete');
});

test('Delete all removes exams, the draft, checklists and cached PDFs, and keeps the settings', async () => {
  const file = newFile();
  const app = await relaunch(() => openFile(file));
  app.actions.changeSettings({ language: 'es' });
  app.actions.saveChecklist(
    await finishExam(app, zerosBut()),
    { site: 'yes' },
    'incomplete',
  );
  await app.actions.startExam();
  enter(app, { 2: 1 });
  expect(app.device.deleteCachedPdfs).toHaveBeenCalledTimes(1);

  await app.actions.deleteAll();
  await app.actions.settled();
  expect(app.device.deleteCachedPdfs).toHaveBeenCalledTimes(2);
  expect(app.getState()).toMatchObject({ exam: null, finished: [] });
  expect(contentsOf(file)).toEqual({
    integrity: 'ok',
    assessments: [],
    item_scores: [],
    evt_checklists: [],
    settings: [{ key: 'language', value: 'es' }],
  });
});

test('New, Finish and Share each act once when called twice', async () => {
  const app = launch();
  expect(
    await Promise.all([app.actions.startExam(), app.actions.startExam()]),
  ).toEqual([true, false]);
  enter(app, zerosBut());
  app.actions.finish();
  expect(app.actions.finish()).toBeNull();
  await Promise.all([
    app.actions.share('sharePdf', 'html'),
    app.actions.share('sharePdf', 'html'),
  ]);
  expect([
    app.getState().finished.length,
    app.device.sharePdf.mock.calls.length,
  ]).toEqual([1, 1]);
});

test('a PDF that hangs or will not be deleted holds up neither the text nor a delete', async () => {
  const app = launch(undefined, {
    sharePdf: () => new Promise(() => {}),
    deleteCachedPdfs: () => Promise.reject(new Error('EBUSY')),
  });
  const id = await finishExam(app, zerosBut());
  app.actions.share('sharePdf', 'html');
  expect(await app.actions.share('sharePdf', 'another exam')).toBe('failed');
  expect([
    await app.actions.share('shareByMessage', 'text'),
    await app.actions.deleteExam(id),
  ]).toEqual(['opened', true]);
});

test('a failed share changes nothing, and can be tried again', async () => {
  const sharePdf = jest
    .fn()
    .mockRejectedValueOnce(new Error('No space left'))
    .mockResolvedValue('opened');
  const app = launch(undefined, { sharePdf });
  await finishExam(app, zerosBut());
  const before = app.getState();
  expect([
    await app.actions.share('sharePdf', ''),
    await app.actions.share('sharePdf', ''),
  ]).toEqual(['failed', 'opened']);
  expect(app.getState()).toBe(before);
});
