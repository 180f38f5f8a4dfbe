import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useId,
  useState,
} from 'react';

interface OverlayState {
  overlay?: ReactNode;
  topOutletId?: string;
  /** Returns a function that unregisters the outlet. */
  registerOutlet?: (outletId: string) => () => void;
}

const OverlayContext = createContext<OverlayState>({});

/** Shows the overlay inside a native modal, while that modal is the topmost one. */
export function OverlayOutlet() {
  const outletId = useId();
  const { overlay, topOutletId, registerOutlet } = useContext(OverlayContext);
  useEffect(() => registerOutlet?.(outletId), [outletId, registerOutlet]);
  return outletId === topOutletId ? overlay : null;
}

/** Shows `overlay` once: above `children`, or above their topmost sheet or modal. */
export function OverlayLayout({ overlay, children }: PropsWithChildren<{ overlay: ReactNode }>) {
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const registerOutlet = useCallback((outletId: string) => {
    setOutletIds(ids => [...ids, outletId]);
    return () => setOutletIds(ids => ids.filter(id => id !== outletId));
  }, []);

  return (
    <OverlayContext value={{ overlay, topOutletId: outletIds.at(-1), registerOutlet }}>
      {children}
      {outletIds.length === 0 && overlay}
    </OverlayContext>
  );
}
