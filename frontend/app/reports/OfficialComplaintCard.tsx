import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/Banner';
import { getComplaintBodies } from '../../src/reports/complaint-bodies';
import type { Report } from '../../src/reports/records';
import { useAppNavigation } from '../navigation/hooks';

export function OfficialComplaintCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation('reports');
  const navigation = useAppNavigation();
  const names = getComplaintBodies(report.officialType ?? 'other').map(({ name }) => name);
  return (
    <Banner
      testID="report-not-official"
      icon={Landmark}
      title={t('complaint.notOfficial')}
      message={t('complaint.summary', { bodies: names.join('; ') })}
      action={{
        testID: 'report-complaint-bodies',
        label: t('complaint.open'),
        onPress: () => navigation.navigate('ComplaintBodies', { reportId: report.id }),
      }}
    />
  );
}
