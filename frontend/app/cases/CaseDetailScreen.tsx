import FileDown from 'lucide-react-native/icons/file-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { setLinkedEvidence } from '../../src/cases/actions';
import { findNextDate, type CaseFile } from '../../src/cases/case-file';
import { buildChronology } from '../../src/cases/chronology';
import { hasPlannedReminder } from '../../src/cases/reminder-plan';
import { buildTimeline, type TimelineEntry } from '../../src/cases/timeline';
import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { renderListScrollViewAboveFooter } from '../../src/components/DividedScrollView';
import { IconButton } from '../../src/components/IconButton';
import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { Screen } from '../../src/components/Screen';
import { SectionHeading } from '../../src/components/SectionHeading';
import { Text } from '../../src/components/Text';
import { EvidencePicker } from '../../src/evidence/components/EvidencePicker';
import { ExportSheet } from '../../src/evidence/components/ExportSheet';
import { useAdapters } from '../../src/runtime/hooks';
import { spacing } from '../../src/theme';
import type { EvidenceItem } from '../../src/vault/evidence/types';
import { useVault, useVaultErrorMessage } from '../../src/vault/hooks';
import { useAppNavigation, useRouteParams } from '../navigation/hooks';
import { AddEntrySheet } from './AddEntrySheet';
import { CaseLoader } from './CaseLoader';
import { CaseSummary } from './CaseSummary';
import { LegalHelpLink } from './LegalHelpLink';
import { NextDateCard } from './NextDateCard';
import { ReminderPermissionNotice } from './ReminderPermissionNotice';
import { TimelineRow } from './TimelineRow';

/** Below a longer timeline the export would be hard to find, so it moves above. */
const MAX_ENTRY_COUNT_ABOVE_ACTIONS = 8;

function CaseDetail({ file }: { file: CaseFile }): ReactElement {
  const { t, i18n } = useTranslation('cases');
  const navigation = useAppNavigation();
  const vault = useVault();
  const getErrorMessage = useVaultErrorMessage();
  const [visibleSheet, setVisibleSheet] = useState<'add' | 'link' | 'export' | null>(null);
  const [linkError, setLinkError] = useState<unknown>(null);
  const nowMs = useAdapters().platform.clock.getWallTimeMs();
  const caseId = file.details.id;
  const timeline = buildTimeline(file);
  const nextDate = findNextDate(file, nowMs);
  const closeSheet = (): void => setVisibleSheet(null);

  const openEntry = ({ kind, id }: Pick<TimelineEntry, 'kind' | 'id'>): void => {
    if (kind === 'date') navigation.navigate('CaseDateForm', { caseId, dateId: id });
    else if (kind === 'interaction') navigation.navigate('InteractionForm', { caseId, interactionId: id });
    else navigation.navigate('EvidenceDetail', { evidenceId: id });
  };
  const linkEvidence = (items: EvidenceItem[]): void => {
    closeSheet();
    setLinkError(null);
    setLinkedEvidence(vault, file, items).catch(setLinkError);
  };

  const hasLongTimeline = timeline.length > MAX_ENTRY_COUNT_ABOVE_ACTIONS;
  const actions = (
    <ListCard>
      <ListRow
        testID="case-export"
        icon={FileDown}
        title={t('detail.export')}
        subtitle={t('detail.exportHint')}
        onPress={() => setVisibleSheet('export')}
      />
      <LegalHelpLink />
    </ListCard>
  );

  return (
    <Screen
      testID="case-detail-screen"
      title={t('detail.title')}
      isScrollable={false}
      isPadded={false}
      headerRight={
        <IconButton
          testID="case-edit"
          icon={Pencil}
          label={t('form.editTitle')}
          onPress={() => navigation.navigate('CaseForm', { caseId, isNew: false })}
        />
      }
      footer={
        <>
          {linkError !== null && <Banner tone="danger" message={getErrorMessage(linkError)} />}
          <Button
            testID="case-add-entry"
            icon={Plus}
            label={t('detail.add')}
            onPress={() => setVisibleSheet('add')}
          />
        </>
      }
    >
      <FlatList
        data={timeline}
        keyExtractor={({ id }) => id}
        renderScrollComponent={renderListScrollViewAboveFooter}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            <CaseSummary details={file.details} />
            {nextDate && (
              <NextDateCard date={nextDate} onPress={() => openEntry({ kind: 'date', id: nextDate.id })} />
            )}
            {hasPlannedReminder(file, nowMs) && <ReminderPermissionNotice />}
            {file.details.status === 'closed' && <Banner tone="neutral" message={t('reminder.closed')} />}
            {hasLongTimeline && actions}
            <SectionHeading>{t('detail.timeline')}</SectionHeading>
          </View>
        }
        ListEmptyComponent={
          <Text testID="timeline-empty" color="textMuted" style={styles.empty}>
            {t('detail.empty')}
          </Text>
        }
        ListFooterComponent={hasLongTimeline ? undefined : actions}
        renderItem={({ item, index }) => (
          <TimelineRow entry={item} isLast={index === timeline.length - 1} onPress={() => openEntry(item)} />
        )}
      />
      <AddEntrySheet
        caseId={caseId}
        isVisible={visibleSheet === 'add'}
        onLinkEvidence={() => setVisibleSheet('link')}
        onClose={closeSheet}
      />
      <EvidencePicker
        isVisible={visibleSheet === 'link'}
        title={t('link.title')}
        selectedIds={file.evidence.map(({ id }) => id)}
        onConfirm={linkEvidence}
        onClose={closeSheet}
      />
      {visibleSheet === 'export' && (
        <ExportSheet
          isVisible
          items={file.evidence}
          chronology={buildChronology(i18n, file, nowMs)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

export function CaseDetailScreen(): ReactElement {
  const { caseId } = useRouteParams<'CaseDetail'>();
  return <CaseLoader caseId={caseId}>{(file) => <CaseDetail file={file} />}</CaseLoader>;
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  header: { gap: spacing.lg, marginBottom: spacing.md },
  empty: { marginBottom: spacing.xxl },
});
