import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, shadows, spacing } from '../theme';
import { DividedScrollView } from './DividedScrollView';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useScreenSize } from './use-screen-size';

interface SheetProps {
  testID: string;
  isVisible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
}

export function Sheet({
  testID,
  isVisible,
  title,
  onClose,
  children,
  footer,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isShort } = useScreenSize();
  if (!isVisible) return null;
  return (
    <Overlay testID={testID} label={title} onClose={onClose}>
      <View testID={testID} style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <Text
            role="heading"
            variant="heading"
            maxFontSizeMultiplier={isShort ? 1.25 : undefined}
            style={styles.title}
          >
            {title}
          </Text>
          <IconButton
            testID={`${testID}-close`}
            variant="plain"
            icon={X}
            label={t('actions.close')}
            onPress={onClose}
          />
        </View>
        <DividedScrollView hasFooter={Boolean(footer)} contentContainerStyle={styles.content}>
          {children}
        </DividedScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    marginTop: 'auto',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.background,
    ...shadows.raised,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
    paddingTop: spacing.md,
  },
  title: { flex: 1 },
  content: { gap: spacing.lg, padding: spacing.xl, paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
