import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { LANDMARK_LABELS } from '../../components/posture/landmarkLabels';
import { SegmentedControl } from '../../components/SegmentedControl';
import { type CheckDraft, findDraftProblem } from '../../domain/posture/checkDraft';
import { computeGrade } from '../../domain/posture/grade';
import { LANDMARK_NAMES, needsPlacement, type Point } from '../../domain/posture/landmarks';
import { SPACING } from '../../theme/metrics';
import { useServices, useStores } from '../appContext';
import { describePoint } from './describePoint';
import { StepSizeSwitch } from './StepSizeSwitch';
import type { PointSelection } from './usePointSelection';

const SEGMENTS = LANDMARK_NAMES.map((value) => ({ value, label: LANDMARK_LABELS[value] }));

const DIRECTIONS = [
  { word: 'left', icon: ArrowLeft, x: -1, y: 0 },
  { word: 'up', icon: ArrowUp, x: 0, y: -1 },
  { word: 'down', icon: ArrowDown, x: 0, y: 1 },
  { word: 'right', icon: ArrowRight, x: 1, y: 0 },
];

const TARGETS = {
  ear: 'the middle of your ear',
  shoulder: 'the middle of your shoulder',
  hip: 'your hip joint',
};

/** Fractions of the photo's height. A small step changes the score by about one point. */
const SMALL_STEP = 0.001;
const BIG_STEP = 0.01;

interface PointControlsProps {
  readonly draft: CheckDraft;
  readonly selection: PointSelection;
}

/** Buttons for everything that a drag does. */
export function PointControls({ draft, selection }: PointControlsProps): ReactElement {
  const { grading } = useStores();
  const { feedback } = useServices();
  const [hasBigSteps, setHasBigSteps] = useState(false);
  const { name } = selection;
  const isNeeded = needsPlacement(draft[name]);

  function announceMove(moved: CheckDraft): void {
    const { score } = computeGrade(moved, moved.cameraRollDeg);
    const scoreText = findDraftProblem(moved) === null ? `, score ${score}` : '';
    feedback.announce(`${describePoint(moved, name)}${scoreText}`);
  }

  function movePoint({ x, y }: Point): void {
    const stepPx = draft.imageHeightPx * (hasBigSteps ? BIG_STEP : SMALL_STEP);
    grading.movePoint(name, { x: x * stepPx, y: y * stepPx });
    // A move can resolve the problem that opened these buttons; they must not vanish mid-use.
    if (!isNeeded) selection.keepAdjusting();
    if (grading.state.unsaved) announceMove(grading.state.unsaved.draft);
  }

  return (
    <>
      <SegmentedControl segments={SEGMENTS} selectedValue={name} onSelect={selection.select} />
      <Card style={styles.card}>
        {isNeeded && (
          <AppText variant="caption" color="secondaryText" isCentered>
            {`Drag the point to ${TARGETS[name]}.`}
          </AppText>
        )}
        <View style={styles.arrows}>
          {DIRECTIONS.map((direction) => (
            <IconButton
              key={direction.word}
              label={`Move ${name} ${direction.word}`}
              icon={direction.icon}
              fill="background"
              onPress={() => movePoint(direction)}
            />
          ))}
          <StepSizeSwitch isOn={hasBigSteps} onChange={setHasBigSteps} />
        </View>
        {isNeeded && (
          <Button
            label={`Confirm ${name}`}
            isDisabled={draft.unpositionedNames.includes(name)}
            onPress={() => selection.confirm(name)}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap, padding: SPACING.gap },
  arrows: { flexDirection: 'row', justifyContent: 'space-around' },
});
