import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';

export function HomeLinks(): ReactElement {
  const navigation = useNavigation();
  return (
    <ButtonRow>
      <Button
        label="History"
        variant="surface"
        icon={ChartLine}
        onPress={() => navigation.navigate('History')}
      />
      <Button
        label="Weekly card"
        variant="surface"
        icon={Share}
        onPress={() => navigation.navigate('WeeklyCard')}
      />
    </ButtonRow>
  );
}
