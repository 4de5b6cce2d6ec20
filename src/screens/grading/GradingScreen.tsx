import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';

import { Screen } from '../../components/Screen';
import { useStores } from '../appContext';
import { GradingContent } from './GradingContent';

export function GradingScreen(): ReactElement {
  const { unsaved } = useSnapshot(useStores().grading.state);
  // `unsaved` is null only between the end of the check and the removal of this screen.
  return unsaved ? <GradingContent unsaved={unsaved} /> : <Screen />;
}
