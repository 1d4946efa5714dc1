import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/Button';
import { FieldFrame } from '../../src/components/FieldFrame';
import { IconButton } from '../../src/components/IconButton';
import { ListCard } from '../../src/components/ListCard';
import { EvidencePicker } from '../../src/evidence/components/EvidencePicker';
import { EvidenceRow } from '../../src/evidence/components/EvidenceRow';
import { useAttachedItems } from '../../src/reports/hooks';
import { MAX_ATTACHMENT_COUNT, MAX_ATTACHMENT_SIZE_MB } from '../../src/reports/schema';

interface AttachmentsFieldProps {
  evidenceIds: string[];
  onChange: (evidenceIds: string[]) => void;
  error?: string;
}

export function AttachmentsField({ evidenceIds, onChange, error }: AttachmentsFieldProps): ReactElement {
  const { t } = useTranslation('reports');
  const { t: tCommon } = useTranslation();
  const items = useAttachedItems(evidenceIds);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <FieldFrame
      testID="report-attachments"
      label={t('fields.attachments')}
      hint={t('form.attachmentsHint', { total: MAX_ATTACHMENT_COUNT, size: MAX_ATTACHMENT_SIZE_MB })}
      error={error}
    >
      {items.length > 0 && (
        <ListCard>
          {items.map((item) => (
            <EvidenceRow
              key={item.id}
              item={item}
              trailing={
                <IconButton
                  testID="report-attachment-remove"
                  variant="plain"
                  icon={X}
                  label={tCommon('actions.remove')}
                  onPress={() => onChange(items.filter((other) => other !== item).map(({ id }) => id))}
                />
              }
            />
          ))}
        </ListCard>
      )}
      <Button
        testID="report-attach"
        variant="secondary"
        icon={Paperclip}
        label={t('form.attach')}
        onPress={() => setIsPickerVisible(true)}
      />
      <EvidencePicker
        isVisible={isPickerVisible}
        title={t('form.attach')}
        selectedIds={evidenceIds}
        onConfirm={(pickedItems) => {
          onChange(pickedItems.map(({ id }) => id));
          setIsPickerVisible(false);
        }}
        onClose={() => setIsPickerVisible(false)}
      />
    </FieldFrame>
  );
}
