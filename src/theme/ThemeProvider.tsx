import { createContext, type PropsWithChildren, type ReactElement, use } from 'react';

import { DEFAULT_SYSTEM_PREFERENCES, type SystemPreferences } from '../domain/systemPreferences';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

interface Theme extends SystemPreferences {
  readonly colors: Colors;
  readonly isDark: boolean;
  /** True when side-by-side text should stack instead. */
  readonly hasLargeText: boolean;
}

type ThemeProviderProps = PropsWithChildren<Partial<SystemPreferences & { isDark: boolean }>>;

const LARGE_TEXT_SCALE = 1.3;

const ThemeContext = createContext<Theme>({
  ...DEFAULT_SYSTEM_PREFERENCES,
  colors: LIGHT_COLORS,
  isDark: false,
  hasLargeText: false,
});

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Provides the enclosing theme with the given values overridden. */
export function ThemeProvider({ children, ...overrides }: ThemeProviderProps): ReactElement {
  const merged = { ...useTheme(), ...overrides };
  const theme = {
    ...merged,
    colors: merged.isDark ? DARK_COLORS : LIGHT_COLORS,
    hasLargeText: merged.fontScale >= LARGE_TEXT_SCALE,
  };
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
