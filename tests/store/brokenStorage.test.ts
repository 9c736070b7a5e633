import { readFileSync, writeFileSync } from 'node:fs';
import { openSqliteStorage } from '../../src/state/storage/sqliteStorage';
import { enter, finishExam, relaunch } from '../support/app';
import { databaseOn } from '../support/databaseOn';
import {
  answersOf,
  completedExam,
  draftExam,
  zerosBut,
} from '../support/scale';
import {
  closeConnections,
  connectTo,
  newFile,
  openFile,
} from '../support/sqlite';

async function historyOf(app) {
  await app.actions.openHistory();
  return app
    .getState()
    .history.rows.map(({ tag, score }) => [tag, score && score.total]);
}

test.each([
  ['damaged', file => writeFileSync(file, 'not SQLite '.repeat(1000))],
  [
    'newer',
    file =>
      connectTo(file).exec('CREATE TABLE future (x); PRAGMA user_version = 99'),
  ],
])(
  'a %s database is left byte for byte, and the exam runs in memory',
  async (fault, prepare) => {
    const file = newFile();
    prepare(file);
    closeConnections();
    const before = readFileSync(file);
    const app = await relaunch(() => openFile(file));
    await finishExam(app, zerosBut({ 9: 2 }), 'Bed 4');
    expect(await historyOf(app)).toEqual([['Bed 4', 2]]);
    expect(await app.actions.deleteAll()).toBe(false);
    expect(app.getState().storageFault).toBe(fault);
    closeConnections();
    expect(readFileSync(file).equals(before)).toBe(true);
  },
);

test('on a full disk the answers stay, a delete still works, and the freed room takes them', async () => {
  const file = newFile();
  const connection = connectTo(file);
  const app = await relaunch(() => openSqliteStorage(databaseOn(connection)));
  const reason = '🚑'.repeat(120);
  const bulky = zerosBut({
    '5L': reason,
    '5R': reason,
    '6L': reason,
    '6R': reason,
    7: reason,
    10: reason,
    4: 1,
  });
  const old = [
    await finishExam(app, bulky),
    await finishExam(app, bulky),
    await finishExam(app, bulky),
  ];
  await app.actions.settled();
  connection.pragma('max_page_count = 1');

  const unsaved = await finishExam(app, bulky, 'Bed 4');
  await finishExam(app, bulky, 'Bed 5');
  await app.actions.settled();
  expect(app.getState().storageFault).toBe('full');
  expect((await app.actions.readResult(unsaved)).answers).toEqual(
    answersOf(bulky),
  );
  expect((await historyOf(app)).map(([tag]) => tag)).toEqual([
    'Bed 5',
    'Bed 4',
    '',
    '',
    '',
  ]);

  for (const id of old) {
    expect(await app.actions.deleteExam(id)).toBe(true);
  }
  await app.actions.settled();
  expect(app.getState().storageFault).toBeNull();
  expect(await historyOf(await relaunch(() => openFile(file)))).toEqual([
    ['Bed 5', 1],
    ['Bed 4', 1],
  ]);
});

describe('while the disk refuses everything', () => {
  let file, app, broken, id;
  beforeEach(async () => {
    file = newFile();
    broken = false;
    app = await relaunch(() =>
      openFile(
        file,
        () => broken && Promise.reject(new Error('disk I/O error')),
      ),
    );
    id = await finishExam(app, zerosBut({ 4: 1 }), 'Saved');
    await app.actions.startExam();
    await app.actions.openHistory();
    broken = true;
  });

  test('a Finish, its checklist and the next exam are all saved by the first write that works', async () => {
    enter(app, zerosBut({ 9: 3 }));
    const { examId } = app.actions.finish();
    app.actions.saveChecklist(examId, { site: 'no' }, 'not_met');
    await app.actions.startExam();
    enter(app, { 2: 1 });
    await app.actions.settled();
    expect(app.getState().storageFault).toBe('unknown');
    expect(await app.actions.readChecklist(examId)).toEqual({ site: 'no' });

    broken = false;
    enter(app, { 3: 2 });
    await app.actions.settled();
    expect(app.getState().storageFault).toBeNull();
    const next = await relaunch(() => openFile(file));
    expect(next.getState().exam.answers).toEqual(answersOf({ 2: 1, 3: 2 }));
    expect(await historyOf(next)).toEqual([
      ['', 3],
      ['Saved', 1],
    ]);
    expect(await next.actions.readChecklist(examId)).toEqual({ site: 'no' });
  });

  test('a delete fails and leaves the row and the draft', async () => {
    const before = app.getState();
    expect([
      await app.actions.deleteExam(id),
      await app.actions.deleteAll(),
    ]).toEqual([false, false]);
    expect(app.getState()).toMatchObject({
      history: before.history,
      exam: before.exam,
    });
  });

  test('History says that it failed, rather than that it is empty', async () => {
    await app.actions.openHistory();
    expect(app.getState().history.status).toBe('failed');
  });
});

describe('one unreadable row', () => {
  async function launchAfter(sql) {
    const file = newFile();
    const storage = await openFile(file);
    await storage.saveExam(completedExam({ 9: 2 }, { id: 'bad', tag: 'Bad' }));
    await storage.saveExam(
      completedExam({ 9: 1 }, { id: 'good', tag: 'Good' }),
    );
    await storage.saveExam(draftExam({ 2: 1, 9: 2 }));
    connectTo(file).exec(`PRAGMA ignore_check_constraints = ON; ${sql}`);
    return relaunch(() => openFile(file));
  }

  test.each([
    "UPDATE item_scores SET value = 9 WHERE assessment_id = 'bad' AND item_code = '10'",
    "DELETE FROM item_scores WHERE assessment_id = 'bad' AND item_code = '4'",
    "UPDATE assessments SET total = 7 WHERE id = 'bad'",
    "UPDATE assessments SET content_version = '1999' WHERE id = 'bad'",
  ])('is listed without a score, and spares the rest: %s', async sql => {
    const app = await launchAfter(sql);
    expect(await historyOf(app)).toEqual([
      ['Good', 1],
      ['Bad', null],
    ]);
    expect([
      await app.actions.readResult('bad'),
      app.getState().storageFault,
    ]).toEqual([null, null]);
  });

  test('in the draft leaves that item unanswered, and says so', async () => {
    const app = await launchAfter(
      "UPDATE item_scores SET value = 9 WHERE assessment_id = 'draft' AND item_code = '9'",
    );
    expect([app.getState().exam.answers, app.getState().draftDamaged]).toEqual([
      answersOf({ 2: 1 }),
      true,
    ]);
  });
});
