import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';

interface StatTileProps {
  readonly title: string;
  readonly value: string;
  readonly detail: string;
  readonly label: string;
  readonly icon: LucideIcon;
  readonly iconColor: ColorName;
  readonly onPress: () => void;
}

export function StatTile(props: StatTileProps): ReactElement {
  const { title, value, detail, label, icon, iconColor, onPress } = props;
  return (
    <Touchable label={label} onPress={onPress} style={styles.fill}>
      <Card style={[styles.fill, styles.card]}>
        <View style={styles.titleLine}>
          <AppText variant="caption" color="secondaryText">
            {title}
          </AppText>
          <Icon icon={icon} color={iconColor} size={18} />
        </View>
        <View style={styles.valueLine}>
          <AppText variant="title">{value}</AppText>
          <AppText variant="caption" color="secondaryText">
            {detail}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  card: { paddingTop: 14, paddingBottom: SPACING.gap },
  titleLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  valueLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
