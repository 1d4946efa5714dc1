import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { IconButton } from './IconButton';
import { QuickExitButton } from './QuickExitButton';
import { Text } from './Text';
import { useScreenSize } from './use-screen-size';

export interface ScreenHeaderProps {
  title?: string;
  /** Rendered in place of the title. */
  headerLeft?: ReactNode;
  /** Rendered before the quick-exit button. */
  headerRight?: ReactNode;
  /** Replaces the default action, which pops the stack. */
  onBack?: () => void;
  hasBackButton?: boolean;
}

function usePopAction(): (() => void) | undefined {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const state = navigation?.getState();
  const canPop = state?.type === 'stack' && state.routes[0]?.key !== route?.key;
  return canPop ? () => navigation?.goBack() : undefined;
}

export function ScreenHeader({
  title,
  headerLeft,
  headerRight,
  onBack,
  hasBackButton = true,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useScreenSize();
  const popScreen = usePopAction();
  const goBack = hasBackButton ? (onBack ?? popScreen) : undefined;
  const rootTitleVariant = isNarrow ? 'title' : 'display';
  return (
    <View style={styles.header}>
      {goBack && (
        <View style={styles.actions}>
          <IconButton testID="header-back" icon={ChevronLeft} label={t('actions.back')} onPress={goBack} />
        </View>
      )}
      <View style={styles.title}>
        {headerLeft ??
          (title ? (
            <Text
              role="heading"
              variant={goBack ? 'heading' : rootTitleVariant}
              maxFontSizeMultiplier={isNarrow ? 1.1 : 1.25}
            >
              {title}
            </Text>
          ) : null)}
      </View>
      <View style={styles.actions}>
        {headerRight}
        <QuickExitButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', gap: spacing.sm },
});
