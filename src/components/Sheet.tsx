import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';
import { RADIUS, SPACE } from './theme';
import { themedStyles } from './ThemeContext';

interface Props {
  readonly title: string;
  readonly onDismiss: () => void;
  readonly children: ReactNode;
}

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'] as const;

/** Floats within the thumb's reach, but above the footer, so that a double press on a footer button lands on nothing. */
export function Sheet({ title, onDismiss, children }: Props): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <View
        style={[
          styles.scrim,
          { paddingTop: top + SPACE.m, paddingBottom: bottom + SPACE.m },
        ]}
      >
        <ScrollView
          style={styles.sheet}
          contentContainerStyle={styles.content}
          bounces={false}
          keyboardShouldPersistTaps="handled"
        >
          <Text preset="title" role="heading">
            {title}
          </Text>
          {children}
        </ScrollView>
        <View style={styles.overFooter} />
      </View>
    </Modal>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACE.m,
    backgroundColor: colours.scrim,
  },
  sheet: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 520,
    borderRadius: RADIUS.panel,
    backgroundColor: colours.surface,
  },
  content: { padding: SPACE.l, gap: SPACE.m },
  overFooter: { height: 64, flexShrink: 1000 },
}));
