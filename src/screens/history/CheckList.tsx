import { type ReactElement, useState } from 'react';

import { DeleteCheckSheet } from '../../components/DeleteCheckSheet';
import { formatDate } from '../../domain/formatting';
import { getMonthStart } from '../../domain/months';
import type { ListedCheck } from '../../stores/history/historyStore';
import { useStores } from '../appContext';
import { CheckRow } from './CheckRow';
import { NoChecks } from './NoChecks';
import { RecordList } from './RecordList';
import { TrendCard } from './TrendCard';

interface CheckListProps {
  readonly checks: readonly ListedCheck[];
  readonly isEditing: boolean;
}

export function CheckList({ checks, isEditing }: CheckListProps): ReactElement {
  const stores = useStores();
  const [checkToDelete, setCheckToDelete] = useState<ListedCheck | null>(null);
  return (
    <>
      <RecordList
        rows={checks}
        getSectionKey={(check) => getMonthStart(check.localDate)}
        getSectionHeading={(check) => ({ title: formatDate(check.localDate, 'monthYear') })}
        renderRow={(check) => (
          <CheckRow check={check} isEditing={isEditing} onDelete={setCheckToDelete} />
        )}
        summary={<TrendCard />}
        emptyState={<NoChecks />}
        onEndReached={stores.history.checks.loadNextPage}
      />
      {checkToDelete && (
        <DeleteCheckSheet
          check={checkToDelete}
          onConfirm={() => {
            if (stores.checks.deleteCheck(checkToDelete)) setCheckToDelete(null);
          }}
          onCancel={() => setCheckToDelete(null)}
        />
      )}
    </>
  );
}
