import { PortalProvider } from '@gorhom/portal';
import { createContext, type ReactNode, use, useCallback, useState } from 'react';

import { Column } from '../layout/Flex';

/** Registers an open sheet, and returns the function that unregisters it. */
export const RegisterSheetContext = createContext<(() => () => void) | null>(null);

export const IsSheetOpenContext = createContext(false);

export function SheetRegistry({ children }: { children: ReactNode }): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <IsSheetOpenContext value={openSheetCount > 0}>{children}</IsSheetOpenContext>
    </RegisterSheetContext>
  );
}

/**
 * Renders sheets above `children`, which it hides from screen readers while one is open.
 * `Modal` is not used: iOS cannot present the share sheet while a `Modal` is closing, and toasts
 * would be drawn beneath it.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  return (
    <PortalProvider>
      <Column isFlexible collapsable={false} aria-hidden={use(IsSheetOpenContext)}>
        {children}
      </Column>
    </PortalProvider>
  );
}
