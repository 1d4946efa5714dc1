import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../src/components/Card';
import { Text } from '../../src/components/Text';
import { formatPhoneNumber } from '../../src/contacts/phone-number';
import { useFormatters } from '../../src/formatting/use-formatters';
import type { ReportFields } from '../../src/reports/records';
import { useAppSelector } from '../../src/store/hooks';

/** Everything that a reviewer reads, apart from the attachments. */
export function ReportContent({ report }: { report: ReportFields }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatDate } = useFormatters();
  const { displayName, phone } = useAppSelector((state) => state.account);
  const sender = [displayName, phone && formatPhoneNumber(phone)].filter(Boolean).join(', ');
  const facts = [
    ['sender', report.anonymous ? t('review.anonymous') : sender],
    ['officialType', report.officialType ? t(`officialTypes.${report.officialType}`) : ''],
    ['institution', report.institution.trim()],
    ['incidentAt', formatDate(report.incidentAt)],
    ['place', report.place.trim()],
    ['description', report.description.trim()],
  ] as const;
  return (
    <Card testID="report-content">
      {facts
        .filter(([, value]) => value !== '')
        .map(([field, value]) => (
          <View key={field}>
            <Text variant="caption" color="textMuted">
              {t(`fields.${field}`)}
            </Text>
            <Text>{value}</Text>
          </View>
        ))}
    </Card>
  );
}
