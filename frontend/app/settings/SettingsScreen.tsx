import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { Screen } from '../../src/components/Screen';
import { SectionHeading } from '../../src/components/SectionHeading';
import { formatPhoneNumber } from '../../src/contacts/phone-number';
import { LANGUAGE_NAMES } from '../../src/i18n/languages';
import { usePreferences } from '../../src/settings/hooks';
import { useAppSelector } from '../../src/store/hooks';
import { useAppNavigation } from '../navigation/hooks';
import { EarlierVaultNotice } from '../tabs/EarlierVaultNotice';
import { LanguageSheet } from './LanguageSheet';
import { NameSheet } from './NameSheet';
import { AlertsSection, HidingSection, SecuritySection } from './SettingsSections';
import { SignOutDialog } from './SignOutDialog';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const { displayName, language } = usePreferences();
  const phone = useAppSelector((state) => state.account.phone);
  const [overlay, setOverlay] = useState<'name' | 'language' | 'sign-out' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  return (
    <Screen testID="settings-screen" title={t('title')}>
      <EarlierVaultNotice />
      <ListCard>
        <ListRow
          testID="settings-name"
          icon={UserRound}
          title={displayName || t('name.empty')}
          subtitle={phone === null ? undefined : formatPhoneNumber(phone)}
          onPress={() => setOverlay('name')}
        />
        <ListRow
          testID="settings-language"
          icon={Languages}
          title={t('language')}
          subtitle={LANGUAGE_NAMES[language]}
          onPress={() => setOverlay('language')}
        />
      </ListCard>
      <AlertsSection />
      <SecuritySection />
      <HidingSection />
      <SectionHeading>{t('sections.data')}</SectionHeading>
      <ListCard>
        <ListRow
          testID="settings-export"
          icon={Download}
          title={t('export.title')}
          onPress={() => navigation.navigate('DataExport')}
        />
        <ListRow
          testID="settings-privacy"
          icon={FileText}
          title={t('privacy.title')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
        <ListRow
          testID="settings-about"
          icon={Info}
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
      <ListCard>
        <ListRow
          testID="settings-sign-out"
          icon={LogOut}
          tone="neutral"
          title={t('signOut.title')}
          onPress={() => setOverlay('sign-out')}
        />
        <ListRow
          testID="settings-delete-account"
          icon={Trash2}
          tone="danger"
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
      {overlay === 'name' && <NameSheet onClose={closeOverlay} />}
      {overlay === 'language' && <LanguageSheet onClose={closeOverlay} />}
      {overlay === 'sign-out' && <SignOutDialog onClose={closeOverlay} />}
    </Screen>
  );
}
