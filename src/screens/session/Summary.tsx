import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FigurePortrait } from '../../components/figure/FigurePortrait';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { Screen } from '../../components/Screen';
import type { SessionSummary } from '../../stores/session/sessionStore';
import { useServices, useStores } from '../appContext';
import { describeSummary } from './describeSummary';

export function Summary({ summary }: { readonly summary: SessionSummary }): ReactElement {
  const navigation = useNavigation();
  const { session } = useStores();
  const { feedback } = useServices();
  const { title, facts, note } = describeSummary(summary);

  useEffect(() => feedback.announce(title), [feedback, title]);

  function leave(): void {
    // Grading holds a check that is not saved yet.
    const isOverGrading = navigation.getState()?.routes.at(-2)?.name === 'Grading';
    navigation.dispatch(isOverGrading ? StackActions.pop() : StackActions.popToTop());
  }

  return (
    <Screen
      fill="mintTint"
      footer={
        summary.isSaved ? (
          <Button label="Done" onPress={leave} />
        ) : (
          <>
            <Button label="Retry" onPress={session.retrySave} />
            <Button label="Not now" variant="plain" onPress={leave} />
          </>
        )
      }
    >
      <IllustratedMessage
        illustration={<FigurePortrait pose="chestOpen" disc="cream" size={200} />}
        title={title}
        message={facts}
      >
        {note !== undefined && <AppText isCentered>{note}</AppText>}
      </IllustratedMessage>
    </Screen>
  );
}
