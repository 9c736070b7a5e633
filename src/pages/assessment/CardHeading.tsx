import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { SPACE } from '../../components/theme';
import { themedStyles } from '../../components/ThemeContext';
import type { ItemDefinition } from '../../state/content/scale';
import { useWords } from '../../state/hooks';
import { LIMB_OF } from '../../state/rules/items';
import { HoldTimer } from './HoldTimer';

interface Props {
  readonly item: ItemDefinition;
}

export function CardHeading({ item: { code, title } }: Props): ReactElement {
  const styles = useStyles();
  const words = useWords().exam;
  const limb = LIMB_OF[code];
  return (
    <View style={styles.row}>
      <View style={styles.titles}>
        <Text preset="title" role="heading">
          <Text preset="title" colour="accent">{`${code}  `}</Text>
          {title}
        </Text>
        {limb && (
          // Filled for one side and outlined for the other, so that the pair never look alike.
          <Text
            preset="label"
            colour={limb.side === 'left' ? 'surface' : 'text'}
            style={[styles.side, styles[limb.side]]}
          >
            {words.side[limb.side]}
          </Text>
        )}
      </View>
      {limb && <HoldTimer code={code} seconds={limb.holdSeconds} />}
    </View>
  );
}

const useStyles = themedStyles(({ colours, textSize }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.s,
  },
  titles: {
    flex: 1,
    minWidth: Math.min(260, 160 * textSize),
    alignItems: 'flex-start',
    gap: 2,
  },
  side: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: 4,
    borderColor: colours.text,
    overflow: 'hidden',
  },
  left: { backgroundColor: colours.text },
  right: { backgroundColor: colours.surface },
}));
