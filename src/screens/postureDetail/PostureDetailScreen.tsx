import type { StaticScreenProps } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useLayoutEffect } from 'react';
import { useSnapshot } from 'valtio';

import { DisclaimerLine } from '../../components/posture/DisclaimerLine';
import { GradeCard } from '../../components/posture/GradeCard';
import { LandmarkTags } from '../../components/posture/LandmarkTags';
import { Pill } from '../../components/posture/Pill';
import { usePhotoFrameSize } from '../../components/posture/usePhotoFrameSize';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { LocalDate } from '../../domain/calendar';
import { formatDate } from '../../domain/formatting';
import { fitTorso } from '../../domain/posture/viewport';
import type { CheckDetail } from '../../stores/posture/checkDetailStore';
import { useStores } from '../appContext';
import { CheckPhoto } from './CheckPhoto';
import { DeleteActions } from './DeleteActions';
import { FirstCheckComparison } from './FirstCheckComparison';

function DetailContent({ check, photoUri, previousCheck, first }: CheckDetail): ReactElement {
  const viewport = fitTorso(check, check, usePhotoFrameSize());
  return (
    <>
      <CheckPhoto check={check} photoUri={photoUri} viewport={viewport}>
        <LandmarkTags landmarks={check} viewport={viewport} />
        {photoUri === null && <Pill icon={ImageOff} text="No photo" isInCorner />}
      </CheckPhoto>
      <GradeCard grade={check} localDate={check.localDate} previousCheck={previousCheck} />
      <DisclaimerLine />
      {first && <FirstCheckComparison first={first} current={{ check, photoUri }} />}
      <DeleteActions check={check} photoUri={photoUri} />
    </>
  );
}

export function PostureDetailScreen({
  route,
}: StaticScreenProps<{ date: LocalDate }>): ReactElement {
  const { date } = route.params;
  const { checkDetail } = useStores();
  // A layout effect and a synchronous snapshot put the check in the screen's first frame.
  const { detail } = useSnapshot(checkDetail.state, { sync: true });
  useLayoutEffect(() => checkDetail.open(date), [checkDetail, date]);

  return (
    <Screen header={<ScreenHeader title={formatDate(date, 'medium')} />}>
      {detail && <DetailContent {...detail} />}
    </Screen>
  );
}
