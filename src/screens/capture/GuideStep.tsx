import Camera from 'lucide-react-native/icons/camera';
import Eye from 'lucide-react-native/icons/eye';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { RowContent } from '../../components/RowContent';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SetupScene } from './SetupScene';

const INSTRUCTIONS = [
  {
    icon: Smartphone,
    title: 'Prop the phone upright',
    description: 'A timer lets you step back.',
  },
  {
    icon: PersonStanding,
    title: 'Keep ear to hip visible',
    description: 'Three steps away, nobody else in view.',
  },
  { icon: Eye, title: 'Eyes ahead, arms relaxed', description: 'Stand the way you usually do.' },
];

export function GuideStep({ onContinue }: { readonly onContinue: () => void }): ReactElement {
  return (
    <Screen
      header={<ScreenHeader title="Posture check" />}
      footer={<Button label="Take photo" icon={Camera} onPress={onContinue} />}
    >
      <IllustratedMessage illustration={<SetupScene />} title="Stand side-on">
        <RowGroup>
          {INSTRUCTIONS.map((instruction) => (
            <RowContent key={instruction.title} {...instruction} />
          ))}
        </RowGroup>
        <AppText variant="caption" color="secondaryText" isCentered>
          Your photo never leaves this phone.
        </AppText>
      </IllustratedMessage>
    </Screen>
  );
}
