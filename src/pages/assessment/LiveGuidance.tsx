import type { ReactElement, RefObject } from 'react';
import { View, type HostInstance } from 'react-native';
import { BandChip } from '../../components/BandChip';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { bandText } from '../../state/content/bands';
import { useAnswers, useLanguage, useWords } from '../../state/hooks';
import { summarise } from '../../state/rules/summary';

export function LiveGuidance({
  stop,
}: {
  readonly stop: RefObject<HostInstance | null>;
}): ReactElement {
  const words = useWords().exam;
  const language = useLanguage();
  const band = useAnswers(answers => {
    const summary = summarise(answers);
    return summary.bandIsCertain ? bandText(summary.band, language) : null;
  });
  return (
    <View ref={stop} collapsable={false}>
      <Panel heading={words.guidance}>
        {band ? (
          <>
            <BandChip band={band.key} label={band.label} preset="strong" />
            <Text testID="guidance" preset="strong">
              {band.guidance}
            </Text>
          </>
        ) : (
          <Text colour="muted">{words.guidancePending}</Text>
        )}
      </Panel>
    </View>
  );
}
