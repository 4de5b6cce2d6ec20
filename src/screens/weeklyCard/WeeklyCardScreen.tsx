import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useLayoutEffect, useRef } from 'react';
import type { View } from 'react-native';
import { useSnapshot } from 'valtio';

import { Button } from '../../components/Button';
import { PeriodPicker } from '../../components/PeriodPicker';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { addLocalDays } from '../../domain/calendar';
import { useStores } from '../appContext';
import { CardFrame } from './CardFrame';
import { CardPicture } from './CardPicture';

export function WeeklyCardScreen(): ReactElement {
  const { weeklyCard, settings } = useStores();
  const { week, isSharing } = useSnapshot(weeklyCard.state);
  const showsGrades = useSnapshot(settings.state).settings.showsGradesOnCard;
  const pictureRef = useRef<View>(null);

  useLayoutEffect(() => {
    weeklyCard.open();
    return weeklyCard.close;
  }, [weeklyCard]);

  function shareCard(): void {
    if (pictureRef.current) void weeklyCard.share(pictureRef.current);
  }

  return (
    <Screen
      header={<ScreenHeader title="Weekly card" />}
      footer={<Button label="Share" icon={Share} isBusy={isSharing} onPress={shareCard} />}
    >
      {week && (
        <>
          <PeriodPicker
            title={week.title}
            periodName="week"
            hasPrevious={week.hasPrevious}
            hasNext={week.hasNext}
            onPrevious={() => weeklyCard.selectWeek(addLocalDays(week.card.weekStart, -7))}
            onNext={() => weeklyCard.selectWeek(addLocalDays(week.card.weekStart, 7))}
          />
          <CardFrame>
            <CardPicture ref={pictureRef} card={week.card} showsGrades={showsGrades} />
          </CardFrame>
          <RowGroup note="Your photos are never on the card.">
            <SwitchRow
              title="Show grades"
              isOn={showsGrades}
              onChange={(showsGradesOnCard) => settings.updateSettings({ showsGradesOnCard })}
            />
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
