import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '../../src/components/Button';
import { renderListScrollViewAboveFooter } from '../../src/components/DividedScrollView';
import { EmptyState } from '../../src/components/EmptyState';
import { ErrorState } from '../../src/components/ErrorState';
import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { LoadingState } from '../../src/components/LoadingState';
import { Pill } from '../../src/components/Pill';
import { Screen } from '../../src/components/Screen';
import { useFormatters } from '../../src/formatting/use-formatters';
import { useStatusCheck } from '../../src/reports/hooks';
import { hasDataToSend, isSent, REPORT_RECORD, type Report } from '../../src/reports/records';
import { spacing } from '../../src/theme';
import { useVault, useVaultRecords } from '../../src/vault/hooks';
import { useAppNavigation } from '../navigation/hooks';
import { OFFICIAL_TYPE_ICONS, STATUS_STYLES } from './presentation';

function ReportRow({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  useStatusCheck(report);
  const { id, status, officialType, institution, incidentAt } = report;
  const date = formatDate(incidentAt);
  return (
    <ListCard>
      <ListRow
        testID="report-row"
        icon={OFFICIAL_TYPE_ICONS[officialType ?? 'other']}
        title={institution.trim() || t('list.untitled')}
        subtitle={isSent(report) ? `${date} · ${report.reference}` : date}
        onPress={() => navigation.navigate(status === 'draft' ? 'ReportForm' : 'Report', { reportId: id })}
      >
        <Pill testID={`report-status-${status}`} label={t(`status.${status}`)} {...STATUS_STYLES[status]} />
        {isSent(report) && hasDataToSend(report) && <Pill tone="warning" label={t('list.filesWaiting')} />}
        {report.status === 'draft' && report.refusalCode && <Pill tone="danger" label={t('refusal.title')} />}
      </ListRow>
    </ListCard>
  );
}

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const navigation = useAppNavigation();
  const vault = useVault();
  const { status, records } = useVaultRecords(REPORT_RECORD);
  const reports = [...records].sort((a, b) => b.updatedAt.localeCompare(a.updatedAt));

  return (
    <Screen
      testID="reports-screen"
      title={t('list.title')}
      isScrollable={reports.length === 0}
      isPadded={reports.length === 0}
      footer={
        status === 'ready' && (
          <Button
            testID="report-new"
            icon={Plus}
            label={t('list.new')}
            onPress={() => navigation.push('ReportForm')}
          />
        )
      }
    >
      {status === 'loading' && <LoadingState />}
      {status === 'error' && (
        <ErrorState message={t('list.loadFailed')} onRetry={() => vault.records.reload()} />
      )}
      {status === 'ready' && reports.length === 0 && (
        <EmptyState
          testID="reports-empty"
          icon={Flag}
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
        />
      )}
      {reports.length > 0 && (
        <FlatList
          data={reports}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ReportRow report={item} />}
          renderScrollComponent={renderListScrollViewAboveFooter}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
});
