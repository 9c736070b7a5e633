import fc from 'fast-check';
import { summarise } from '../../src/state/rules/summary';
import { relaunch } from '../support/app';
import {
  answersOf,
  BAND_OF_TOTAL,
  CODES,
  MAXIMUM,
  MAY_BE_UNTESTABLE,
} from '../support/scale';
import { closeConnections, newFile, openFile } from '../support/sqlite';

const code = fc.constantFrom(...CODES);
const text = fc.constantFrom('', ' ', 'Amputation', ' Bed 4 ', 'ñ🚑');
const step = fc.oneof(
  { weight: 6, arbitrary: fc.tuple(fc.constant('score'), code, fc.nat(4)) },
  { weight: 3, arbitrary: fc.tuple(fc.constant('untestable'), code, text) },
  fc.tuple(fc.constant('clear'), code),
  fc.tuple(fc.constant('tag'), text),
  { weight: 2, arbitrary: fc.tuple(fc.constant('fill'), fc.nat(2)) },
  { weight: 2, arbitrary: fc.constant(['finish']) },
  {
    weight: 3,
    arbitrary: fc.constantFrom(['restart'], ['discard'], ['relaunch']),
  },
);

const isOpen = entry => entry === undefined || String(entry).trim() === '';
const totalOf = sheet =>
  Object.values(sheet)
    .filter(Number.isInteger)
    .reduce((sum, score) => sum + score, 0);

// Each step acts on the app, and on a paper sheet that shares no code with it.
const STEPS = {
  score({ app, paper }, item, value) {
    app.actions.answer({ type: 'score', code: item, value });
    if (value <= MAXIMUM[item]) {
      paper.sheet[item] = value;
    }
  },
  untestable({ app, paper }, item, reason) {
    app.actions.answer({ type: 'untestable', code: item });
    app.actions.answer({ type: 'reason', code: item, text: reason });
    if (MAY_BE_UNTESTABLE.includes(item)) {
      paper.sheet[item] = reason;
    }
  },
  clear({ app, paper }, item) {
    app.actions.answer({ type: 'clear', code: item });
    delete paper.sheet[item];
  },
  tag({ app, paper }, tag) {
    app.actions.setTag(tag);
    paper.tag = tag;
  },
  fill(world, value) {
    CODES.filter(item => isOpen(world.paper.sheet[item])).forEach(item =>
      STEPS.score(world, item, value),
    );
  },
  restart({ app, paper }) {
    app.actions.restart();
    paper.sheet = {};
  },
  discard({ app, paper }) {
    app.actions.discardAndStartExam();
    Object.assign(paper, { sheet: {}, tag: '', id: app.getState().exam.id });
  },
  async finish({ app, paper }) {
    app.actions.finish();
    await app.actions.startExam();
    if (!CODES.some(item => isOpen(paper.sheet[item]))) {
      paper.history.unshift([paper.id, paper.tag.trim(), totalOf(paper.sheet)]);
      Object.assign(paper, { sheet: {}, tag: '', id: app.getState().exam.id });
    }
  },
  async relaunch(world) {
    await world.app.actions.settled();
    world.app = await relaunch(world.open);
  },
};

test('any sequence of actions leaves the app, and its database, agreeing with a paper sheet', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { maxLength: 60, size: 'max' }),
      async steps => {
        const file = newFile();
        const open = () => openFile(file);
        const app = await relaunch(open);
        await app.actions.startExam();
        const paper = {
          id: app.getState().exam.id,
          sheet: {},
          tag: '',
          history: [],
        };
        const world = { app, paper, open };

        for (const [name, ...values] of [...steps, ['relaunch']]) {
          await STEPS[name](world, ...values);
          const { id, tag, answers } = world.app.getState().exam;
          expect({ id, tag, answers }).toEqual({
            id: paper.id,
            tag: paper.tag,
            answers: answersOf(paper.sheet),
          });
          expect(summarise(answers)).toMatchObject({
            total: totalOf(paper.sheet),
            band: BAND_OF_TOTAL[totalOf(paper.sheet)],
            answered: CODES.filter(item => !isOpen(paper.sheet[item])).length,
          });
        }
        await world.app.actions.openHistory();
        expect(
          world.app
            .getState()
            .history.rows.map(row => [row.id, row.tag, row.score.total]),
        ).toEqual(paper.history);
        closeConnections();
      },
    ),
    { seed: 2027, numRuns: 60 },
  );
});
