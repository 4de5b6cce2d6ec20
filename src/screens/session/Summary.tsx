import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { Screen } from '../../components/Screen';
import type { SessionSummary } from '../../stores/session/sessionStore';
import { useServices, useStores } from '../appContext';
import { describeEffort, getOutcome, OUTCOMES } from './describeSummary';
import { NextReset } from './NextReset';
import { StreakCard } from './StreakCard';
import { SummaryIllustration } from './SummaryIllustration';

export function Summary({ summary }: { readonly summary: SessionSummary }): ReactElement {
  const navigation = useNavigation();
  const { session, unsavedInput } = useStores();
  const { feedback } = useServices();
  const outcome = getOutcome(summary);
  const { title, note, fill } = OUTCOMES[outcome];

  useEffect(() => feedback.announce(title), [feedback, title]);

  function closeSummary(): void {
    // Returning to Home would discard what the user was entering when the reminder was tapped.
    navigation.dispatch(unsavedInput.isHeld() ? StackActions.pop() : StackActions.popToTop());
  }

  return (
    <Screen
      fill={fill}
      footer={
        summary.isSaved ? (
          <Button label="Done" onPress={closeSummary} />
        ) : (
          <>
            <Button label="Retry" onPress={session.retrySave} />
            <Button label="Not now" variant="plain" onPress={closeSummary} />
          </>
        )
      }
    >
      <IllustratedMessage
        illustration={<SummaryIllustration outcome={outcome} />}
        title={title}
        message={describeEffort(summary.session)}
      >
        {note !== undefined && <AppText isCentered>{note}</AppText>}
        {summary.isSaved && <StreakCard />}
      </IllustratedMessage>
      {summary.isSaved && <NextReset />}
    </Screen>
  );
}
