import FileArchive from 'lucide-react-native/icons/file-archive';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ListCard } from '../../components/ListCard';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { useAdapters } from '../../runtime/hooks';
import { getCurrentTimestamp } from '../../vault/environment';
import type { EvidenceItem } from '../../vault/evidence/types';
import { useVaultState } from '../../vault/hooks';
import { isExportTooLarge, MAX_EXPORT_ITEM_COUNT } from '../export/create-export';
import type { CaseChronology, ExportOptions, ExportRequest } from '../export/types';
import { getReceiptTime } from '../presentation';
import { ExportResult } from './ExportResult';

const FORMATS = [
  { format: 'package', icon: FileArchive },
  { format: 'summary', icon: FileText },
] as const;
const DEFAULT_OPTIONS: ExportOptions = {
  format: 'package',
  includesNotes: false,
  includesContents: false,
  withheldIds: [],
};

interface ExportSheetProps {
  isVisible: boolean;
  items: readonly EvidenceItem[];
  chronology?: CaseChronology;
  onClose: () => void;
}

function OpenExportSheet({ items, chronology, onClose }: ExportSheetProps): ReactElement {
  const { t } = useTranslation('evidence');
  const { clock } = useAdapters().platform;
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const [request, setRequest] = useState<ExportRequest | null>(null);
  const isTooLarge = isExportTooLarge(items, options.format);
  const isReceiptMissing =
    options.format === 'package' && items.some((item) => getReceiptTime(item) === null);

  const startExport = (withheldIds: readonly string[]): void =>
    setRequest({
      ...options,
      withheldIds,
      items,
      chronology,
      exportedAt: getCurrentTimestamp({ clock }),
    });

  return (
    <Sheet
      testID="export-sheet"
      isVisible
      title={t('export.title')}
      onClose={onClose}
      footer={
        !request && (
          <Button
            testID="export-create"
            label={t('export.create')}
            isDisabled={isTooLarge}
            onPress={() => startExport([])}
          />
        )
      }
    >
      {request ? (
        <ExportResult
          key={request.withheldIds.join()}
          request={request}
          onWithhold={startExport}
          onRestart={() => setRequest(null)}
          onShared={onClose}
        />
      ) : (
        <>
          {isTooLarge && (
            <Banner
              testID="export-too-large"
              tone="danger"
              message={t('export.tooLarge', { maxCount: MAX_EXPORT_ITEM_COUNT })}
            />
          )}
          <ListCard>
            {FORMATS.map(({ format, icon }) => (
              <ChoiceRow
                key={format}
                testID={`export-format-${format}`}
                icon={icon}
                title={t(`export.formats.${format}`)}
                subtitle={t(`export.formatHints.${format}`)}
                isSelected={options.format === format}
                onPress={() => setOptions({ ...options, format })}
              />
            ))}
          </ListCard>
          <ListCard>
            <SwitchRow
              testID="export-include-notes"
              title={t('export.includeNotes')}
              value={options.includesNotes}
              onValueChange={(includesNotes) => setOptions({ ...options, includesNotes })}
            />
            {options.format === 'summary' && (
              <SwitchRow
                testID="export-include-contents"
                title={t('export.includeContents')}
                value={options.includesContents}
                onValueChange={(includesContents) => setOptions({ ...options, includesContents })}
              />
            )}
          </ListCard>
          <Banner message={t('export.audience')} />
          {isReceiptMissing && (
            <Banner testID="export-receipt-missing" tone="warning" message={t('export.receiptMissing')} />
          )}
        </>
      )}
    </Sheet>
  );
}

export function ExportSheet(props: ExportSheetProps): ReactElement | null {
  const { status } = useVaultState();
  return props.isVisible && status === 'unlocked' ? <OpenExportSheet {...props} /> : null;
}
