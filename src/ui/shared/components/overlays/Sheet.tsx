import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import { MOTION_DURATION_MS } from '@ui/shared/theme';

import { SheetPanel, type SheetProps } from './SheetPanel';

/** A bottom sheet. Its children are mounted on opening, so their state starts fresh each time. */
export function Sheet(props: SheetProps): ReactNode {
  const isOpen = useIsFocused() && props.isOpen;
  // The props of the last open render stay on screen during the closing animation.
  const [visibleProps, setVisibleProps] = useState<SheetProps | null>(null);
  if (isOpen && visibleProps !== props) {
    setVisibleProps(props);
  }

  useEffect(() => {
    if (isOpen || visibleProps === null) {
      return undefined;
    }
    const timer = setTimeout(() => setVisibleProps(null), MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, visibleProps]);

  if (visibleProps === null) {
    return null;
  }
  return (
    <Portal>
      <SheetPanel {...visibleProps} isOpen={isOpen} />
    </Portal>
  );
}
