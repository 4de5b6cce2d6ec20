import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useSnapshot } from 'valtio';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import type { PlayerState } from '../../stores/session/sessionRun';
import { SPACING } from '../../theme/metrics';
import { useTimeFormatter } from '../../theme/useTimeFormatter';
import { useStores } from '../appContext';
import { SegmentedProgress } from './SegmentedProgress';

interface PlayerHeaderProps {
  readonly player: PlayerState;
  readonly positionMs: SharedValue<number>;
  readonly onQuit: () => void;
}

export function PlayerHeader({ player, positionMs, onQuit }: PlayerHeaderProps): ReactElement {
  const { settings } = useStores();
  const { isSoundOn } = useSnapshot(settings.state).settings;
  const formatTime = useTimeFormatter();
  return (
    <View style={styles.row}>
      <IconButton label="Quit" icon={X} onPress={onQuit} />
      <View style={styles.center}>
        <SegmentedProgress player={player} positionMs={positionMs} />
        {player.slotMinute !== null && (
          <AppText
            variant="footnote"
            color="secondaryText"
            maxScale={1.4}
            isCentered
            style={styles.slot}
          >
            {`${formatTime(player.slotMinute)} reset`}
          </AppText>
        )}
      </View>
      <IconButton
        label={isSoundOn ? 'Turn sound off' : 'Turn sound on'}
        icon={isSoundOn ? Volume2 : VolumeX}
        onPress={() => settings.updateSettings({ isSoundOn: !isSoundOn })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.gap },
  center: { flex: 1, justifyContent: 'center' },
  slot: { position: 'absolute', left: 0, right: 0, top: '50%', marginTop: SPACING.small },
});
