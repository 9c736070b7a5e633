import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from './layout';
import { SPACE } from './theme';

interface Props {
  readonly children: ReactNode;
  /** Without a footer below it, the body itself must clear the home bar. */
  readonly aboveFooter?: boolean;
}

export function ScrollBody({ children, aboveFooter }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    // Focusable, so that a keyboard can scroll a page with no controls on it.
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[
        layout.column,
        layout.stack,
        styles.content,
        !aboveFooter && { paddingBottom: bottom + SPACE.m },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
