import { useState } from 'react';

import {
  LANDMARK_NAMES,
  type LandmarkName,
  type Landmarks,
  needsPlacement,
} from '../../domain/posture/landmarks';
import { useServices, useStores } from '../appContext';

export interface PointSelection {
  /** The point that the buttons move: the user's choice, or else the first that needs placement. */
  readonly name: LandmarkName;
  /** True when the user has opened the buttons, which otherwise show only when they are needed. */
  readonly isAdjusting: boolean;
  select: (name: LandmarkName) => void;
  /** Marks the point as placed, and selects the next one that needs placement. */
  confirm: (name: LandmarkName) => void;
  toggleAdjusting: () => void;
  keepAdjusting: () => void;
}

export function usePointSelection(landmarks: Landmarks): PointSelection {
  const { grading } = useStores();
  const { feedback } = useServices();
  const [chosenName, setChosenName] = useState<LandmarkName | null>(null);
  const [isAdjusting, setIsAdjusting] = useState(false);
  const neededNames = LANDMARK_NAMES.filter((name) => needsPlacement(landmarks[name]));

  return {
    name: chosenName ?? neededNames[0] ?? 'ear',
    isAdjusting,
    select: setChosenName,
    confirm(name) {
      grading.confirmPoint(name);
      feedback.playSelectionHaptic();
      setChosenName(neededNames.find((other) => other !== name) ?? name);
    },
    toggleAdjusting: () => setIsAdjusting(!isAdjusting),
    keepAdjusting: () => setIsAdjusting(true),
  };
}
