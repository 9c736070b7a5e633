import { createMemoryStorage } from '../../src/state/storage/memoryStorage';
import { enter, launch, pause, relaunch } from '../support/app';
import { answersOf, draftExam } from '../support/scale';
import { newFile, openFile } from '../support/sqlite';

const openLate = file => async () => {
  await pause(200);
  return openFile(file, sql => pause(sql === 'COMMIT' ? 200 : 0));
};

test('Case: storage answers 200 ms late; the taps stand, and so does a restart during a write', async () => {
  const file = newFile();
  const app = launch(openLate(file));
  await app.actions.startExam();
  app.actions.setTag('Bed 4');
  enter(app, { '1a': 1, '5L': 3 });
  const { id, answers } = app.getState().exam;
  expect(answers).toEqual(answersOf({ '1a': 1, '5L': 3 }));

  await pause(100);
  app.actions.restart();
  enter(app, { 9: 2 });
  await app.actions.settled();

  const expected = [id, 'Bed 4', answersOf({ 9: 2 })];
  for (const { exam } of [
    app.getState(),
    (await relaunch(() => openFile(file))).getState(),
  ]) {
    expect([exam.id, exam.tag, exam.answers]).toEqual(expected);
  }
});

test('New assessment, pressed before a stored draft has loaded, does not replace it', async () => {
  const file = newFile();
  await (await openFile(file)).saveExam(draftExam({ 4: 2 }));
  const app = launch(openLate(file));
  expect(await app.actions.startExam()).toBe(false);
  expect(app.getState().exam).toEqual(draftExam({ 4: 2 }));
});

test('a setting chosen before storage has loaded stands, beside the stored ones', async () => {
  const file = newFile();
  await (
    await openFile(file)
  ).saveSettings({ disclaimerAccepted: true, language: 'en' });
  const app = launch(openLate(file));
  app.actions.changeSettings({ language: 'es' });
  await app.actions.settled();
  const expected = { disclaimerAccepted: true, language: 'es' };
  expect(app.getState().settings).toEqual(expected);
  expect((await relaunch(() => openFile(file))).getState().settings).toEqual(
    expected,
  );
});

test('a tap does not wait for a write that never ends', async () => {
  const app = launch(async () => ({
    ...createMemoryStorage(),
    saveExam: () => new Promise(() => {}),
  }));
  await app.actions.startExam();
  enter(app, { '1a': 1, 9: 2 });
  expect(app.getState().exam.answers).toEqual(answersOf({ '1a': 1, 9: 2 }));
});

test('storage that never opens gives way to memory after five seconds', async () => {
  jest.useFakeTimers();
  const app = launch(() => new Promise(() => {}));
  const started = app.actions.startExam();
  await jest.advanceTimersByTimeAsync(5000);
  jest.useRealTimers();
  expect([await started, app.getState().storageFault]).toEqual([true, 'slow']);
});
