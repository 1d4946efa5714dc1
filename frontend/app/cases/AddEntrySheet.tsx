import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Camera from 'lucide-react-native/icons/camera';
import Link from 'lucide-react-native/icons/link';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { Sheet } from '../../src/components/Sheet';
import { useScreenSize } from '../../src/components/use-screen-size';
import { createUuid } from '../../src/crypto/bytes';
import { useAdapters } from '../../src/runtime/hooks';
import { useAppNavigation } from '../navigation/hooks';

interface AddEntrySheetProps {
  caseId: string;
  isVisible: boolean;
  onLinkEvidence: () => void;
  onClose: () => void;
}

export function AddEntrySheet({
  caseId,
  isVisible,
  onLinkEvidence,
  onClose,
}: AddEntrySheetProps): ReactElement {
  const { t } = useTranslation('cases');
  const navigation = useAppNavigation();
  const { crypto } = useAdapters().vault;
  const { hasLargeText } = useScreenSize();
  const options = [
    {
      name: 'date',
      icon: CalendarPlus,
      onSelect: () => navigation.navigate('CaseDateForm', { caseId, dateId: createUuid(crypto) }),
    },
    {
      name: 'interaction',
      icon: MessagesSquare,
      onSelect: () => navigation.navigate('InteractionForm', { caseId, interactionId: createUuid(crypto) }),
    },
    { name: 'link', icon: Link, onSelect: onLinkEvidence },
    { name: 'capture', icon: Camera, onSelect: () => navigation.navigate('AddEvidence', { caseId }) },
  ] as const;

  return (
    <Sheet testID="case-add-sheet" isVisible={isVisible} title={t('detail.add')} onClose={onClose}>
      <ListCard>
        {options.map(({ name, icon, onSelect }) => (
          <ListRow
            key={name}
            testID={`case-add-${name}`}
            icon={icon}
            title={t(`${name}.title`)}
            subtitle={hasLargeText ? undefined : t(`${name}.subtitle`)}
            onPress={() => {
              onClose();
              onSelect();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
