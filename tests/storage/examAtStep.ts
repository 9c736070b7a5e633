import { CODES, draftExam } from '../support/scale';

/** Every field depends on the step, so a mixture of two writes matches no step. */
export const examAtStep = step =>
  draftExam(
    Object.fromEntries(
      CODES.slice(0, step % 16).map((code, item) => [code, (step + item) % 3]),
    ),
    { tag: String(step) },
  );
