import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { PhotoLayer } from '../../components/posture/PhotoLayer';
import { fitTorso } from '../../domain/posture/viewport';
import type { ListedCheck } from '../../stores/history/historyStore';
import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

const FRAME = { width: 48, height: 48 };

export function CheckThumbnail({ check }: { readonly check: ListedCheck }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.background }]}>
      {check.photoUri === null ? (
        <Icon icon={ImageOff} color="secondaryText" size={18} />
      ) : (
        <PhotoLayer uri={check.photoUri} image={check} viewport={fitTorso(check, check, FRAME)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...FRAME,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.small,
    overflow: 'hidden',
  },
});
