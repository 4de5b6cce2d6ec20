import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { TEXT_VARIANTS, type TextVariant } from '../theme/typography';

interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  readonly isCentered?: boolean;
  /** Lowers the variant's scale limit, for text inside a shape of fixed size. */
  readonly maxScale?: number;
}

/** Text in the theme's type scale. It follows the phone's text size through `theme.fontScale`. */
export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  maxScale = Infinity,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const { fontFamily, fontSize, lineHeight, maxScale: variantMaxScale } = TEXT_VARIANTS[variant];
  const scale = Math.min(fontScale, variantMaxScale, maxScale);
  return (
    <Text
      allowFontScaling={false}
      style={[
        { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale },
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
