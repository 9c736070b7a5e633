import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { SPACE } from '../../components/theme';
import { useSideways } from '../../components/useSideways';
import { useAnswers, useWords } from '../../state/hooks';
import { unansweredItems } from '../../state/rules/answers';

interface Props {
  readonly onRestart: () => void;
  readonly onFinish: () => void;
}

export function ExamButtons({ onRestart, onFinish }: Props): ReactElement {
  const words = useWords().exam;
  const inRow = !useSideways();
  const complete = useAnswers(answers => unansweredItems(answers).length === 0);
  return (
    <>
      <Button
        testID="restart"
        label={words.restart}
        style={[styles.button, inRow && styles.restart]}
        onPress={onRestart}
      />
      <Button
        testID="finish"
        label={words.finish}
        kind={complete ? 'primary' : 'waiting'}
        guard="any"
        style={[styles.button, inRow && styles.finish]}
        onPress={onFinish}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 120, paddingHorizontal: SPACE.s },
  // Restart grows only when large text puts it on a line of its own.
  restart: { flexGrow: 1 },
  finish: { flexGrow: 1000 },
});
