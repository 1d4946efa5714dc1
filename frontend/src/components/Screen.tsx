import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  useCallback,
  useContext,
  useEffect,
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../theme';
import { DividedScrollView } from './DividedScrollView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollToTopContext } from './scroll-to-top';
import { useScreenSize } from './use-screen-size';

interface ScreenProps extends ScreenHeaderProps {
  testID: string;
  children: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False for a screen that renders its own virtualised list. */
  isScrollable?: boolean;
  isPadded?: boolean;
}

export function Screen({
  testID,
  children,
  footer,
  isScrollable = true,
  isPadded = true,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const { isShort, hasLargeText } = useScreenSize();
  // A fixed footer with large text would cover most of a short screen.
  const isFooterScrolled = isScrollable && isShort && hasLargeText;
  const hasFixedFooter = Boolean(footer) && !isFooterScrolled;
  const contentStyle = [styles.content, isPadded && styles.padded];
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollToTop = useCallback(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, []);
  // React reuses one scroll view for consecutive steps of a flow, and each step starts at its top.
  useEffect(scrollToTop, [scrollToTop, testID]);

  return (
    <View
      testID={testID}
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScreenHeader {...headerProps} />
        {isScrollable ? (
          <DividedScrollView
            ref={scrollRef}
            hasFooter={hasFixedFooter}
            style={styles.fill}
            contentContainerStyle={[contentStyle, styles.scrollContent]}
          >
            <ScrollToTopContext value={scrollToTop}>{children}</ScrollToTopContext>
            {isFooterScrolled && footer ? <View style={styles.scrolledFooter}>{footer}</View> : null}
          </DividedScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {hasFixedFooter && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: { gap: spacing.lg, paddingTop: spacing.xs },
  padded: { paddingHorizontal: spacing.xl },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.xl },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  scrolledFooter: { gap: spacing.sm, marginTop: 'auto' },
});
