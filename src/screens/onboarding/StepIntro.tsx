import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SPACING } from '../../theme/metrics';

interface StepIntroProps {
  readonly illustration: ReactNode;
  readonly title: string;
  readonly message: string;
}

/** The top of a step. It takes the free space, which keeps what follows within thumb reach. */
export function StepIntro({ illustration, title, message }: StepIntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      <View style={styles.illustration}>{illustration}</View>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText variant="lead" color="secondaryText">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { flexGrow: 1, gap: SPACING.small, paddingBottom: SPACING.small },
  illustration: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: SPACING.small,
  },
});
