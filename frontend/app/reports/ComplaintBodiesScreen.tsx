import { useMutation } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { Screen } from '../../src/components/Screen';
import { Text } from '../../src/components/Text';
import { printAndShare } from '../../src/documents/share';
import { useOpenLink } from '../../src/find-help/use-open-link';
import { getComplaintBodies, type ComplaintBody } from '../../src/reports/complaint-bodies';
import { renderComplaintLetter } from '../../src/reports/complaint-letter';
import { REPORT_RECORD, type Report } from '../../src/reports/records';
import { useRuntime } from '../../src/runtime/hooks';
import { useVaultErrorMessage, useVaultRecords } from '../../src/vault/hooks';
import { useRouteParams } from '../navigation/hooks';
import { ReportsScreen } from './ReportsScreen';

function ComplaintBodyCard({ report, body }: { report: Report; body: ComplaintBody }): ReactElement {
  const { t } = useTranslation('reports');
  const runtime = useRuntime();
  const getErrorMessage = useVaultErrorMessage();
  const { dialNumber, failureMessage } = useOpenLink();
  const { id, name, phone, email } = body;
  const letter = useMutation({
    mutationFn: () =>
      printAndShare(runtime, {
        html: renderComplaintLetter(runtime.i18n, report, body),
        fileName: 'letter.pdf',
      }),
  });
  const errorMessage = letter.error ? getErrorMessage(letter.error) : failureMessage;
  return (
    <Card testID="complaint-body">
      <Text role="heading" variant="bodyStrong">
        {name}
      </Text>
      <Text variant="caption" color="textMuted">
        {t(`bodies.${id}`)}
      </Text>
      {email && (
        <Text variant="captionStrong" selectable>
          {email}
        </Text>
      )}
      {phone && (
        <Button
          testID="complaint-call"
          isCompact
          icon={Phone}
          label={t('complaint.call', { phone })}
          onPress={() => dialNumber(phone)}
        />
      )}
      <Button
        testID="complaint-letter"
        variant="secondary"
        isCompact
        icon={FileText}
        label={t('complaint.letter')}
        isLoading={letter.isPending}
        onPress={() => letter.mutate()}
      />
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
    </Card>
  );
}

export function ComplaintBodiesScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const { reportId } = useRouteParams<'ComplaintBodies'>();
  const report = useVaultRecords(REPORT_RECORD).records.find(({ id }) => id === reportId);
  if (!report) return <ReportsScreen />;
  return (
    <Screen testID="complaint-bodies-screen" title={t('complaint.title')}>
      <Text color="textMuted">{t('complaint.intro')}</Text>
      <Banner tone="warning" message={t('complaint.caution')} />
      {getComplaintBodies(report.officialType ?? 'other').map((body) => (
        <ComplaintBodyCard key={body.id} report={report} body={body} />
      ))}
    </Screen>
  );
}
