import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FigurePortrait } from '../../components/figure/FigurePortrait';
import { useIllustrationSize } from '../../components/figure/useIllustrationSize';
import { RowGroup } from '../../components/RowGroup';
import { SlotTimes } from '../../components/schedule/SlotTimes';
import { WorkdayPicker } from '../../components/schedule/WorkdayPicker';
import { WorkHoursRows } from '../../components/schedule/WorkHoursRows';
import { Screen } from '../../components/Screen';
import type { WorkHours } from '../../domain/schedule/schedule';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useTimeFormatter } from '../../theme/useTimeFormatter';
import { useServices, useStores } from '../appContext';
import { IconLine } from './IconLine';
import { StepHeader } from './StepHeader';

export function ScheduleScreen(): ReactElement {
  const { hasLargeText } = useTheme();
  const size = useIllustrationSize(140);
  const formatTime = useTimeFormatter();
  const { feedback } = useServices();
  const { onboarding } = useStores();
  const { schedule, isFinishing } = useSnapshot(onboarding.state);
  const { workdays, startMinute, endMinute, intervalMinutes } = schedule;

  function applyHours(hours: WorkHours): boolean {
    onboarding.updateSchedule(hours);
    return true;
  }

  return (
    <Screen
      header={<StepHeader stepNumber={3} />}
      footer={
        <Button
          label="Finish"
          isDisabled={workdays.length === 0}
          isBusy={isFinishing}
          onPress={() => void onboarding.finish()}
        />
      }
    >
      <View style={styles.intro}>
        <View style={styles.texts}>
          <AppText role="heading" variant="title">
            Find your rhythm
          </AppText>
          <AppText color="secondaryText">
            {`A reminder every ${intervalMinutes} minutes between ${formatTime(startMinute)} and ${formatTime(endMinute)}.`}
          </AppText>
        </View>
        {!hasLargeText && (
          <FigurePortrait
            pose="standing"
            disc="sky"
            size={size}
            badge={{ icon: Bell, color: 'onPrimary', fill: 'primary' }}
          />
        )}
      </View>
      <RowGroup title="Workdays and hours">
        <WorkdayPicker
          workdays={workdays}
          showsProblem={workdays.length === 0}
          feedback={feedback}
          onChange={(newWorkdays) => onboarding.updateSchedule({ workdays: newWorkdays })}
        />
        <WorkHoursRows hours={schedule} feedback={feedback} onSave={applyHours} />
        <View style={styles.times}>
          <SlotTimes hours={schedule} />
        </View>
      </RowGroup>
      <View style={styles.note}>
        <IconLine
          icon={Bell}
          text="Your phone will ask to allow notifications. They are used only for these reminders."
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  texts: { flex: 1, gap: SPACING.small },
  times: { paddingVertical: SPACING.medium },
  note: { paddingHorizontal: SPACING.tiny, paddingVertical: SPACING.small },
});
