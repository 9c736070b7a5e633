import { createContext, useContext, type Context } from 'react';
import {
  StyleSheet,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { PALETTES, type Palette } from './theme';

export interface Theme {
  readonly colours: Palette;
  /** The user's text size, where the platform does not apply it by itself. */
  readonly textScale: number;
  /** The user's text size on any platform, for layouts that must make room for it. */
  readonly textSize: number;
}

export const ThemeContext: Context<Theme> = createContext<Theme>({
  colours: PALETTES.light,
  textScale: 1,
  textSize: 1,
});

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

type Styles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** A page uses a few of a sheet's styles, and launch should not wait for the rest. */
function createOnUse<Sheet extends Styles>(styles: Sheet): Sheet {
  const sheet = {} as Sheet;
  for (const [name, style] of Object.entries(styles)) {
    let created: Styles[string] | undefined;
    Object.defineProperty(sheet, name, {
      get: () => (created ??= StyleSheet.create({ style }).style),
    });
  }
  return sheet;
}

/** Returns a hook whose style sheet is built once for each theme. */
export function themedStyles<const Sheet extends Styles>(
  build: (theme: Theme) => Sheet,
): () => Sheet {
  const sheets = new WeakMap<Theme, Sheet>();
  return function useStyles(): Sheet {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? createOnUse(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
