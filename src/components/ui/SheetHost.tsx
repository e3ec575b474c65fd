import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { create } from 'zustand';
import { Column } from './Flex';

const useOpenSheetCount = create(() => 0);

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  useOpenSheetCount.setState(count => count + 1);
  return () => useOpenSheetCount.setState(count => count - 1);
}

/** Draws sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: PropsWithChildren) {
  const isCovered = useOpenSheetCount(count => count > 0);

  return (
    <BottomSheetModalProvider>
      <Column
        flex
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      >
        {children}
      </Column>
    </BottomSheetModalProvider>
  );
}
