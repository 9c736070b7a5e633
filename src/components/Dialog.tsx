import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonKind } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { SPACE } from './theme';

export interface DialogChoice {
  readonly testID: string;
  readonly label: string;
  readonly kind: ButtonKind;
  readonly onPress: () => void;
}

interface Props {
  readonly title: string;
  readonly body: string;
  readonly choices: readonly DialogChoice[];
  readonly onDismiss: () => void;
}

export function Dialog({
  title,
  body,
  choices,
  onDismiss,
}: Props): ReactElement {
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <Text>{body}</Text>
      <View style={styles.choices}>
        {choices.map(choice => (
          <Button
            key={choice.testID}
            guard={choice.kind === 'danger' ? 'any' : 'own'}
            style={styles.choice}
            {...choice}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.m,
    paddingTop: SPACE.xs,
  },
  choice: { flexGrow: 1, minWidth: '45%' },
});
