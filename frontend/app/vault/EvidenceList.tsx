import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import {
  renderListScrollView,
  renderListScrollViewAboveFooter,
} from '../../src/components/DividedScrollView';
import { EmptyState } from '../../src/components/EmptyState';
import { OfflineBanner } from '../../src/components/OfflineBanner';
import { SectionHeading } from '../../src/components/SectionHeading';
import { EvidenceRow } from '../../src/evidence/components/EvidenceRow';
import { EMPTY_FILTER, groupByDate, type EvidenceFilter } from '../../src/evidence/filters';
import { useFormatters } from '../../src/formatting/use-formatters';
import { colors, radii, spacing } from '../../src/theme';
import type { EvidenceItem } from '../../src/vault/evidence/types';
import { VaultNotices } from '../lock/VaultNotices';
import { useAppNavigation } from '../navigation/hooks';
import { FilterBar } from './FilterBar';

interface EvidenceListProps {
  items: EvidenceItem[];
  matches: EvidenceItem[];
  filter: EvidenceFilter;
  onFilterChange: (filter: EvidenceFilter) => void;
  /** Shown above everything else. */
  action: ReactNode;
}

export function EvidenceList({
  items,
  matches,
  filter,
  onFilterChange,
  action,
}: EvidenceListProps): ReactElement {
  const { t } = useTranslation('evidence');
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();

  return (
    <SectionList
      testID="evidence-list"
      sections={groupByDate(matches, 'capturedAt')}
      keyExtractor={({ id }) => id}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      renderScrollComponent={action ? renderListScrollView : renderListScrollViewAboveFooter}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {action}
          <VaultNotices />
          <OfflineBanner message={t('list.offline')} />
          <FilterBar items={items} filter={filter} onChange={onFilterChange} />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          testID="vault-no-matches"
          icon={SearchX}
          title={t('list.noMatches')}
          action={{
            testID: 'filter-clear',
            label: t('list.showAll'),
            onPress: () => onFilterChange(EMPTY_FILTER),
          }}
        />
      }
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionHeading>{formatDate(section.at)}</SectionHeading>
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <View
          style={[
            styles.cell,
            index === 0 && styles.firstCell,
            index === section.data.length - 1 && styles.lastCell,
          ]}
        >
          {index > 0 && <View style={styles.divider} />}
          <EvidenceRow
            item={item}
            hasDate={false}
            onPress={() => navigation.navigate('EvidenceDetail', { evidenceId: item.id })}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  header: { gap: spacing.md, paddingTop: 2 },
  sectionHeader: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  cell: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  firstCell: { paddingTop: spacing.xs, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastCell: {
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { height: 1, backgroundColor: colors.border },
});
