import type { ReactElement } from 'react';
import { Bullets } from '../../components/Bullets';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { useWords } from '../../state/hooks';
import type { Report } from '../../state/report/buildReport';

/** What the total alone would hide. */
export function Findings({
  report: { disabling, items, notes },
}: {
  readonly report: Report;
}): ReactElement {
  const words = useWords().result;
  const found = disabling !== null && disabling.findings.length > 0;
  const untestable = items.flatMap(({ code, title, reason }) =>
    reason === undefined ? [] : `${code} ${title}: ${reason}`,
  );
  return (
    <>
      {disabling && (
        <Notice
          testID={found ? 'result-disabling' : 'result-disabling-test'}
          tone={found ? 'danger' : 'accent'}
          heading={disabling.title}
        >
          {found && <Bullets preset="strong" lines={disabling.findings} />}
          <Text preset="small">{disabling.test}</Text>
        </Notice>
      )}
      {notes.length > 0 && (
        <Notice testID="result-notes" tone="caution" heading={words.notes}>
          <Bullets preset="small" lines={notes} />
        </Notice>
      )}
      {untestable.length > 0 && (
        <Panel testID="result-untestable" heading={words.untestableItems}>
          <Bullets lines={untestable} />
        </Panel>
      )}
    </>
  );
}
