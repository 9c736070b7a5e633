import { useEffect, useMemo } from 'react';
import { Keyboard } from 'react-native';
import { allowCorrection } from '../../components/repeatedPress';
import type { AnswerEdit } from '../../state/actions/examActions';
import { useAppStore } from '../../state/hooks';
import {
  isAnswered,
  isComa,
  nextItem,
  type Answers,
} from '../../state/rules/answers';
import { ITEM_CODES, type ItemCode } from '../../state/rules/items';
import type { CardScroller, Stop } from './useCardScroller';

/** Long enough to see the answer land before the list moves. */
const PAUSE_MS = 120;

export interface Guide {
  /** Applies a tap, and moves on if it gave the item its first answer. */
  answer(edit: AnswerEdit): void;
  /** Moves on from a reason that was typed, once the keyboard's Done is pressed. */
  moveOn(code: ItemCode): void;
  /** Drops a move that is waiting, and counts the exam's answers afresh. */
  reset(): void;
}

function stopAfter(answers: Answers, code: ItemCode): Stop {
  return code === '1a' && isComa(answers)
    ? 'comaCue'
    : (nextItem(answers, code) ?? 'guidance');
}

/** Walks the examiner through the list. */
export function useGuide(scroller: CardScroller): Guide {
  const { actions, getState } = useAppStore();

  const guide = useMemo((): Guide => {
    const answers = (): Answers => getState().exam?.answers ?? {};
    // An item stays here while its score is being changed to untestable: that is no first answer.
    let passed = new Set<ItemCode>();
    let pause: ReturnType<typeof setTimeout> | undefined;

    function moveOn(code: ItemCode): void {
      if (passed.has(code) || !isAnswered(answers()[code])) {
        return;
      }
      passed.add(code);
      if (!getState().screenReader) {
        pause = setTimeout(
          () => scroller.goTo(stopAfter(answers(), code)),
          PAUSE_MS,
        );
      }
    }

    return {
      moveOn,
      answer(edit) {
        clearTimeout(pause);
        actions.answer(edit);
        Keyboard.dismiss();
        if (edit.type === 'clear') {
          passed.delete(edit.code);
        }
        if (edit.type === 'score' && passed.has(edit.code)) {
          allowCorrection();
        }
        moveOn(edit.code);
      },
      reset() {
        clearTimeout(pause);
        passed = new Set(
          ITEM_CODES.filter(code => isAnswered(answers()[code])),
        );
      },
    };
  }, [actions, getState, scroller]);

  useEffect(() => {
    guide.reset();
    return guide.reset;
  }, [guide]);

  return guide;
}
