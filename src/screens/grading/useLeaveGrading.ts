import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useSnapshot } from 'valtio';

import { isCheckDate } from '../../domain/posture/checkDays';
import { useStores } from '../appContext';

interface LeaveGrading {
  /** False when the check day ended while Grading was open. */
  readonly canRetake: boolean;
  readonly isConfirming: boolean;
  retake: () => void;
  save: () => void;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
}

const ROUTE_NAMES_AFTER_SAVE = ['Home', 'Session'];

/** The ways out of Grading. The back button and gestures ask before they discard the check. */
export function useLeaveGrading(): LeaveGrading {
  const navigation = useNavigation();
  const { grading, clock } = useStores();
  const canRetake = isCheckDate(useSnapshot(clock.state).now.date);
  const [isConfirming, setIsConfirming] = useState(false);

  // It reads the store, because Save and Retake leave before the next render.
  usePreventRemove(true, ({ data }) => {
    if (grading.state.unsaved === null) navigation.dispatch(data.action);
    else if (grading.state.unsaved.status !== 'saving') setIsConfirming(true);
  });

  function discardAndGoBack(): void {
    // A double tap would otherwise also close Capture.
    if (grading.state.unsaved === null) return;
    grading.discard();
    navigation.goBack();
  }

  async function saveAndGoHome(): Promise<void> {
    if (!(await grading.save())) return;
    // Popping to Home would also close a session that a reminder opened during the save.
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ name }) => ROUTE_NAMES_AFTER_SAVE.includes(name));
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

  return {
    canRetake,
    isConfirming,
    retake: () => (canRetake ? discardAndGoBack() : setIsConfirming(true)),
    save: () => void saveAndGoHome(),
    confirmDiscard: discardAndGoBack,
    cancelDiscard: () => setIsConfirming(false),
  };
}
