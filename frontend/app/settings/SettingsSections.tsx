import { useMutation } from '@tanstack/react-query';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Calculator from 'lucide-react-native/icons/calculator';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import DoorOpen from 'lucide-react-native/icons/door-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShieldHalf from 'lucide-react-native/icons/shield-half';
import Siren from 'lucide-react-native/icons/siren';
import Users from 'lucide-react-native/icons/users';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Banner } from '../../src/components/Banner';
import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { SectionHeading } from '../../src/components/SectionHeading';
import { SwitchRow } from '../../src/components/SwitchRow';
import { MAX_CONTACT_COUNT } from '../../src/contacts/slice';
import { useContacts } from '../../src/contacts/use-contacts';
import { useHasUnsyncedPreferences, usePreferences, usePreferencesUpdate } from '../../src/settings/hooks';
import { EMERGENCY_PROFILE_RECORD } from '../../src/settings/records';
import { useVault, useVaultRecords, useVaultState } from '../../src/vault/hooks';
import { useAppNavigation } from '../navigation/hooks';
import { MutationError } from './MutationError';

export function AlertsSection(): ReactElement {
  const { t } = useTranslation('settings');
  const { t: tAlerts } = useTranslation('alerts');
  const { t: tContacts } = useTranslation('contacts');
  const navigation = useAppNavigation();
  const { contacts } = useContacts();
  const hasProfile = useVaultRecords(EMERGENCY_PROFILE_RECORD).records.some(({ profile }) =>
    Object.values(profile).some((answer) => answer !== null && answer !== ''),
  );
  const { isLocationSecret } = usePreferences();
  const update = usePreferencesUpdate();
  const hasUnsyncedPreferences = useHasUnsyncedPreferences();

  return (
    <>
      <SectionHeading>{t('sections.alerts')}</SectionHeading>
      <ListCard>
        <ListRow
          testID="settings-contacts"
          icon={Users}
          title={tContacts('title')}
          subtitle={t('contactCount', { total: contacts.length, limit: MAX_CONTACT_COUNT })}
          onPress={() => navigation.navigate('Contacts')}
        />
        <ListRow
          testID="settings-emergency-profile"
          icon={ClipboardPlus}
          title={t('profile.title')}
          subtitle={t(hasProfile ? 'profile.filled' : 'profile.empty')}
          onPress={() => navigation.navigate('EmergencyProfile')}
        />
        <SwitchRow
          testID="settings-location-secret"
          icon={MapPinOff}
          title={t('locationSecret.title')}
          subtitle={t('locationSecret.detail')}
          value={isLocationSecret}
          onValueChange={(value) => update.mutate({ isLocationSecret: value })}
        />
        <ListRow
          testID="settings-practice"
          icon={Siren}
          title={tAlerts('practice.entry')}
          subtitle={tAlerts('practice.entryDetail')}
          onPress={() => navigation.navigate('PracticeIntro')}
        />
        {Platform.OS !== 'ios' && (
          <ListRow
            testID="settings-battery"
            icon={BatteryCharging}
            title={tAlerts('battery.title')}
            onPress={() => navigation.navigate('BatteryGuidance')}
          />
        )}
      </ListCard>
      <MutationError error={update.error} />
      {hasUnsyncedPreferences && (
        <Banner testID="preferences-unsynced" tone="neutral" icon={CloudUpload} message={t('unsynced')} />
      )}
    </>
  );
}

export function SecuritySection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const vault = useVault();
  const { isWifiOnly, isRecoveryCodeConfirmed, hasPendingKeyChange } = useVaultState();
  const wifiUpdate = useMutation({ mutationFn: (value: boolean) => vault.backup.setWifiOnly(value) });

  return (
    <>
      <SectionHeading>{t('sections.security')}</SectionHeading>
      <ListCard>
        <ListRow
          testID="settings-change-pin"
          icon={LockKeyhole}
          title={t('pin.title')}
          onPress={() => navigation.navigate('ChangePin')}
        />
        {/* This row says neither what the PIN is for nor whether it is set: somebody may be watching. */}
        <ListRow
          testID="settings-duress-pin"
          icon={ShieldHalf}
          title={t('duress.title')}
          onPress={() => navigation.navigate('DuressPin')}
        />
        <ListRow
          testID="settings-recovery-code"
          icon={KeyRound}
          tone={isRecoveryCodeConfirmed ? 'primary' : 'warning'}
          title={t('recovery.title')}
          subtitle={t(isRecoveryCodeConfirmed ? 'recovery.saved' : 'recovery.unsaved')}
          onPress={() => navigation.navigate('ManageRecoveryCode')}
        />
        <SwitchRow
          testID="settings-wifi-only"
          icon={Wifi}
          title={t('wifiOnly.title')}
          subtitle={t('wifiOnly.detail')}
          value={isWifiOnly}
          onValueChange={(value) => wifiUpdate.mutate(value)}
        />
      </ListCard>
      <MutationError error={wifiUpdate.error} />
      {hasPendingKeyChange && (
        <Banner testID="key-change-pending" tone="warning" message={t('pin.backupPending')} />
      )}
    </>
  );
}

export function HidingSection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const { isDisguised } = usePreferences();
  return (
    <>
      <SectionHeading>{t('sections.hiding')}</SectionHeading>
      <ListCard>
        <ListRow
          testID="settings-quick-exit"
          icon={DoorOpen}
          title={t('practice.title')}
          subtitle={t('practice.detail')}
          onPress={() => navigation.navigate('QuickExitPractice')}
        />
        <ListRow
          testID="settings-disguise"
          icon={Calculator}
          title={t('disguise.title')}
          subtitle={t(isDisguised ? 'on' : 'off')}
          onPress={() => navigation.navigate('Disguise')}
        />
      </ListCard>
    </>
  );
}
