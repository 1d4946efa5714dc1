import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '../../src/components/Pill';
import { useContacts } from '../../src/contacts/use-contacts';
import { usePermission } from '../../src/permissions/use-permission';
import { logError } from '../../src/runtime/log-error';
import { sizes, spacing } from '../../src/theme';
import { useAppNavigation } from '../navigation/hooks';

interface ReadinessPillProps {
  item: 'location' | 'microphone' | 'contacts';
  isReady: boolean;
  onPress?: () => void;
}

function ReadinessPill({ item, isReady, onPress }: ReadinessPillProps): ReactElement {
  const { t } = useTranslation('home');
  const state = isReady ? 'ready' : 'missing';
  return (
    <View style={styles.cell}>
      <Pill
        testID={`readiness-${item}-${state}`}
        label={t(`readiness.${item}.${state}`)}
        tone={isReady ? 'primary' : 'warning'}
        icon={isReady ? Check : Plus}
        isTall
        onPress={onPress}
      />
    </View>
  );
}

function PermissionPill({ name }: { name: 'location' | 'microphone' }): ReactElement | null {
  const { status, request } = usePermission(name);
  if (status === null) return null;
  const requestPermission = (): void => {
    request().catch((error: unknown) => logError(`Requesting permission ${name}`, error));
  };
  const isReady = status === 'granted';
  return <ReadinessPill item={name} isReady={isReady} onPress={isReady ? undefined : requestPermission} />;
}

/** What an alert would include right now. Each missing item is the button that fixes it. */
export function Readiness(): ReactElement {
  const navigation = useAppNavigation();
  const hasContacts = useContacts().contacts.some((contact) => contact.notifyOnPanic);
  return (
    <View style={styles.row}>
      <PermissionPill name="location" />
      <PermissionPill name="microphone" />
      <ReadinessPill item="contacts" isReady={hasContacts} onPress={() => navigation.navigate('Contacts')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.sm,
    marginBottom: -spacing.xs,
  },
  cell: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
});
