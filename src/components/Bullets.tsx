import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { SPACE, type Preset } from './theme';

interface Props {
  readonly lines: readonly string[];
  readonly preset?: Preset;
}

export function Bullets({ lines, preset }: Props): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {lines.map(line => (
        <View key={line} role="listitem" style={styles.item}>
          <Text
            preset={preset}
            colour="muted"
            aria-hidden
            style={styles.bullet}
          >
            •
          </Text>
          <Text preset={preset} style={styles.line}>
            {line}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.s },
  item: { flexDirection: 'row', gap: SPACE.s },
  bullet: { flexShrink: 0 },
  line: { flex: 1 },
});
