import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { FigurePortrait } from '../../components/figure/FigurePortrait';
import { useIllustrationSize } from '../../components/figure/useIllustrationSize';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { Screen } from '../../components/Screen';
import type { LaunchProblem } from '../../stores/launchStore';

const TEXTS = {
  cannot_open: {
    title: "Couldn't open your history",
    message: 'Nothing was deleted. Check that your phone has free storage, then try again.',
  },
  newer_version: {
    title: 'Time for an update',
    message: 'A newer version of the app saved your history. Update the app to open it again.',
  },
  unexpected: {
    title: 'Something went wrong',
    message: 'Your saved resets and checks are safe. Try again to get back to them.',
  },
};

interface LaunchErrorScreenProps {
  readonly problem: LaunchProblem | 'unexpected';
  readonly onRetry: () => void;
}

export function LaunchErrorScreen({ problem, onRetry }: LaunchErrorScreenProps): ReactElement {
  const size = useIllustrationSize(220);
  return (
    <Screen footer={<Button label="Retry" icon={RotateCw} onPress={onRetry} />}>
      <IllustratedMessage
        {...TEXTS[problem]}
        illustration={
          <FigurePortrait
            pose="standing"
            disc="sky"
            size={size}
            badge={{ icon: TriangleAlert, color: 'accentText', fill: 'surface' }}
          />
        }
      />
    </Screen>
  );
}
