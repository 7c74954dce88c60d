import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../context/theme';
import { useCurrentToast, useShowToast } from '../context/toast';
import { useRunAction } from '../context/useRunAction';
import { RADIUS, SPACE } from '../theme';
import { AppText } from './AppText';
import { Button } from './controls/Button';
import { Icon } from './icons/Icon';
import { useIsSheetOpen } from './sheets/SheetHost';
import { useAnnouncement } from './useAnnouncement';
import { useKeyboardInset } from './useKeyboardInset';

const TIMEOUT_MS = 5000;
const ERROR_TIMEOUT_MS = 9000;
/** Clears the tab bar and a form's Save button. */
const BOTTOM_OFFSET = 80;

export function ToastHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardInset = useKeyboardInset();
  const toast = useCurrentToast();
  const showToast = useShowToast();
  const runAction = useRunAction();
  // Above an open sheet, so that Undo never lies over the keypad.
  const position = useIsSheetOpen()
    ? { top: insets.top + SPACE.md }
    : { bottom: insets.bottom + keyboardInset + BOTTOM_OFFSET };

  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timeout = setTimeout(
      () => showToast(null),
      toast.isError ? ERROR_TIMEOUT_MS : TIMEOUT_MS,
    );
    return () => clearTimeout(timeout);
  }, [showToast, toast]);

  function runUndo(): void {
    showToast(null);
    runAction(async () => toast?.undo?.());
  }

  return (
    <View role="status" style={[styles.host, position]}>
      {toast && (
        <View style={styles.toast}>
          {toast.isError && <Icon name="alert" tone="danger" />}
          <AppText style={styles.message} numberOfLines={toast.isError ? undefined : 3}>
            {toast.message}
          </AppText>
          {toast.undo && <Button label={t('common.undo')} variant="text" onPress={runUndo} />}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  host: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    width: '100%',
    maxWidth: 440,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.control,
    boxShadow: `0 4px 16px ${palette.shadow}`,
  },
  message: { flex: 1, marginVertical: SPACE.md },
}));
