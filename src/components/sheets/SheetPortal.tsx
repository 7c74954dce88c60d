import { type ReactNode, useContext } from 'react';
import { SheetActiveContext, usePortal } from './SheetHost';

/**
 * Shows a sheet that is not a route: `{isOpen && <SheetPortal><MySheet /></SheetPortal>}`.
 * It is hidden while another route has focus. The content has no route context, and the state of
 * its text inputs must live inside it, because props from outside arrive one render late.
 */
export function SheetPortal({ children }: { children: ReactNode }) {
  usePortal(children, useContext(SheetActiveContext));
  return null;
}
