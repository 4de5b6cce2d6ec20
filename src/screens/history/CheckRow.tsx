import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { GradeBadge } from '../../components/GradeBadge';
import { Icon } from '../../components/Icon';
import { formatDate } from '../../domain/formatting';
import type { ListedCheck } from '../../stores/history/historyStore';
import { useTheme } from '../../theme/ThemeProvider';
import { CheckThumbnail } from './CheckThumbnail';
import { DeletableRow } from './DeletableRow';

interface CheckRowProps {
  readonly check: ListedCheck;
  readonly isEditing: boolean;
  readonly onDelete: (check: ListedCheck) => void;
}

export function CheckRow({ check, isEditing, onDelete }: CheckRowProps): ReactElement {
  const navigation = useNavigation();
  const { hasLargeText } = useTheme();
  const { localDate, letter, score, photoUri } = check;
  const date = formatDate(localDate, 'long');
  // The delete button takes the room of the full weekday.
  const dateStyle = isEditing ? 'short' : 'medium';
  return (
    <DeletableRow
      label={`${date}, grade ${letter}, score ${score}${photoUri === null ? ', no photo' : ''}`}
      deleteLabel={`Delete the check from ${date}`}
      isEditing={isEditing}
      onPress={() => navigation.navigate('PostureDetail', { date: localDate })}
      onDelete={() => onDelete(check)}
    >
      {!(isEditing && hasLargeText) && <CheckThumbnail check={check} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">
          {formatDate(localDate, hasLargeText ? 'dayMonth' : dateStyle)}
        </AppText>
        <AppText variant="caption" color="secondaryText">{`Score ${score}`}</AppText>
      </View>
      <View aria-hidden>
        <GradeBadge letter={letter} />
      </View>
      {!isEditing && !hasLargeText && <Icon icon={ChevronRight} color="secondaryText" size={18} />}
    </DeletableRow>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
