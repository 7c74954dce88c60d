import {
  createContext,
  type ReactNode,
  useContext,
  useId,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../context/useRequiredContext';
import { TouchBlocker } from './TouchBlocker';

interface PortalContent {
  node: ReactNode;
  isVisible: boolean;
}

interface SheetRegistry {
  setPortal(portalId: string, content: PortalContent | null): void;
  adjustOpenCount(delta: number): void;
  blockTouches(): void;
}

const RegistryContext = createContext<SheetRegistry | null>(null);
const SheetOpenContext = createContext(false);

/** False while a route covers the sheet, which then stays mounted and ignores Back and Escape. */
export const SheetActiveContext = createContext(true);

interface SheetHostProps {
  children: ReactNode;
  /** Rendered above all sheets. */
  overlay: ReactNode;
}

/** Renders portal sheets above the navigator. iOS cannot present sibling `Modal`s, so none is used. */
export function SheetHost({ children, overlay }: SheetHostProps) {
  const [portals, setPortals] = useState<ReadonlyMap<string, PortalContent>>(new Map());
  const [openCount, setOpenCount] = useState(0);
  const [blockCount, setBlockCount] = useState(0);
  const registry = useMemo<SheetRegistry>(
    () => ({
      setPortal: (portalId, content) =>
        setPortals(previous => {
          const next = new Map(previous);
          if (content) {
            next.set(portalId, content);
          } else {
            next.delete(portalId);
          }
          return next;
        }),
      adjustOpenCount: delta => setOpenCount(count => count + delta),
      blockTouches: () => setBlockCount(count => count + 1),
    }),
    [],
  );
  const topPortalId = [...portals].findLast(([, content]) => content.isVisible)?.[0];

  return (
    <RegistryContext value={registry}>
      <View aria-hidden={topPortalId !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {[...portals].map(([portalId, { node, isVisible }]) => (
        <View
          key={portalId}
          aria-hidden={portalId !== topPortalId}
          collapsable={false}
          style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}
        >
          <SheetActiveContext value={isVisible}>{node}</SheetActiveContext>
        </View>
      ))}
      <SheetOpenContext value={openCount > 0}>{overlay}</SheetOpenContext>
      {blockCount > 0 && <TouchBlocker key={blockCount} />}
    </RegistryContext>
  );
}

export function usePortal(node: ReactNode, isVisible: boolean): void {
  const { setPortal } = useRequiredContext(RegistryContext);
  const portalId = useId();
  useLayoutEffect(
    () => setPortal(portalId, { node, isVisible }),
    [isVisible, node, portalId, setPortal],
  );
  useLayoutEffect(() => () => setPortal(portalId, null), [portalId, setPortal]);
}

export function useRegisterOpenSheet(isOpen: boolean): void {
  const { adjustOpenCount } = useRequiredContext(RegistryContext);
  useLayoutEffect(() => {
    adjustOpenCount(Number(isOpen));
    return () => adjustOpenCount(-Number(isOpen));
  }, [adjustOpenCount, isOpen]);
}

/** Keeps the second tap of a double tap from reaching a control that the closed sheet covered. */
export function useBlockTouchesOnClose(): void {
  const { blockTouches } = useRequiredContext(RegistryContext);
  useLayoutEffect(() => () => blockTouches(), [blockTouches]);
}

export function useIsSheetOpen(): boolean {
  return useContext(SheetOpenContext);
}

const styles = StyleSheet.create({ content: { flex: 1 }, hidden: { display: 'none' } });
