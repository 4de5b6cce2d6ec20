import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { SIZES } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

interface IconProps {
  readonly icon: LucideIcon;
  readonly color?: ColorName;
  readonly size?: number;
  readonly strokeWidth?: number;
}

/** A decorative icon; the enclosing control carries the label. */
export function Icon({
  icon: Glyph,
  color = 'text',
  size = SIZES.icon,
  strokeWidth = 2,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
