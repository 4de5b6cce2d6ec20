import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useSnapshot } from 'valtio';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Sheet } from '../../../components/Sheet';
import { useStores } from '../../appContext';
import { ConfirmationField } from './ConfirmationField';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAllSheet(): ReactElement {
  const navigation = useNavigation();
  const { data } = useStores();
  const isDeleting = useSnapshot(data.state).runningTask === 'deletion';
  const [text, setText] = useState('');

  async function deleteAndGoHome(): Promise<void> {
    if (await data.deleteAllData()) navigation.dispatch(StackActions.popToTop());
  }

  return (
    <Sheet
      title="Delete all data?"
      message="Every reset, posture check and photo is erased from this phone. Settings go back to their defaults and reminders turn off. This can't be undone."
      onDismiss={data.cancelDeletion}
      // The footer stays above the keyboard while the message scrolls.
      footer={
        <>
          <ConfirmationField
            label={`Type ${CONFIRMATION_WORD} to confirm`}
            text={text}
            onChange={setText}
          />
          <ButtonRow>
            <Button
              label="Cancel"
              variant="outline"
              isDisabled={isDeleting}
              onPress={data.cancelDeletion}
            />
            <Button
              label="Delete"
              variant="destructive"
              isDisabled={text.trim().toUpperCase() !== CONFIRMATION_WORD}
              isBusy={isDeleting}
              onPress={() => void deleteAndGoHome()}
            />
          </ButtonRow>
        </>
      }
    />
  );
}
