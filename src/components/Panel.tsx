import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './Text';
import { RADIUS, SPACE } from './theme';
import { themedStyles } from './ThemeContext';

interface Props extends ViewProps {
  readonly heading?: string;
  /** For a panel of rows, which bring their own padding and dividers. */
  readonly rows?: boolean;
}

export function Panel({
  heading,
  rows,
  style,
  children,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.panel, rows ? styles.rows : styles.padded, style]}
      {...rest}
    >
      {heading !== undefined && (
        <Text preset="heading" role="heading">
          {heading}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  panel: { backgroundColor: colours.surface, borderRadius: RADIUS.panel },
  padded: { padding: SPACE.l, gap: SPACE.s },
  rows: { gap: 1, overflow: 'hidden', backgroundColor: colours.divider },
}));
