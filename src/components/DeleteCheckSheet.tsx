import type { ReactElement } from 'react';

import { formatDate } from '../domain/formatting';
import type { PostureCheck } from '../domain/posture/postureCheck';
import { ConfirmSheet } from './ConfirmSheet';

interface DeleteCheckSheetProps {
  readonly check: PostureCheck;
  readonly onConfirm: () => void;
  readonly onCancel: () => void;
}

export function DeleteCheckSheet({ check, ...handlers }: DeleteCheckSheetProps): ReactElement {
  const content = check.photoFileName === null ? 'grade' : 'grade and photo';
  return (
    <ConfirmSheet
      title="Delete this check?"
      message={`The ${content} from ${formatDate(check.localDate, 'long')} will be deleted for good.`}
      confirmLabel="Delete check"
      {...handlers}
    />
  );
}
