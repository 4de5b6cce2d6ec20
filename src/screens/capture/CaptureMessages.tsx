import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CameraOff from 'lucide-react-native/icons/camera-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactElement } from 'react';

import { Button } from '../../components/Button';
import { FigurePortrait } from '../../components/figure/FigurePortrait';
import { useIllustrationSize } from '../../components/figure/useIllustrationSize';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { LocalDate } from '../../domain/calendar';
import { formatDate } from '../../domain/formatting';
import { findNextCheckDate } from '../../domain/posture/checkDays';
import { useServices, useStores } from '../appContext';

interface CaptureMessageProps extends PropsWithChildren {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly message: string;
}

/** Explains why no photo can be taken. `children` are the buttons. */
function CaptureMessage({ icon, children, ...texts }: CaptureMessageProps): ReactElement {
  const size = useIllustrationSize(220);
  const badge = { icon, color: 'accentText', fill: 'surface' } as const;
  return (
    <Screen header={<ScreenHeader title="Posture check" />} footer={children}>
      <IllustratedMessage
        {...texts}
        illustration={<FigurePortrait pose="standing" disc="sky" size={size} badge={badge} />}
      />
    </Screen>
  );
}

/** `canAskAgain` is true on Android after the first refusal. */
export function PermissionDenied({ canAskAgain }: { readonly canAskAgain: boolean }): ReactElement {
  const { system } = useServices();
  const { cameraPermission } = useStores();
  return (
    <CaptureMessage
      icon={CameraOff}
      title="The camera is off"
      message="A posture check needs one side-on photo. It is graded on this phone and never leaves it."
    >
      {canAskAgain && (
        <Button label="Allow camera" onPress={() => void cameraPermission.request()} />
      )}
      <Button
        label="Open settings"
        variant={canAskAgain ? 'outline' : 'primary'}
        onPress={() => system.openSettings()}
      />
    </CaptureMessage>
  );
}

export function CameraFailed(): ReactElement {
  const { capture } = useStores();
  return (
    <CaptureMessage
      icon={TriangleAlert}
      title="The camera stopped"
      message="Another app may be using it. Close that app, then try again."
    >
      <Button label="Try again" icon={RotateCw} onPress={capture.clearError} />
    </CaptureMessage>
  );
}

export function ChecksClosed({ today }: { readonly today: LocalDate }): ReactElement {
  const navigation = useNavigation();
  return (
    <CaptureMessage
      icon={CalendarClock}
      title={`Next check: ${formatDate(findNextCheckDate(today), 'weekday')}`}
      message={`Posture checks are on Mondays and Fridays, and it's now ${formatDate(today, 'weekday')}.`}
    >
      <Button label="Done" onPress={() => navigation.goBack()} />
    </CaptureMessage>
  );
}
