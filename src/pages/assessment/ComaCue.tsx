import type { ReactElement, RefObject } from 'react';
import { View, type HostInstance } from 'react-native';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { SCALE } from '../../state/content/scale';
import { useAnswers, useLanguage } from '../../state/hooks';
import { isComa } from '../../state/rules/answers';

export function ComaCue({
  stop,
}: {
  readonly stop: RefObject<HostInstance | null>;
}): ReactElement | null {
  const { title, tiers, footnote } = SCALE[useLanguage()].coma;
  return useAnswers(isComa) ? (
    <View ref={stop} testID="coma-cue" collapsable={false}>
      <Notice tone="caution" heading={title}>
        {tiers.map(({ key, label, text }) => (
          <Text key={key} preset="small">
            <Text preset="label">{`${label}. `}</Text>
            {text}
          </Text>
        ))}
        <Text preset="small" colour="muted">
          {footnote}
        </Text>
      </Notice>
    </View>
  ) : null;
}
