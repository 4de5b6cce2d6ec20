import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { DraftProblem } from '../../domain/posture/checkDraft';
import type { UnsavedCheck } from '../../stores/posture/gradingStore';
import { useStores } from '../appContext';
import { useLeaveGrading } from './useLeaveGrading';

interface GradingFooterProps {
  readonly status: UnsavedCheck['status'];
  readonly problem: DraftProblem | null;
}

export function GradingFooter({ status, problem }: GradingFooterProps): ReactElement {
  const { grading } = useStores();
  const { canRetake, isConfirming, retake, save, confirmDiscard, cancelDiscard } =
    useLeaveGrading();
  const needsRetake = problem === 'too_small' || problem === 'not_side_on' || problem === 'tilted';
  return (
    <>
      <ButtonRow>
        <Button
          label="Retake"
          variant={needsRetake ? 'primary' : 'outline'}
          isDisabled={status === 'saving'}
          onPress={retake}
        />
        {problem === 'not_side_on' ? (
          <Button label="Place points" variant="outline" onPress={grading.placeManually} />
        ) : (
          <Button
            label="Save"
            variant={needsRetake ? 'outline' : 'primary'}
            isDisabled={status === 'detecting' || problem !== null}
            isBusy={status === 'saving'}
            onPress={save}
          />
        )}
      </ButtonRow>
      {isConfirming && (
        <ConfirmSheet
          title="Discard this check?"
          message={
            canRetake
              ? "It isn't saved yet, and its photo will be deleted."
              : "It isn't saved yet, and you can't take another until the next Monday or Friday."
          }
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={confirmDiscard}
          onCancel={cancelDiscard}
        />
      )}
    </>
  );
}
