import Armchair from 'lucide-react-native/icons/armchair';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';

import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { SAFETY_NOTE } from '../../domain/disclaimer';
import { useStores } from '../appContext';

export function ResetGroup(): ReactElement {
  const { state, updateSettings } = useStores().settings;
  const { settings } = useSnapshot(state);
  return (
    <RowGroup title="Resets" note={SAFETY_NOTE}>
      <SwitchRow
        icon={Volume2}
        title="Sound"
        description="For chimes and reminders"
        isOn={settings.isSoundOn}
        onChange={(isSoundOn) => updateSettings({ isSoundOn })}
      />
      <SwitchRow
        icon={Armchair}
        title="Seated moves"
        description="Stay in your chair for all three"
        isOn={settings.usesSeatedMoves}
        onChange={(usesSeatedMoves) => updateSettings({ usesSeatedMoves })}
      />
    </RowGroup>
  );
}
