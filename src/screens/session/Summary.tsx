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
  const { session } = useStores();
  const { feedback } = useServices();
  const outcome = getOutcome(summary);
  const { title, note, fill } = OUTCOMES[outcome];

  useEffect(() => feedback.announce(title), [feedback, title]);

  function closeSummary(): void {
    // Grading holds a check that is not saved yet.
    const isOverGrading = navigation.getState()?.routes.at(-2)?.name === 'Grading';
    navigation.dispatch(isOverGrading ? StackActions.pop() : StackActions.popToTop());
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
        {summary.isSaved && <StreakCard week={summary.week} />}
      </IllustratedMessage>
      {summary.isSaved && <NextReset />}
    </Screen>
  );
}
