import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BandChip } from '../../components/BandChip';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { SPACE } from '../../components/theme';
import { useWords } from '../../state/hooks';
import type { Report } from '../../state/report/buildReport';
import { MAX_TOTAL } from '../../state/rules/items';

export function TotalPanel({
  report,
}: {
  readonly report: Report;
}): ReactElement {
  const words = useWords();
  const { total, band, untestableFlag, tag, time } = report;
  return (
    <Panel>
      <View style={styles.score}>
        <Text testID="result-total" preset="hero">
          {total}
        </Text>
        <View style={styles.band}>
          <Text colour="muted">{words.result.outOf(MAX_TOTAL)}</Text>
          <BandChip
            testID="result-band"
            preset="title"
            band={band.key}
            label={band.label}
          />
        </View>
      </View>
      {untestableFlag && (
        <Text preset="strong" colour="caution">
          {untestableFlag}
        </Text>
      )}
      <Text testID="result-guidance" preset="heading">
        {band.guidance}
      </Text>
      <View style={styles.identity}>
        {tag && <Text>{tag}</Text>}
        <Text testID="result-time" preset="small" colour="muted">
          {time}
        </Text>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  score: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.l,
  },
  band: { gap: SPACE.xs, maxWidth: '100%' },
  identity: { paddingTop: SPACE.xs },
});
