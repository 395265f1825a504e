import { PortalProvider } from "@gorhom/portal";
import { createContext, type ReactNode, useContext, useEffect, useId, useState } from "react";
import { StyleSheet, View } from "react-native";
import { createStore, type StoreApi, useStore } from "zustand";

/** Ids of the open sheets, from bottom to top. */
type SheetStack = StoreApi<readonly string[]>;

const SheetStackContext = createContext<SheetStack | null>(null);

/** Draws sheets above `children`, which are hidden from screen readers while one is open. */
export function SheetHost({ children }: { readonly children: ReactNode }): ReactNode {
  const [stack] = useState<SheetStack>(() => createStore<readonly string[]>(() => []));
  const hasOpenSheet = useStore(stack, (sheetIds) => sheetIds.length > 0);
  return (
    <SheetStackContext value={stack}>
      <PortalProvider>
        <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </SheetStackContext>
  );
}

/** Keeps a sheet on the stack while `isOpen`, and returns whether it is the top one. */
export function useIsTopSheet(isOpen: boolean): boolean {
  const stack = useContext(SheetStackContext);
  if (!stack) throw new Error("Sheet must be rendered inside SheetHost.");
  const sheetId = useId();
  useEffect(() => {
    if (!isOpen) return;
    stack.setState((sheetIds) => [...sheetIds, sheetId], true);
    return () => stack.setState((sheetIds) => sheetIds.filter((id) => id !== sheetId), true);
  }, [isOpen, sheetId, stack]);
  return useStore(stack, (sheetIds) => sheetIds[sheetIds.length - 1] === sheetId);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
