import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Plane from 'lucide-react-native/icons/plane';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { DeskScene } from '../../components/figure/DeskScene';
import { Screen } from '../../components/Screen';
import { DEFAULT_SCHEDULE } from '../../domain/schedule/schedule';
import { SPACING } from '../../theme/metrics';
import { IconLine } from './IconLine';
import { StepHeader } from './StepHeader';
import { StepIntro } from './StepIntro';
import { useStepIllustrationSize } from './useStepIllustrationSize';

export function WelcomeScreen(): ReactElement {
  const navigation = useNavigation();
  const size = useStepIllustrationSize(340, 430);
  return (
    <Screen
      header={<StepHeader stepNumber={1} />}
      footer={
        <Button label="Get started" onPress={() => navigation.navigate('OnboardingDisclaimer')} />
      }
    >
      <StepIntro
        illustration={<DeskScene size={size} />}
        title={'Ninety seconds\nout of the chair'}
        message={`A nudge every ${DEFAULT_SCHEDULE.intervalMinutes} minutes, three guided moves, and a posture check twice a week.`}
      />
      <View style={styles.facts}>
        <IconLine icon={Plane} text="Works offline. No account." />
        <IconLine icon={Lock} text="Photos never leave your phone." />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ facts: { gap: SPACING.gap, paddingBottom: SPACING.gap } });
