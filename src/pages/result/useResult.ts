import { useEffect, useState } from 'react';
import { useAppStore } from '../../state/hooks';
import type { Exam } from '../../state/rules/exam';

/** A completed exam. One just finished is there on the first frame, without waiting for storage. */
export function useResult(examId: string): Exam | 'loading' | 'unreadable' {
  const { actions, getState } = useAppStore();
  const [result, setResult] = useState<Exam | 'loading' | 'unreadable'>(
    () => getState().finished.find(({ id }) => id === examId) ?? 'loading',
  );
  useEffect(() => {
    actions.readResult(examId).then(exam => setResult(exam ?? 'unreadable'));
  }, [actions, examId]);
  return result;
}
