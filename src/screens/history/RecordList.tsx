import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { groupRows, type SectionHeading } from './groupRows';
import { SwipeGroup } from './SwipeGroup';

interface RecordListProps<Row> {
  readonly rows: readonly Row[];
  /** Consecutive rows with the same key share a section. */
  readonly getSectionKey: (row: Row) => string;
  readonly getSectionHeading: (firstRow: Row) => SectionHeading;
  readonly renderRow: (row: Row) => ReactElement;
  /** Scrolls above the rows, when there are any. */
  readonly summary: ReactElement;
  readonly emptyState: ReactElement;
  readonly onEndReached: () => void;
}

/** A virtualized list whose sections look like cards. */
export function RecordList<Row extends { id: string }>(props: RecordListProps<Row>): ReactElement {
  const { rows, getSectionKey, getSectionHeading, renderRow, summary, emptyState } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <SwipeGroup>
      <SectionList
        sections={groupRows(rows, getSectionKey, getSectionHeading)}
        initialNumToRender={16}
        windowSize={7}
        onEndReached={props.onEndReached}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: Math.max(insets.bottom, SPACING.medium) },
        ]}
        ListHeaderComponent={rows.length > 0 ? summary : null}
        ListEmptyComponent={emptyState}
        renderSectionHeader={({ section: { title, detail } }) => (
          <View
            accessible
            role="heading"
            aria-label={detail === undefined ? title : `${title}, ${detail}`}
            style={[styles.heading, { backgroundColor: colors.background }]}
          >
            <AppText variant="captionStrong">{title}</AppText>
            {detail !== undefined && (
              <AppText variant="caption" color="secondaryText">
                {detail}
              </AppText>
            )}
          </View>
        )}
        renderItem={({ item, index, section }) => (
          <View
            style={[
              styles.row,
              { backgroundColor: colors.surface },
              index === 0 && styles.firstRow,
              index === section.data.length - 1 && styles.lastRow,
            ]}
          >
            {index > 0 && (
              <View style={styles.divider}>
                <Divider />
              </View>
            )}
            {renderRow(item)}
          </View>
        )}
      />
    </SwipeGroup>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.margin, paddingTop: SPACING.tiny },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
    paddingHorizontal: SPACING.tiny,
    paddingTop: SPACING.medium,
    paddingBottom: SPACING.small,
  },
  row: { overflow: 'hidden' },
  firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  divider: { paddingHorizontal: SPACING.medium },
});
