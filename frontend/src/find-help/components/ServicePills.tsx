import BadgeCheck from 'lucide-react-native/icons/badge-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ServicePoint } from '../../api/generated';
import { Pill } from '../../components/Pill';

export function ServicePills({ service }: { service: ServicePoint }): ReactElement {
  const { t } = useTranslation('findHelp');
  const isShelter = service.category === 'shelter';
  return (
    <View style={styles.pills}>
      {service.verified ? (
        <Pill icon={BadgeCheck} label={t('service.verified')} />
      ) : (
        <Pill tone="neutral" label={t('service.notVerified')} />
      )}
      {isShelter && <Pill tone="warning" icon={EyeOff} label={t('service.addressPrivate')} />}
      {!isShelter && service.phone === null && <Pill tone="neutral" label={t('service.phoneUnknown')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
