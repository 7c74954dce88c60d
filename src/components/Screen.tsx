import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, usePalette } from '../context/theme';
import { useGoBack } from '../context/useGoBack';
import { MAX_HEADER_FONT_SCALE, MIN_TOUCH_SIZE, SPACE } from '../theme';
import { AppText } from './AppText';
import { BodyScrollView } from './BodyScrollView';
import { ColorDot } from './ColorDot';
import { IconButton } from './controls/Button';
import { Touchable } from './controls/Touchable';
import { CornerGlow } from './CornerGlow';
import { Icon } from './icons/Icon';

const MAX_CONTENT_WIDTH = { column: 720, panes: 1280 };

interface ScreenFrameProps {
  /** `panes` lets grids and two-pane layouts use more of a wide window. */
  width?: keyof typeof MAX_CONTENT_WIDTH;
  /** When false, `children` fill the body without padding and do their own scrolling. */
  isScrollable?: boolean;
  /** Stays in view below the body and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

function ScreenFrame({
  header,
  hasTabBar,
  width = 'column',
  isScrollable = true,
  footer,
  children,
}: ScreenFrameProps & { header: ReactNode; hasTabBar: boolean }) {
  const styles = useStyles();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const column = [styles.column, { maxWidth: MAX_CONTENT_WIDTH[width] }];
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };
  return (
    <View role="main" style={[styles.page, safeArea]}>
      <View style={styles.glow}>
        <CornerGlow color={palette.action} corner="topLeft" opacity={0.2} />
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[column, styles.header]}>{header}</View>
        {isScrollable ? (
          <BodyScrollView contentContainerStyle={[column, styles.content]}>
            {children}
          </BodyScrollView>
        ) : (
          <View style={[column, styles.fill]}>{children}</View>
        )}
        {footer ? <View style={[column, styles.footer]}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

interface TitledScreenProps extends ScreenFrameProps {
  title: string;
  /** Controls at the end of the header. */
  actions?: ReactNode;
}

interface TabScreenProps extends TitledScreenProps {
  subtitle?: string;
  /** Makes the titles a button, marked with a chevron. */
  titleAction?: { label: string; onPress(): void };
}

/** The frame of a tab: a large title with a subtitle. */
export function TabScreen({
  title,
  subtitle,
  titleAction,
  actions,
  ...frameProps
}: TabScreenProps) {
  const styles = useStyles();
  const titles = (
    <>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {title}
      </AppText>
      <View style={styles.subtitleRow}>
        {subtitle ? (
          <AppText tone="quiet" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE} style={styles.shrink}>
            {subtitle}
          </AppText>
        ) : null}
        {titleAction && <Icon name="chevronDown" size={16} tone="action" />}
      </View>
    </>
  );
  const header = (
    <>
      {titleAction ? (
        <Touchable {...titleAction} style={styles.tabTitle}>
          {titles}
        </Touchable>
      ) : (
        <View style={styles.tabTitle}>{titles}</View>
      )}
      {actions}
    </>
  );
  return <ScreenFrame {...frameProps} header={header} hasTabBar />;
}

/** The frame of a pushed screen: a back button and a centred title. */
export function StackScreen({
  title,
  dotColor,
  actions,
  ...frameProps
}: TitledScreenProps & { dotColor?: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const goBack = useGoBack();
  const header = (
    <>
      <IconButton icon="chevronLeft" label={t('common.back')} onPress={goBack} />
      <View style={styles.stackTitle}>
        {dotColor ? <ColorDot color={dotColor} size={10} /> : null}
        <AppText
          role="heading"
          variant="subheading"
          isCentered
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.shrink}
        >
          {title}
        </AppText>
      </View>
      <View style={styles.stackActions}>{actions}</View>
    </>
  );
  return <ScreenFrame {...frameProps} header={header} hasTabBar={false} />;
}

const useStyles = createThemedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  glow: { position: 'absolute', top: 0, left: 0, width: 320, height: 280 },
  column: { width: '100%', alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.md,
  },
  tabTitle: { flex: 1 },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  stackTitle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  stackActions: { flexDirection: 'row', gap: SPACE.sm, minWidth: MIN_TOUCH_SIZE },
  content: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xxl },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
}));
