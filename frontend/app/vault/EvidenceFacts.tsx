import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../src/components/Card';
import { Text } from '../../src/components/Text';
import { useFormatters } from '../../src/formatting/use-formatters';
import type { EvidenceItem } from '../../src/vault/evidence/types';

export function Fact({
  testID,
  label,
  value,
}: {
  testID: string;
  label: string;
  value: string;
}): ReactElement {
  return (
    <View accessible>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text testID={testID}>{value}</Text>
    </View>
  );
}

export function EvidenceFacts({ item }: { item: EvidenceItem }): ReactElement {
  const { t } = useTranslation('evidence');
  const { formatDateTime, formatSize } = useFormatters();
  return (
    <Card>
      {item.incidentAt !== null && (
        <Fact
          testID="fact-incident-at"
          label={t('facts.incidentAt')}
          value={formatDateTime(item.incidentAt)}
        />
      )}
      <Fact
        testID="fact-captured-at"
        label={t(`facts.${item.origin}At`)}
        value={formatDateTime(item.capturedAt)}
      />
      <Fact
        testID="fact-origin"
        label={t('facts.origin')}
        value={t(`origins.${item.source === 'panic' ? 'panic' : item.origin}`)}
      />
      <Fact
        testID="fact-file"
        label={t('facts.file')}
        value={`${item.fileName} · ${formatSize(item.sizeBytes)}`}
      />
    </Card>
  );
}
