import {
  reasonOf,
  scoreOf,
  unansweredItems,
  type Answer,
  type Answers,
} from './answers';
import {
  allowsScore,
  allowsUntestable,
  ITEM_CODES,
  type ItemCode,
} from './items';
import { fitText, isBlank, REASON_LIMIT, TAG_LIMIT } from './typedText';

export interface Exam {
  readonly id: string;
  readonly createdAt: string;
  /** On a completed exam this is when it was finished: the exam's one time. */
  readonly updatedAt: string;
  readonly tag: string;
  readonly status: 'in_progress' | 'completed';
  readonly contentVersion: string;
  readonly answers: Answers;
}

export type Edit =
  | { readonly type: 'score'; readonly code: ItemCode; readonly value: number }
  | { readonly type: 'untestable'; readonly code: ItemCode }
  | { readonly type: 'reason'; readonly code: ItemCode; readonly text: string }
  | { readonly type: 'clear'; readonly code: ItemCode }
  | { readonly type: 'tag'; readonly text: string }
  | { readonly type: 'restart' }
  | { readonly type: 'finish'; readonly contentVersion: string };

export function newExam(id: string, now: string, contentVersion: string): Exam {
  return {
    id,
    createdAt: now,
    updatedAt: now,
    tag: '',
    status: 'in_progress',
    contentVersion,
    answers: {},
  };
}

/** Returns the same exam when the edit is refused or changes nothing. */
export function applyEdit(exam: Exam, edit: Edit, now: string): Exam {
  const change = exam.status === 'in_progress' && changeFor(exam, edit);
  return change ? { ...exam, ...change, updatedAt: now } : exam;
}

function changeFor({ answers, tag }: Exam, edit: Edit): Partial<Exam> | false {
  const answering = (code: ItemCode, answer: Answer): Partial<Exam> => ({
    answers: { ...answers, [code]: answer },
  });
  switch (edit.type) {
    case 'score':
      return (
        allowsScore(edit.code, edit.value) &&
        scoreOf(answers[edit.code]) !== edit.value &&
        answering(edit.code, { kind: 'scored', value: edit.value })
      );
    case 'untestable':
      return (
        allowsUntestable(edit.code) &&
        answers[edit.code]?.kind !== 'untestable' &&
        answering(edit.code, { kind: 'untestable', reason: '' })
      );
    case 'reason': {
      const previous = reasonOf(answers[edit.code]);
      if (previous === undefined) {
        return false;
      }
      const reason = fitText(previous, edit.text, REASON_LIMIT);
      return (
        reason !== previous &&
        answering(edit.code, { kind: 'untestable', reason })
      );
    }
    case 'clear': {
      const { [edit.code]: cleared, ...rest } = answers;
      return cleared !== undefined && { answers: rest };
    }
    case 'tag': {
      const fitted = fitText(tag, edit.text, TAG_LIMIT);
      return fitted !== tag && { tag: fitted };
    }
    case 'restart':
      return { answers: {} };
    case 'finish':
      return (
        unansweredItems(answers).length === 0 && {
          status: 'completed',
          contentVersion: edit.contentVersion,
          tag: isBlank(tag) ? '' : tag.trim(),
          answers: withTrimmedReasons(answers),
        }
      );
  }
}

function withTrimmedReasons(answers: Answers): Answers {
  const trimmed = { ...answers };
  for (const code of ITEM_CODES) {
    const reason = reasonOf(answers[code]);
    if (reason !== undefined) {
      trimmed[code] = { kind: 'untestable', reason: reason.trim() };
    }
  }
  return trimmed;
}
