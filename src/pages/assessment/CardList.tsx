import {
  Fragment,
  memo,
  useDeferredValue,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Disclosure } from '../../components/Disclosure';
import { layout } from '../../components/layout';
import { SPACE } from '../../components/theme';
import type { PatientCardId } from '../../state/content/patientCards';
import { SCALE } from '../../state/content/scale';
import {
  useActions,
  useApp,
  useAppStore,
  useLanguage,
  useWords,
} from '../../state/hooks';
import { unansweredItems } from '../../state/rules/answers';
import { ITEM_CODES } from '../../state/rules/items';
import { TAG_LIMIT } from '../../state/rules/typedText';
import { ComaCue } from './ComaCue';
import { ItemCard } from './ItemCard';
import { LimitedField } from './LimitedField';
import { LiveGuidance } from './LiveGuidance';
import type { CardScroller } from './useCardScroller';
import type { Guide } from './useGuide';

interface Props {
  readonly scroller: CardScroller;
  readonly guide: Guide;
  readonly onShowCard: (card: PatientCardId) => void;
}

/** Enough to fill a phone's screen. */
const OPENING_CARDS = 2;

export const CardList = memo(function List({
  scroller,
  guide,
  onShowCard,
}: Props): ReactElement {
  const words = useWords().exam;
  const { items, generalRules, credit } = SCALE[useLanguage()];
  const { getState } = useAppStore();
  const [firstOpen] = useState(
    () => unansweredItems(getState().exam?.answers ?? {})[0],
  );
  const position = firstOpen
    ? ITEM_CODES.indexOf(firstOpen)
    : ITEM_CODES.length;
  // The screen that the exam opens on shows at once, and the rest is drawn behind it.
  const drawn = useDeferredValue(Infinity, position + OPENING_CARDS);
  const placed = useRef(position === 0);

  function goToWhereItStopped(): void {
    if (!placed.current) {
      placed.current = true;
      scroller.goTo(firstOpen ?? 'guidance', false);
    }
  }

  return (
    <ScrollView
      ref={scroller.list}
      testID="cards"
      keyboardShouldPersistTaps="handled"
      style={layout.fill}
      onLayout={scroller.onListLayout}
    >
      <View
        ref={scroller.content}
        collapsable={false}
        style={[layout.column, styles.content]}
        onLayout={goToWhereItStopped}
      >
        <View
          ref={scroller.refFor('top')}
          collapsable={false}
          style={styles.opening}
        >
          <TagField scroller={scroller} />
          <Disclosure
            testID="general-rules"
            label={words.generalRules}
            paragraphs={[...generalRules, credit]}
          />
        </View>
        {items.slice(0, drawn).map(item => (
          <Fragment key={item.code}>
            <ItemCard
              item={item}
              scroller={scroller}
              guide={guide}
              onShowCard={onShowCard}
            />
            {item.code === '1a' && (
              <ComaCue stop={scroller.refFor('comaCue')} />
            )}
          </Fragment>
        ))}
        {drawn >= items.length && (
          <LiveGuidance stop={scroller.refFor('guidance')} />
        )}
      </View>
    </ScrollView>
  );
});

function TagField({ scroller }: Pick<Props, 'scroller'>): ReactElement {
  const words = useWords().exam;
  const { setTag } = useActions();
  const tag = useApp(state => state.exam?.tag ?? '');
  return (
    <LimitedField
      testID="tag"
      label={words.tag}
      hint={words.tagHint}
      limit={TAG_LIMIT}
      value={tag}
      onChangeText={setTag}
      onFocusChange={scroller.onFieldFocus}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.s, gap: SPACE.s },
  opening: { paddingHorizontal: SPACE.xs, marginBottom: -SPACE.s },
});
