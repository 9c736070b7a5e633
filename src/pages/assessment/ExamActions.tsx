import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { SPACE } from '../../components/theme';
import { themedStyles } from '../../components/ThemeContext';
import { useAnswers, useWords } from '../../state/hooks';
import { summarise } from '../../state/rules/summary';

interface Props {
  readonly sideways: boolean;
  readonly onRestart: () => void;
  readonly onFinish: () => void;
}

export function ExamActions({
  sideways,
  onRestart,
  onFinish,
}: Props): ReactElement {
  const styles = useStyles();
  const words = useWords().exam;
  const { bottom } = useSafeAreaInsets();
  const complete = useAnswers(answers => summarise(answers).complete);
  const buttons = (
    <>
      <Button
        testID="restart"
        label={words.restart}
        style={styles.button}
        onPress={onRestart}
      />
      <Button
        testID="finish"
        label={words.finish}
        kind={complete ? 'primary' : 'waiting'}
        guard="any"
        style={[styles.button, !sideways && styles.finish]}
        onPress={onFinish}
      />
    </>
  );
  return sideways ? (
    <View style={[styles.rail, { paddingBottom: bottom + SPACE.m }]}>
      {buttons}
    </View>
  ) : (
    <Footer style={styles.row}>{buttons}</Footer>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  rail: {
    justifyContent: 'flex-end',
    gap: SPACE.m,
    padding: SPACE.m,
    borderLeftWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.surface,
  },
  button: { minWidth: 120, paddingHorizontal: SPACE.s },
  finish: { flexGrow: 1 },
}));
