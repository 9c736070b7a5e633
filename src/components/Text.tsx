import { memo, type ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps,
  type TextStyle,
} from 'react-native';
import { FONT, TYPE, type Colour, type Preset } from './theme';
import { themedStyles } from './ThemeContext';

interface Props extends TextProps {
  readonly preset?: Preset;
  readonly colour?: Colour;
}

export const Text = memo(function ThemedText({
  preset = 'body',
  colour = 'text',
  style,
  ...rest
}: Props): ReactElement {
  const presets = usePresets();
  const colours = useColours();
  return (
    <NativeText
      maxFontSizeMultiplier={TYPE[preset].maxScale}
      style={[presets[preset], colours[colour], style]}
      {...rest}
    />
  );
});

function styleEach<Key extends string, Value>(
  record: Readonly<Record<Key, Value>>,
  styleOf: (value: Value) => TextStyle,
): Record<Key, TextStyle> {
  const entries = Object.entries<Value>(record).map(([key, value]) => [
    key,
    styleOf(value),
  ]);
  return Object.fromEntries(entries);
}

export const usePresets: () => Record<Preset, TextStyle> = themedStyles(
  ({ textScale }) =>
    styleEach(TYPE, ({ size, lineHeight, bold, maxScale = Infinity }) => {
      const scale = Math.min(textScale, maxScale);
      return {
        fontFamily: bold ? FONT.bold : FONT.regular,
        fontSize: size * scale,
        lineHeight: lineHeight * scale,
        flexShrink: 1,
      };
    }),
);

const useColours = themedStyles(({ colours }) =>
  styleEach<Colour, string>(colours, color => ({ color })),
);
