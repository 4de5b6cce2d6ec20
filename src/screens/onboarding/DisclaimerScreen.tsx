import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FigurePortrait } from '../../components/figure/FigurePortrait';
import { Screen } from '../../components/Screen';
import { DISCLAIMER, SAFETY_NOTE } from '../../domain/disclaimer';
import { SPACING } from '../../theme/metrics';
import { useStores } from '../appContext';
import { AcknowledgementCheckbox } from './AcknowledgementCheckbox';
import { StepHeader } from './StepHeader';
import { StepIntro } from './StepIntro';
import { useStepIllustrationSize } from './useStepIllustrationSize';

export function DisclaimerScreen(): ReactElement {
  const navigation = useNavigation();
  const { onboarding } = useStores();
  const { isDisclaimerAcknowledged } = useSnapshot(onboarding.state);
  const size = useStepIllustrationSize(270, 500);
  return (
    <Screen
      header={<StepHeader stepNumber={2} />}
      footer={
        <>
          <AcknowledgementCheckbox
            isChecked={isDisclaimerAcknowledged}
            onChange={onboarding.setDisclaimerAcknowledged}
          />
          <Button
            label="Continue"
            isDisabled={!isDisclaimerAcknowledged}
            onPress={() => navigation.navigate('OnboardingSchedule')}
          />
        </>
      }
    >
      <StepIntro
        illustration={
          <FigurePortrait
            pose="chestOpen"
            disc="mint"
            size={size}
            badge={{ icon: Heart, color: 'accentText', fill: 'surface' }}
          />
        }
        title="Before you start"
        message={DISCLAIMER}
      />
      <AppText variant="bodyStrong" style={{ marginBottom: SPACING.small }}>
        {SAFETY_NOTE}
      </AppText>
    </Screen>
  );
}
