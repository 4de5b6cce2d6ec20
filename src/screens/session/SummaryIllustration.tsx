import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DeskScene } from '../../components/figure/DeskScene';
import { FigurePortrait } from '../../components/figure/FigurePortrait';
import { useIllustrationSize } from '../../components/figure/useIllustrationSize';
import { Confetti } from './Confetti';
import type { Outcome } from './describeSummary';

const DONE_BADGE = { icon: Check, color: 'onSuccess', fill: 'success' } as const;
const ERROR_BADGE = { icon: CircleAlert, color: 'accentText', fill: 'surface' } as const;

export function SummaryIllustration({ outcome }: { readonly outcome: Outcome }): ReactElement {
  const size = useIllustrationSize(220);
  switch (outcome) {
    case 'completed':
      return (
        <View>
          <Confetti discSize={size} />
          <FigurePortrait pose="chestOpen" disc="cream" size={size} badge={DONE_BADGE} />
        </View>
      );
    case 'partial':
      return <FigurePortrait pose="standing" disc="cream" size={size} />;
    case 'abandoned':
      return <DeskScene size={size} />;
    case 'unsaved':
      return <FigurePortrait pose="standing" disc="peach" size={size} badge={ERROR_BADGE} />;
  }
}
