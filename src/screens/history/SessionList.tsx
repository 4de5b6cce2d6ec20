import { type ReactElement, useState } from 'react';
import { useSnapshot } from 'valtio';

import type { LocalDate } from '../../domain/calendar';
import { formatDate, formatRelativeDate } from '../../domain/formatting';
import { isSameYear } from '../../domain/months';
import type { Session } from '../../domain/session/session';
import type { ListedSession } from '../../stores/history/sessionListStore';
import { useStores } from '../appContext';
import { DeleteSessionSheet, type SessionDeletion } from './DeleteSessionSheet';
import type { SectionHeading } from './groupRows';
import { NoSessions } from './NoSessions';
import { RecordList } from './RecordList';
import { SessionCalendar } from './SessionCalendar';
import { SessionRow } from './SessionRow';

interface SessionListProps {
  readonly sessions: readonly ListedSession[];
  readonly isEditing: boolean;
}

function getDayHeading(session: ListedSession, today: LocalDate): SectionHeading {
  const { localDate, dayCompletedCount } = session;
  return {
    title: isSameYear(localDate, today)
      ? formatRelativeDate(localDate, today)
      : formatDate(localDate, 'shortWithYear'),
    detail: `${dayCompletedCount} completed`,
  };
}

export function SessionList({ sessions, isEditing }: SessionListProps): ReactElement {
  const { history, clock } = useStores();
  const today = useSnapshot(clock.state).now.date;
  const [deletion, setDeletion] = useState<SessionDeletion | null>(null);

  function requestDeletion(session: Session): void {
    setDeletion({ session, streakAfter: history.sessions.loadStreakAfterDeletion(session) });
  }

  return (
    <>
      <RecordList
        rows={sessions}
        getSectionKey={(session) => session.localDate}
        getSectionHeading={(session) => getDayHeading(session, today)}
        renderRow={(session) => (
          <SessionRow session={session} isEditing={isEditing} onDelete={requestDeletion} />
        )}
        summary={<SessionCalendar />}
        emptyState={<NoSessions />}
        onEndReached={history.sessions.loadNextPage}
      />
      {deletion && <DeleteSessionSheet {...deletion} onClose={() => setDeletion(null)} />}
    </>
  );
}
