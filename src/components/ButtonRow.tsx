import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';

/** Buttons side by side, which wrap onto separate lines when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.gap, rowGap: SPACING.small },
  cell: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
});
