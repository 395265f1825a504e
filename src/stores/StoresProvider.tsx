import { createContext, type ReactElement, type ReactNode, useContext, useEffect } from "react";
import { useStore } from "zustand";

import type { Services } from "@/services/types";

import type { Stores } from "./createStores";
import { runAfterPaint } from "./runAfterPaint";

const StoresContext = createContext<Stores | null>(null);

interface StoresProviderProps {
  readonly stores: Stores;
  readonly children: ReactNode;
}

/** Loads `stores` and keeps their time current. Children render during the load too. */
export function StoresProvider({ stores, children }: StoresProviderProps): ReactElement {
  const isReady = useStore(stores.state.loadStatus, (status) => status === "ready");

  useEffect(() => {
    void stores.load();
    return stores.startMonitoring();
  }, [stores]);

  useEffect(() => {
    if (isReady) return runAfterPaint(stores.removeOrphans);
  }, [stores, isReady]);

  return <StoresContext value={stores}>{children}</StoresContext>;
}

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error("useStores must be called inside a StoresProvider.");
  return stores;
}

export function useServices(): Services {
  return useStores().services;
}
