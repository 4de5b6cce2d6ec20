import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { SIZES, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface RowContentProps {
  readonly title: string;
  readonly description?: string;
  readonly value?: string;
  readonly icon?: LucideIcon;
  readonly color?: ColorName;
}

/** The layout of a row in a `RowGroup`. `children` is its trailing accessory. */
export function RowContent({
  title,
  description,
  value,
  icon,
  color,
  children,
}: PropsWithChildren<RowContentProps>): ReactElement {
  const { hasLargeText } = useTheme();
  return (
    <View style={styles.row}>
      {icon && !hasLargeText && <Icon icon={icon} color={color} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText color={color} style={styles.shrinkable}>
            {title}
          </AppText>
          {value !== undefined && (
            <AppText color="secondaryText" style={styles.shrinkable}>
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.gap,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
  shrinkable: { flexShrink: 1 },
});
