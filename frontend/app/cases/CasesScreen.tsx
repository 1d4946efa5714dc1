import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { hasPlannedReminder } from '../../src/cases/reminder-plan';
import { sortCaseFiles } from '../../src/cases/case-file';
import { useCaseFiles } from '../../src/cases/use-case-files';
import { Button } from '../../src/components/Button';
import { renderListScrollViewAboveFooter } from '../../src/components/DividedScrollView';
import { EmptyState } from '../../src/components/EmptyState';
import { ListCard } from '../../src/components/ListCard';
import { Screen } from '../../src/components/Screen';
import { createUuid } from '../../src/crypto/bytes';
import { usePermission } from '../../src/permissions/use-permission';
import { useAdapters } from '../../src/runtime/hooks';
import { spacing } from '../../src/theme';
import { RecordsPendingScreen } from '../lock/RecordsPendingScreen';
import { useAppNavigation } from '../navigation/hooks';
import { CaseCard } from './CaseCard';
import { LegalHelpLink } from './LegalHelpLink';
import { ReminderPermissionNotice } from './ReminderPermissionNotice';

export function CasesScreen(): ReactElement {
  const { t } = useTranslation('cases');
  const navigation = useAppNavigation();
  const { platform, vault } = useAdapters();
  const { status, files } = useCaseFiles();
  const { status: permissionStatus } = usePermission('notifications');
  if (status !== 'ready') return <RecordsPendingScreen title={t('list.title')} status={status} />;

  const nowMs = platform.clock.getWallTimeMs();
  // A header that renders nothing still takes the list's gap.
  const isPermissionMissing = permissionStatus !== null && permissionStatus !== 'granted';
  const addCase = (): void =>
    navigation.navigate('CaseForm', { caseId: createUuid(vault.crypto), isNew: true });
  return (
    <Screen
      testID="cases-screen"
      title={t('list.title')}
      isScrollable={false}
      isPadded={false}
      footer={<Button testID="case-add" icon={Plus} label={t('list.add')} onPress={addCase} />}
    >
      <FlatList
        data={sortCaseFiles(files, nowMs)}
        keyExtractor={({ details }) => details.id}
        renderScrollComponent={renderListScrollViewAboveFooter}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          isPermissionMissing && files.some((file) => hasPlannedReminder(file, nowMs)) ? (
            <ReminderPermissionNotice />
          ) : undefined
        }
        ListEmptyComponent={
          <EmptyState
            testID="cases-empty"
            icon={Scale}
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
          />
        }
        ListFooterComponent={
          <ListCard>
            <LegalHelpLink />
          </ListCard>
        }
        renderItem={({ item }) => (
          <CaseCard
            file={item}
            onPress={() => navigation.navigate('CaseDetail', { caseId: item.details.id })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
});
