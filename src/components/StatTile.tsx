import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface StatTileProps {
  readonly title: string;
  readonly value: string;
  /** Follows `value` in smaller type: its unit or its date. */
  readonly suffix: string;
  readonly valueVariant?: 'title' | 'heading';
  /** What a screen reader says after the title, if not `value` and `suffix`. */
  readonly spokenValue?: string;
  readonly icon: LucideIcon;
  readonly iconColor: ColorName;
  readonly onPress?: () => void;
}

/** One figure on a card, for a `TileRow`. */
export function StatTile(props: StatTileProps): ReactElement {
  const { title, value, suffix, valueVariant = 'title', icon, iconColor, onPress } = props;
  const label = `${title}: ${props.spokenValue ?? `${value} ${suffix}`}`;
  const card = (
    <Card style={[styles.fill, styles.card]}>
      <View style={styles.titleLine}>
        <AppText variant="caption" color="secondaryText">
          {title}
        </AppText>
        <Icon icon={icon} color={iconColor} size={18} />
      </View>
      <View style={styles.valueLine}>
        <AppText variant={valueVariant}>{value}</AppText>
        <AppText variant="caption" color="secondaryText">
          {suffix}
        </AppText>
      </View>
    </Card>
  );
  return onPress ? (
    <Touchable label={label} onPress={onPress} style={styles.fill}>
      {card}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.fill}>
      {card}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  card: { paddingVertical: SPACING.gap },
  titleLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  valueLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
