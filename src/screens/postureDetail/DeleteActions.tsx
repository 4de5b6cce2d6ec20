import { useNavigation } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';

import { ActionRow } from '../../components/ActionRow';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DeleteCheckSheet } from '../../components/DeleteCheckSheet';
import { RowGroup } from '../../components/RowGroup';
import type { CheckWithPhoto } from '../../stores/posture/checkDetailStore';
import { useStores } from '../appContext';

/** After a failed deletion its sheet stays open for a retry. */
export function DeleteActions({ check, photoUri }: CheckWithPhoto): ReactElement {
  const navigation = useNavigation();
  const { checks } = useStores();
  const [target, setTarget] = useState<'photo' | 'check' | null>(null);
  const closeSheet = (): void => setTarget(null);

  function deletePhoto(): void {
    if (checks.deletePhoto(check)) closeSheet();
  }

  function deleteCheck(): void {
    if (checks.deleteCheck(check)) navigation.goBack();
  }

  return (
    <>
      <RowGroup>
        {photoUri !== null && (
          <ActionRow
            title="Delete photo"
            icon={ImageOff}
            hasChevron={false}
            onPress={() => setTarget('photo')}
          />
        )}
        <ActionRow
          title="Delete check"
          icon={Trash2}
          color="accentText"
          hasChevron={false}
          onPress={() => setTarget('check')}
        />
      </RowGroup>
      {target === 'photo' && (
        <ConfirmSheet
          title="Delete this photo?"
          message="The photo will be deleted for good. The grade and its points stay in your history."
          confirmLabel="Delete photo"
          onConfirm={deletePhoto}
          onCancel={closeSheet}
        />
      )}
      {target === 'check' && (
        <DeleteCheckSheet check={check} onConfirm={deleteCheck} onCancel={closeSheet} />
      )}
    </>
  );
}
