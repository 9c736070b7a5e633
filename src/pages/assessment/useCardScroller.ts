import { useMemo, useRef, type RefObject } from 'react';
import {
  AccessibilityInfo,
  type HostInstance,
  type LayoutChangeEvent,
  type ScrollViewInstance,
} from 'react-native';
import { SPACE } from '../../components/theme';
import { useAppStore } from '../../state/hooks';
import type { ItemCode } from '../../state/rules/items';

export type Stop = ItemCode | 'top' | 'comaCue' | 'guidance';

export interface CardScroller {
  readonly list: RefObject<ScrollViewInstance | null>;
  readonly content: RefObject<HostInstance | null>;
  /** A stable ref for the view that marks a stop. */
  refFor(stop: Stop): RefObject<HostInstance | null>;
  /** Puts the stop at the top of the list. */
  goTo(stop: Stop, animated?: boolean): void;
  /** The same, and takes a screen reader's focus along. */
  jumpTo(stop: Stop): void;
  onFieldFocus(field: HostInstance | null): void;
  onListLayout(event: LayoutChangeEvent): void;
}

export function useCardScroller(): CardScroller {
  const { getState } = useAppStore();
  const list = useRef<ScrollViewInstance>(null);
  const content = useRef<HostInstance>(null);

  return useMemo(() => {
    const stops = new Map<Stop, RefObject<HostInstance | null>>();
    let focusedField: HostInstance | null = null;
    let listHeight = 0;
    let fullHeight = 0;

    function refFor(stop: Stop): RefObject<HostInstance | null> {
      const ref = stops.get(stop) ?? { current: null };
      stops.set(stop, ref);
      return ref;
    }

    // Measured when needed: open instructions, notes and rotation all move the cards.
    function scrollBy(
      view: HostInstance | null,
      offsetOf: (top: number, height: number) => number,
      animated: boolean,
    ): void {
      if (content.current) {
        view?.measureLayout(content.current, (_left, top, _width, height) =>
          list.current?.scrollTo({
            y: Math.max(0, offsetOf(top, height)),
            animated: animated && !getState().reduceMotion,
          }),
        );
      }
    }

    function goTo(stop: Stop, animated = true): void {
      scrollBy(
        refFor(stop).current,
        top => (stop === 'top' ? 0 : top - SPACE.s),
        animated,
      );
    }

    /** Rests the field on the keyboard, which is up when the list has lost height. */
    function revealField(): void {
      if (listHeight < fullHeight) {
        scrollBy(
          focusedField,
          (top, height) => top + height + SPACE.s - listHeight,
          false,
        );
      }
    }

    return {
      list,
      content,
      refFor,
      goTo,
      jumpTo(stop) {
        goTo(stop, false);
        const view = refFor(stop).current;
        if (view && getState().screenReader) {
          AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
        }
      },
      onFieldFocus(field) {
        focusedField = field;
        revealField();
      },
      onListLayout({ nativeEvent }) {
        listHeight = nativeEvent.layout.height;
        fullHeight = focusedField
          ? Math.max(fullHeight, listHeight)
          : listHeight;
        revealField();
      },
    };
  }, [getState]);
}
