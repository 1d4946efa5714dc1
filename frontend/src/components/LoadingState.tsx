import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Spinner } from './Spinner';
import { Text } from './Text';

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View testID="loading-state" style={styles.state}>
      <Spinner size="large" />
      <Text color="textMuted" align="center">
        {message ?? t('states.loading')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.xxl },
});
