import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';

import { ActionRow } from '../../components/ActionRow';
import { RowContent } from '../../components/RowContent';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SHORT_DISCLAIMER } from '../../domain/disclaimer';
import { DataSection } from './data/DataSection';
import { ReminderGroup } from './ReminderGroup';
import { ResetGroup } from './ResetGroup';
import { TestReminderGroup } from './TestReminderGroup';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <ReminderGroup />
      <TestReminderGroup />
      <ResetGroup />
      <DataSection />
      <RowGroup title="This app">
        <RowContent icon={Stethoscope} title="Posture grades" description={SHORT_DISCLAIMER} />
        <ActionRow icon={Info} title="About" onPress={() => navigation.navigate('About')} />
      </RowGroup>
    </Screen>
  );
}
