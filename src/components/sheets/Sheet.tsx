import { type ReactNode, useContext, useEffect, useId, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../context/layout';
import { useMotion } from '../../context/motion';
import { createThemedStyles } from '../../context/theme';
import { MAX_HEADER_FONT_SCALE, RADIUS, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { ColorDot } from '../ColorDot';
import { IconButton } from '../controls/Button';
import { useKeyboardInset } from '../useKeyboardInset';
import { SheetBody, type SheetBodyProps } from './SheetBody';
import { SheetActiveContext, useRegisterOpenSheet } from './SheetHost';
import { useDismissKeys } from './useDismissKeys';

const ENTER_DISTANCE = 80;
const DISMISS_DRAG_DISTANCE = 80;

interface SheetProps extends SheetBodyProps {
  title: string;
  subtitle?: string | null;
  dotColor?: string;
  /** Controls before the close button. */
  actions?: ReactNode;
  /** Stays in view below the scrolling body and above the keyboard. */
  footer?: ReactNode;
  /** Called for the close button, the backdrop, a downward drag, Back and Escape. */
  onClose(): void;
}

/** A bottom sheet, or a centred dialog on a wide window. Use it as a route or in a `SheetPortal`. */
export function Sheet({
  title,
  subtitle,
  dotColor,
  actions,
  footer,
  onClose,
  ...bodyProps
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardInset = useKeyboardInset();
  const { isWide } = useLayout();
  const motion = useMotion();
  const viewId = useId();
  const isActive = useContext(SheetActiveContext);
  const [translateY] = useState(() => new Animated.Value(isWide ? SPACE.lg : ENTER_DISTANCE));

  useRegisterOpenSheet(isActive);
  useDismissKeys(viewId, isActive, onClose);

  // Otherwise the keyboard keeps typing into a field that this sheet covers.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, []);

  useEffect(() => {
    Animated.timing(translateY, { ...motion, toValue: 0 }).start();
  }, [motion, translateY]);

  const dragGesture = usePanGesture({
    enabled: !isWide,
    disableReanimated: true,
    activeOffsetY: SPACE.md,
    onUpdate: event => translateY.setValue(Math.max(0, event.translationY)),
    onDeactivate: event => {
      Animated.timing(translateY, { ...motion, toValue: 0 }).start();
      if (!event.canceled && event.translationY > DISMISS_DRAG_DISTANCE) {
        onClose();
      }
    },
  });

  const framePadding = {
    paddingTop: insets.top + SPACE.lg,
    paddingBottom: keyboardInset + (isWide ? insets.bottom : 0),
  };

  return (
    <View style={StyleSheet.absoluteFill}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => onClose()}
        style={styles.backdrop}
      />
      <View style={[styles.frame, isWide && styles.wideFrame, framePadding]}>
        <Animated.View
          id={viewId}
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isWide ? styles.widePanel : { paddingBottom: insets.bottom + SPACE.lg },
            { transform: [{ translateY }] },
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              {!isWide && <View style={styles.handle} />}
              <View style={styles.header}>
                <View style={styles.titles}>
                  <View style={styles.titleRow}>
                    {dotColor ? <ColorDot color={dotColor} size={10} /> : null}
                    <AppText
                      role="heading"
                      variant="heading"
                      numberOfLines={3}
                      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                      style={styles.title}
                    >
                      {title}
                    </AppText>
                  </View>
                  {subtitle ? (
                    <AppText
                      variant="caption"
                      tone="quiet"
                      numberOfLines={2}
                      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                    >
                      {subtitle}
                    </AppText>
                  ) : null}
                </View>
                {actions}
                <IconButton
                  icon="close"
                  label={t('common.close')}
                  tone="quiet"
                  isPlain
                  onPress={onClose}
                />
              </View>
            </View>
          </GestureDetector>
          <SheetBody {...bodyProps} />
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: palette.backdrop, cursor: 'auto' },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  wideFrame: { alignItems: 'center', justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.card,
  },
  widePanel: {
    width: 460,
    marginBottom: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.lg,
    borderRadius: RADIUS.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.textQuiet,
    opacity: 0.5,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.xs,
  },
  titles: { flex: 1, paddingVertical: SPACE.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { flex: 1 },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
}));
