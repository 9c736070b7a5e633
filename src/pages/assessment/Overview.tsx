import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { Sheet } from '../../components/Sheet';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { RADIUS, SPACE } from '../../components/theme';
import { themedStyles } from '../../components/ThemeContext';
import { useAnswers, useLanguage, useWords } from '../../state/hooks';
import { reportItems } from '../../state/report/buildReport';
import { isAnswered } from '../../state/rules/answers';
import type { ItemCode } from '../../state/rules/items';

interface Props {
  readonly onChoose: (code: ItemCode) => void;
  readonly onClose: () => void;
}

/** Two columns, which fit a phone unscrolled and put each left limb beside its right. */
export function Overview({ onChoose, onClose }: Props): ReactElement {
  const styles = useStyles();
  const words = useWords();
  const answers = useAnswers(all => all);
  const items = reportItems(answers, useLanguage());
  return (
    <Sheet title={words.exam.overview} onDismiss={onClose}>
      <View style={styles.grid}>
        {items.map(({ code, title, mark, description, note }) => (
          <Tappable
            key={code}
            testID={`overview-${code}`}
            accessibilityHint={description}
            style={[
              styles.cell,
              styles.tile,
              isAnswered(answers[code]) && styles.answered,
              note !== undefined && styles.noted,
            ]}
            onPress={() => onChoose(code)}
          >
            <Text preset="small" style={layout.fill}>
              <Text preset="label">{`${code} `}</Text>
              {title}
              {note !== undefined && (
                <Text
                  preset="label"
                  colour="caution"
                >{` · ${words.exam.note}`}</Text>
              )}
            </Text>
            <Text preset="title" colour="accent">
              {mark}
            </Text>
          </Tappable>
        ))}
        <Button
          testID="overview-close"
          label={words.close}
          style={styles.cell}
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles(({ colours, textSize }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  cell: {
    flexGrow: 1,
    flexBasis: '45%',
    minHeight: 52,
    minWidth: 120 * textSize,
  },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colours.outline,
  },
  answered: { borderColor: 'transparent', backgroundColor: colours.accentSoft },
  noted: { backgroundColor: colours.cautionSoft },
}));
