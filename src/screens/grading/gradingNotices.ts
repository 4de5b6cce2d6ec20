import { type DraftProblem, findDraftProblem } from '../../domain/posture/checkDraft';
import { LANDMARK_NAMES, needsPlacement } from '../../domain/posture/landmarks';
import { formatDate } from '../../domain/formatting';
import type { UnsavedCheck } from '../../stores/posture/gradingStore';
import type { NoticeProps } from './Notice';

const PROBLEM_TEXTS: Record<Exclude<DraftProblem, 'low_confidence'>, Omit<NoticeProps, 'kind'>> = {
  invalid_order: {
    title: 'The points are out of order',
    message: 'Put the ear above the shoulder, and the shoulder above the hip.',
  },
  too_small: {
    title: 'Step back so ear to hip is visible',
    message: 'Already in frame? Move closer.',
  },
  not_side_on: {
    title: 'Turn fully side-on',
    message: 'Point one shoulder at the phone, so that it hides the other.',
  },
  tilted: {
    title: 'The phone was tilted too far',
    message: 'Prop it upright until it shows level, then retake the photo.',
  },
};

function createPlacementNotice({ draft, hasModelFailed }: UnsavedCheck): NoticeProps {
  const neededNames = LANDMARK_NAMES.filter((name) => needsPlacement(draft[name]));
  const nameList = neededNames.join(', ').replace(/, (\w+)$/, ' and $1');
  return {
    kind: 'warning',
    title: `Place your ${nameList}`,
    message: hasModelFailed
      ? "Automatic detection isn't available right now."
      : 'Not in the photo? Step back and retake it.',
  };
}

/** Returns why there is no grade yet, or null when there is one. */
export function findProblemNotice(unsaved: UnsavedCheck): NoticeProps | null {
  if (unsaved.status === 'detecting') {
    return {
      kind: 'progress',
      title: 'Finding ear, shoulder and hip',
      message: 'This happens on your phone.',
    };
  }
  const problem = findDraftProblem(unsaved.draft);
  if (problem === 'low_confidence') return createPlacementNotice(unsaved);
  return problem && { kind: 'warning', ...PROBLEM_TEXTS[problem] };
}

export function findSaveNotice({ status, replacedCheck }: UnsavedCheck): NoticeProps | null {
  if (status === 'save_failed') {
    return {
      kind: 'error',
      title: 'Not saved yet',
      message: 'Check that your phone has free storage, then save again.',
    };
  }
  if (replacedCheck === null) return null;
  const { localDate, letter, score } = replacedCheck;
  return {
    kind: 'info',
    title: `Replaces ${formatDate(localDate, 'weekday')}'s earlier check`,
    message: `That one was grade ${letter}, score ${score}.`,
  };
}
