import { PortalHost, PortalProvider } from "@gorhom/portal";
import { createContext, type ReactNode, useContext, useEffect, useId, useState } from "react";
import { StyleSheet, View } from "react-native";
import { createStore, type StoreApi, useStore } from "zustand";

/** Ids of the open sheets, from bottom to top. */
type SheetStack = StoreApi<readonly string[]>;

const SheetStackContext = createContext<SheetStack | null>(null);

function useSheetStack(): SheetStack {
  const stack = useContext(SheetStackContext);
  if (!stack) throw new Error("Sheet and SheetHost must be rendered inside SheetProvider.");
  return stack;
}

export function SheetProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const [stack] = useState<SheetStack>(() => createStore<readonly string[]>(() => []));
  return (
    <SheetStackContext value={stack}>
      <PortalProvider shouldAddRootHost={false}>{children}</PortalProvider>
    </SheetStackContext>
  );
}

/**
 * Draws sheets above `children`, which are hidden from screen readers while one is open. The
 * content of a sheet receives the contexts above this component, not those above its `Sheet`.
 */
export function SheetHost({ children }: { readonly children: ReactNode }): ReactNode {
  const hasOpenSheet = useHasOpenSheet();
  return (
    <>
      <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.content}>
        {children}
      </View>
      <PortalHost name="root" />
    </>
  );
}

export function useHasOpenSheet(): boolean {
  return useStore(useSheetStack(), (sheetIds) => sheetIds.length > 0);
}

/** Keeps a sheet on the stack while `isOpen`, and returns whether it is the top one. */
export function useIsTopSheet(isOpen: boolean): boolean {
  const stack = useSheetStack();
  const sheetId = useId();
  useEffect(() => {
    if (!isOpen) return;
    stack.setState((sheetIds) => [...sheetIds, sheetId], true);
    return () => stack.setState((sheetIds) => sheetIds.filter((id) => id !== sheetId), true);
  }, [isOpen, sheetId, stack]);
  return useStore(stack, (sheetIds) => sheetIds[sheetIds.length - 1] === sheetId);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
