import { formatCount } from '../../domain/formatting';
import { MOVE_COUNT } from '../../domain/session/moves';
import type { SessionSummary } from '../../stores/session/sessionStore';

interface SummaryText {
  readonly title: string;
  readonly facts: string;
  readonly note?: string;
}

export function describeSummary({ session, isSaved }: SessionSummary): SummaryText {
  const { status, movesCompleted, secondsActive } = session;
  const moves =
    status === 'completed' ? `${MOVE_COUNT} moves` : `${movesCompleted} of ${MOVE_COUNT} moves`;
  const facts = `${moves} · ${formatCount(secondsActive, 'second')}`;
  if (!isSaved) {
    return {
      title: 'Not saved yet',
      facts,
      note: 'Your phone may be low on storage. Free some space, then try again.',
    };
  }
  if (status === 'completed') return { title: 'Reset done', facts };
  if (status === 'partial') {
    return {
      title: 'Good start',
      facts,
      note: 'Every move helps. Only a full reset counts for your streak.',
    };
  }
  return {
    title: 'Another time',
    facts,
    note: "That's fine. Your reset is here whenever you have 90 seconds.",
  };
}
