import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import { useEffect, useRef, useState, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '../theme';
import { Button } from './Button';
import { DividedScrollView } from './DividedScrollView';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useScreenSize } from './use-screen-size';

interface DialogProps {
  testID: string;
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** Cancel is always in view. Confirm scrolls with the message, so no warning can be skipped unseen. */
export function Dialog({
  testID,
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactElement | null {
  const { t } = useTranslation();
  const { isShort, isNarrow } = useScreenSize();
  const [hasContentBelow, setHasContentBelow] = useState(false);
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const hasConfirmedRef = useRef(false);
  useEffect(() => {
    hasConfirmedRef.current = false;
  }, [isVisible]);
  const padding = isNarrow ? spacing.lg : spacing.xxl;
  if (!isVisible) return null;
  return (
    <Overlay testID={testID} label={title} onClose={onCancel}>
      <View style={[styles.frame, isShort && styles.shortFrame]}>
        <View testID={testID} style={styles.dialog}>
          <DividedScrollView
            ref={scrollViewRef}
            persistentScrollbar
            hasFooter
            onContentBelowChange={setHasContentBelow}
            // An error banner appears above Confirm, and would push both out of view.
            onContentSizeChange={() => {
              if (hasConfirmedRef.current) scrollViewRef.current?.scrollToEnd({ animated: false });
            }}
            contentContainerStyle={[styles.content, { paddingHorizontal: padding, paddingTop: padding }]}
          >
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text color="textMuted">{message}</Text>
            {children}
            <Button
              testID={`${testID}-confirm`}
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              isLoading={isLoading}
              onPress={() => {
                hasConfirmedRef.current = true;
                onConfirm();
              }}
              style={styles.confirm}
            />
          </DividedScrollView>
          {hasContentBelow && (
            <View testID={`${testID}-scroll-hint`} aria-hidden style={styles.scrollHint}>
              <ChevronsDown size={sizes.icon} color={colors.primary} />
            </View>
          )}
          <Button
            testID={`${testID}-cancel`}
            variant="secondary"
            label={cancelLabel ?? t('actions.cancel')}
            isDisabled={isLoading}
            onPress={onCancel}
            style={{ marginTop: spacing.sm, marginHorizontal: padding, marginBottom: padding }}
          />
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingBottom: 56,
    pointerEvents: 'box-none',
  },
  shortFrame: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  dialog: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
  content: { gap: spacing.sm },
  // Its margins cancel its height, so that it overlaps the divider and does not resize the scroll view.
  scrollHint: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: spacing.xxl,
    marginTop: -spacing.xl,
    marginBottom: -spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
    pointerEvents: 'none',
  },
  confirm: { marginTop: spacing.md },
});
