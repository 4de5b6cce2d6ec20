import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';

interface RowGroupProps extends PropsWithChildren {
  readonly title?: string;
  readonly note?: string;
}

/** A card of rows with dividers between them. */
export function RowGroup({ title, note, children }: RowGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText role="heading" variant="captionStrong" color="secondaryText" style={styles.text}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {note !== undefined && (
        <AppText variant="caption" color="secondaryText" style={styles.text}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.small },
  text: { paddingHorizontal: SPACING.tiny },
  card: { paddingVertical: 0 },
});
