import Check from 'lucide-react-native/icons/check';
import Move from 'lucide-react-native/icons/move';
import { type ReactElement, useEffect } from 'react';

import { IconButton } from '../../components/IconButton';
import { DisclaimerLine } from '../../components/posture/DisclaimerLine';
import { GradeCard } from '../../components/posture/GradeCard';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { findDraftProblem } from '../../domain/posture/checkDraft';
import { computeGrade } from '../../domain/posture/grade';
import type { UnsavedCheck } from '../../stores/posture/gradingStore';
import { useServices, useStores } from '../appContext';
import { EditablePhoto } from './EditablePhoto';
import { GradingFooter } from './GradingFooter';
import { findProblemNotice, findSaveNotice } from './gradingNotices';
import { Notice } from './Notice';
import { PointControls } from './PointControls';
import { usePointSelection } from './usePointSelection';

export function GradingContent({ unsaved }: { readonly unsaved: UnsavedCheck }): ReactElement {
  const { grading } = useStores();
  const { feedback } = useServices();
  const { draft, photo, status, previousCheck, keepsPhoto } = unsaved;
  const selection = usePointSelection(draft);
  const isDetecting = status === 'detecting';
  const problem = isDetecting ? null : findDraftProblem(draft);
  const isGraded = !isDetecting && problem === null;
  const isPlacing = problem === 'low_confidence';
  const mustEdit = isPlacing || problem === 'invalid_order';
  const canEdit = !isDetecting && problem !== 'tilted' && problem !== 'not_side_on';
  const hasControls = mustEdit || (canEdit && selection.isAdjusting);
  const problemNotice = findProblemNotice(unsaved);
  const saveNotice = findSaveNotice(unsaved);
  const announcement = problemNotice?.title ?? 'Your grade is ready';

  useEffect(() => feedback.announce(announcement), [feedback, announcement]);

  const adjustButton = canEdit && !mustEdit && (
    <IconButton
      label={selection.isAdjusting ? 'Done adjusting' : 'Adjust points'}
      icon={selection.isAdjusting ? Check : Move}
      onPress={selection.toggleAdjusting}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title="Your posture" action={adjustButton} />}
      footer={<GradingFooter status={status} problem={problem} />}
    >
      <EditablePhoto
        uri={photo.uri}
        draft={draft}
        mode={isDetecting ? 'detecting' : canEdit ? 'editable' : 'fixed'}
        selectedName={hasControls ? selection.name : null}
        onSelect={selection.select}
        onConfirm={selection.confirm}
      />
      {problemNotice && isPlacing && <Notice {...problemNotice} />}
      {hasControls && <PointControls draft={draft} selection={selection} />}
      {/* A move can add or remove this notice, which must not shift the buttons. */}
      {problemNotice && !isPlacing && <Notice {...problemNotice} />}
      {isGraded && (
        <>
          {saveNotice && <Notice {...saveNotice} />}
          <GradeCard
            grade={computeGrade(draft, draft.cameraRollDeg)}
            localDate={draft.localDate}
            previousCheck={previousCheck}
          />
          <RowGroup>
            <SwitchRow
              title="Keep photo"
              description={
                keepsPhoto ? 'Stays on this phone' : 'Only the points and grade are saved'
              }
              isOn={keepsPhoto}
              onChange={grading.setKeepsPhoto}
            />
          </RowGroup>
          <DisclaimerLine />
        </>
      )}
    </Screen>
  );
}
