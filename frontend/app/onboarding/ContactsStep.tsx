import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { EmergencyCall } from '../../src/components/EmergencyCall';
import { Hero } from '../../src/components/Hero';
import { useContacts } from '../../src/contacts/use-contacts';
import { ContactList } from '../contacts/ContactList';
import { StepScreen, type StepProps } from './StepScreen';

export function ContactsStep({ onBack, onContinue }: StepProps): ReactElement {
  const { t } = useTranslation('contacts');
  const { t: tCommon } = useTranslation();
  const hasContacts = useContacts().contacts.length > 0;
  return (
    <StepScreen
      testID="onboarding-contacts"
      onBack={onBack}
      footer={
        <Button
          testID="onboarding-continue"
          variant={hasContacts ? 'primary' : 'text'}
          label={tCommon(hasContacts ? 'actions.continue' : 'actions.skip')}
          onPress={onContinue}
        />
      }
    >
      <Hero icon={Users} title={t('question')} message={t('introduction')} />
      <ContactList />
      <Banner tone="neutral" message={t('advice')} />
      <EmergencyCall variant="link" />
    </StepScreen>
  );
}
