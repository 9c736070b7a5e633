import { createMemoryStorage } from '../../src/state/storage/memoryStorage';
import { completedExam, draftExam } from '../support/scale';
import { newFile, openFile } from '../support/sqlite';

const CHECKLIST = {
  id: 'list',
  assessmentId: 'done',
  answers: { site: 'yes', age: 'no' },
  outcome: 'not_met',
  savedAt: '2027-01-06T16:00:00.000Z',
};

describe.each([
  ['memory', async () => createMemoryStorage()],
  ['SQLite', () => openFile(newFile())],
])('%s storage', (_, open) => {
  let storage;
  beforeEach(async () => {
    storage = await open();
  });

  test('starts empty', async () => {
    expect(await storage.load()).toEqual({
      settings: {},
      draft: null,
      draftDamaged: false,
    });
    expect([
      await storage.listCompleted(5),
      await storage.readCompleted('x'),
      await storage.readChecklist('x'),
    ]).toEqual([[], null, null]);
  });

  test('keeps one setting when another changes', async () => {
    await storage.saveSettings({ disclaimerAccepted: true, language: 'en' });
    await storage.saveSettings({ language: 'es' });
    expect((await storage.load()).settings).toEqual({
      disclaimerAccepted: true,
      language: 'es',
    });
  });

  test('gives a draft back whole, with typed text as typed', async () => {
    const exam = draftExam(
      { '1a': 1, '5L': '', 10: '"), ?; \\ <b>ñ 🚑' },
      { tag: "'; DROP TABLE assessments; -- 🚑" },
    );
    await storage.saveExam(exam);
    expect((await storage.load()).draft).toEqual(exam);
  });

  test('takes text at the limits, counted in code points', async () => {
    const exam = completedExam(
      { 7: '🚑'.repeat(120) },
      { tag: '🚑'.repeat(40) },
    );
    await storage.saveExam(exam);
    expect(await storage.readCompleted('done')).toEqual(exam);
  });

  test('drops the answers that a later save lacks', async () => {
    await storage.saveExam(draftExam({ '1a': 1, 2: 2 }));
    await storage.saveExam(draftExam({}));
    expect((await storage.load()).draft.answers).toEqual({});
  });

  test('refuses a second exam in progress', async () => {
    await storage.saveExam(draftExam({ 2: 1 }));
    await expect(
      storage.saveExam(draftExam({}, { id: 'other' })),
    ).rejects.toBeDefined();
    expect((await storage.load()).draft).toEqual(draftExam({ 2: 1 }));
  });

  test('lists only completed exams, newest first, in pages that split ties', async () => {
    await storage.saveExam(draftExam({}));
    for (const [id, day] of [
      ['c', 1],
      ['a', 3],
      ['d', 2],
      ['b', 2],
    ]) {
      await storage.saveExam(
        completedExam(
          { '5L': 4, 4: 1, 7: 'Amputation' },
          { id, tag: id, updatedAt: `2027-01-0${day}T00:00:00.000Z` },
        ),
      );
    }
    const first = await storage.listCompleted(2);
    const second = await storage.listCompleted(5, first[1]);
    expect([...first, ...second].map(({ id }) => id)).toEqual([
      'a',
      'd',
      'b',
      'c',
    ]);
    expect(first[0]).toEqual({
      id: 'a',
      tag: 'a',
      finishedAt: '2027-01-03T00:00:00.000Z',
      contentVersion: '2027.1',
      score: { total: 5, band: 'moderate', hasUntestable: true },
    });
    expect(await storage.readCompleted('draft')).toBeNull();
  });

  test('keeps one checklist with an exam, through a repeated save of that exam', async () => {
    await expect(storage.saveChecklist(CHECKLIST)).rejects.toBeDefined();
    await storage.saveExam(completedExam({}));
    await storage.saveChecklist({ ...CHECKLIST, id: 'earlier', answers: {} });
    await storage.saveChecklist(CHECKLIST);
    await storage.saveExam(completedExam({}));
    expect(await storage.readChecklist('done')).toEqual(CHECKLIST);
  });

  describe('with two exams, a checklist, a draft and a setting', () => {
    beforeEach(async () => {
      for (const exam of [
        completedExam({}),
        completedExam({}, { id: 'kept' }),
        draftExam({}),
      ]) {
        await storage.saveExam(exam);
      }
      await storage.saveChecklist(CHECKLIST);
      await storage.saveSettings({ language: 'es' });
    });

    test('deletes one exam with its checklist', async () => {
      await storage.deleteExam('done');
      expect((await storage.listCompleted(5)).map(({ id }) => id)).toEqual([
        'kept',
      ]);
      expect(await storage.readChecklist('done')).toBeNull();
    });

    test('deletes all but the settings', async () => {
      await storage.deleteAll();
      expect(await storage.load()).toMatchObject({
        settings: { language: 'es' },
        draft: null,
      });
      expect([
        await storage.listCompleted(5),
        await storage.readChecklist('done'),
      ]).toEqual([[], null]);
    });
  });
});
