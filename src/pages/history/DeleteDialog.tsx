import { useState, type ReactElement } from 'react';
import { Dialog } from '../../components/Dialog';
import { useActions, useWords } from '../../state/hooks';
import { ConfirmDialog } from '../ConfirmDialog';

export type Deletion =
  'all' | { readonly id: string; readonly description: string };

interface Props {
  readonly deletion: Deletion;
  readonly onClose: () => void;
}

/** Stays up until storage answers, so that no exam can be started under a Delete all. */
export function DeleteDialog({ deletion, onClose }: Props): ReactElement {
  const { history: words, close } = useWords();
  const actions = useActions();
  const [step, setStep] = useState<'first' | 'last' | 'deleting' | 'failed'>(
    deletion === 'all' ? 'first' : 'last',
  );

  async function erase(): Promise<void> {
    setStep('deleting');
    if (
      await (deletion === 'all'
        ? actions.deleteAll()
        : actions.deleteExam(deletion.id))
    ) {
      onClose();
    } else {
      setStep('failed');
    }
  }

  if (step === 'failed') {
    const choice = {
      testID: 'dialog-cancel',
      label: close,
      kind: 'secondary',
      onPress: onClose,
    } as const;
    return (
      <Dialog
        title={words.deleteFailedTitle}
        body={words.deleteFailed}
        choices={[choice]}
        onDismiss={onClose}
      />
    );
  }
  if (step === 'first') {
    return (
      <ConfirmDialog
        title={words.deleteAllTitle}
        body={words.deleteAllBody}
        confirmLabel={words.deleteAll}
        onConfirm={() => setStep('last')}
        onCancel={onClose}
      />
    );
  }
  const whenIdle = (act: () => unknown) => (): unknown =>
    step === 'last' && act();
  return (
    <ConfirmDialog
      title={deletion === 'all' ? words.deleteAllAgainTitle : words.deleteTitle}
      body={
        deletion === 'all'
          ? words.deleteAllAgainBody
          : words.deleteBody(deletion.description)
      }
      confirmLabel={step === 'deleting' ? words.deleting : words.delete}
      swapSides={deletion === 'all'}
      onConfirm={whenIdle(erase)}
      onCancel={whenIdle(onClose)}
    />
  );
}
