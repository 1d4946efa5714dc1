import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAlertContacts } from '../../src/alerts/use-alert-contacts';
import { Pill } from '../../src/components/Pill';
import { usePermission } from '../../src/permissions/use-permission';
import { logError } from '../../src/runtime/log-error';
import { sizes, spacing } from '../../src/theme';
import { useVaultState } from '../../src/vault/hooks';
import { useAppNavigation } from '../navigation/hooks';

const PILL_STYLES = {
  ready: { labelKey: 'ready', tone: 'primary', icon: Check },
  missing: { labelKey: 'missing', tone: 'warning', icon: Plus },
  locked: { labelKey: 'ready', tone: 'neutral', icon: Lock },
} as const;

interface ReadinessPillProps {
  item: 'location' | 'microphone' | 'contacts';
  state: keyof typeof PILL_STYLES;
  onPress?: () => void;
}

function ReadinessPill({ item, state, onPress }: ReadinessPillProps): ReactElement {
  const { t } = useTranslation('home');
  const { labelKey, tone, icon } = PILL_STYLES[state];
  return (
    <View style={styles.cell}>
      <Pill
        testID={`readiness-${item}-${state}`}
        label={t(`readiness.${item}.${labelKey}`)}
        tone={tone}
        icon={icon}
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
  return (
    <ReadinessPill
      item={name}
      state={isReady ? 'ready' : 'missing'}
      onPress={isReady ? undefined : requestPermission}
    />
  );
}

/** What an alert would include right now. Each missing item is the button that fixes it. */
export function Readiness(): ReactElement {
  const navigation = useAppNavigation();
  const hasContacts = useAlertContacts().length > 0;
  // A tick while locked would contradict a decoy that has no contacts.
  const presentState = useVaultState().status === 'locked' ? 'locked' : 'ready';
  return (
    <View style={styles.row}>
      <PermissionPill name="location" />
      <PermissionPill name="microphone" />
      <ReadinessPill
        item="contacts"
        state={hasContacts ? presentState : 'missing'}
        onPress={() => navigation.navigate('Contacts')}
      />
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
