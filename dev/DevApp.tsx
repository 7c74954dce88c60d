import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { App } from '../App';
import { AppText } from '../src/components/AppText';
import { IconButton } from '../src/components/controls/Button';
import { Touchable } from '../src/components/controls/Touchable';
import { PaletteProvider } from '../src/context/theme';
import { DARK_PALETTE, RADIUS, SPACE } from '../src/theme';
import type { DevTools } from './devTools';
import { DevPanel } from './panel/DevPanel';
import { NotificationOverlay } from './reminders/NotificationOverlay';

const PHONE_WIDTH = 390;
const PANEL_WIDTH = 380;

interface DevAppProps {
  devTools: DevTools;
  /** Gives the app the whole window at any width, for tablet layouts. */
  fillsWindow?: boolean;
}

/** The app at a phone's width with the dev panel beside it; a narrow window folds the panel away. */
export function DevApp({ devTools, fillsWindow }: DevAppProps) {
  const { width } = useWindowDimensions();
  const isWide = !fillsWindow && width >= PHONE_WIDTH + PANEL_WIDTH + 3 * SPACE.lg;
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  return (
    <View style={[styles.root, isWide && styles.wideRoot]}>
      <View style={isWide ? styles.phoneFrame : styles.fill}>
        <App services={devTools.services} />
        <NotificationOverlay devTools={devTools} />
      </View>
      <PaletteProvider preference="dark">
        {isWide || isPanelOpen ? (
          <View
            role="complementary"
            aria-label="Dev panel"
            style={isWide ? styles.sidePanel : styles.overlayPanel}
          >
            <ScrollView contentContainerStyle={styles.panelContent}>
              <View style={styles.panelHeader}>
                <AppText variant="heading">Dev panel</AppText>
                {!isWide && (
                  <IconButton
                    icon="close"
                    label="Close dev panel"
                    onPress={() => setIsPanelOpen(false)}
                  />
                )}
              </View>
              <DevPanel devTools={devTools} />
            </ScrollView>
          </View>
        ) : (
          <View role="complementary" aria-label="Dev panel" style={styles.handleFrame}>
            <Touchable
              label="Open dev panel"
              onPress={() => setIsPanelOpen(true)}
              style={styles.handleTouchArea}
            >
              <View style={styles.handle} />
            </Touchable>
          </View>
        )}
      </PaletteProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, flexDirection: 'row', backgroundColor: '#0B0C0D' },
  wideRoot: { alignItems: 'center', justifyContent: 'center', gap: SPACE.lg, padding: SPACE.lg },
  fill: { flex: 1 },
  phoneFrame: {
    width: PHONE_WIDTH,
    height: '100%',
    maxHeight: 844,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  sidePanel: { width: PANEL_WIDTH, height: '100%', maxHeight: 844 },
  overlayPanel: {
    position: 'absolute',
    inset: 0,
    paddingTop: SPACE.xxl,
    backgroundColor: DARK_PALETTE.page,
  },
  panelContent: { gap: SPACE.lg, padding: SPACE.lg },
  panelHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  handleFrame: { position: 'absolute', top: '45%', right: 0 },
  handleTouchArea: { alignItems: 'flex-end', width: 14, paddingVertical: SPACE.sm },
  handle: {
    width: 5,
    height: 48,
    borderTopLeftRadius: 5,
    borderBottomLeftRadius: 5,
    backgroundColor: DARK_PALETTE.textQuiet,
    opacity: 0.5,
  },
});
