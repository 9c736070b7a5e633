import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { admitPress, type RepeatGuard } from './repeatedPress';
import { PALETTES, TARGET } from './theme';

export interface TappableProps extends Omit<
  PressableProps,
  'onPress' | 'style' | 'children'
> {
  readonly onPress: () => void;
  readonly guard?: RepeatGuard;
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

/** Every control: large enough for a thumb, visibly pressed, and proof against a double press. */
export function Tappable({
  onPress,
  guard = 'own',
  role = 'button',
  style,
  ...rest
}: TappableProps): ReactElement {
  const control = useRef(null);
  // Pressable's own state would also render at every change of focus or hover.
  const [pressed, setPressed] = useState(false);
  return (
    <Pressable
      role={role}
      style={[styles.target, style, pressed && styles.pressed]}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      onPress={({ nativeEvent, timeStamp }) => {
        // A key press in a browser brings no nativeEvent.
        const { pageX: x, pageY: y } = nativeEvent ?? { pageX: 0, pageY: 0 };
        if (admitPress({ control, x, y, time: timeStamp }, guard)) {
          onPress();
        }
      }}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, userSelect: 'none' },
  // The edge shows on a control that has nothing in it to fade.
  pressed: {
    opacity: 0.6,
    outlineWidth: 2,
    outlineStyle: 'solid',
    outlineColor: PALETTES.light.outline,
    outlineOffset: -2,
  },
});
