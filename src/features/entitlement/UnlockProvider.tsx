import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";

import { useShowToast } from "@/components/shared";
import { recordPurchase, startTrial, TRIAL_DAY_COUNT } from "@/domain/entitlement";
import { useServices, useStores } from "@/stores";

import { deduplicateRequest, requestUnlock } from "./requestUnlock";

type StoreAction = "buy" | "restore";

interface Unlock {
  readonly pendingAction: StoreAction | null;
  readonly isStoreUnavailable: boolean;
  readonly sendStoreRequest: (action: StoreAction) => Promise<void>;
  readonly beginTrial: () => void;
}

const UnlockContext = createContext<(Unlock & { clearStoreError: () => void }) | null>(null);

/** Holds the one request to the store, which outlives the screen or sheet that sent it. */
export function UnlockProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const { billingStore, clock } = useServices();
  const showToast = useShowToast();
  const [pendingAction, setPendingAction] = useState<StoreAction | null>(null);
  const [isStoreUnavailable, setIsStoreUnavailable] = useState(false);
  // A second tap can arrive before the busy state has rendered.
  const isPendingRef = useRef(false);
  // The store may still have a purchase open after the timeout, so a retry waits for that one.
  const [storeRequests] = useState(() => ({
    buy: deduplicateRequest(() => billingStore.buy()),
    restore: () => billingStore.restore(),
  }));

  function applyPurchase(token: string): void {
    stores.updateEntitlement((entitlement) => recordPurchase(entitlement, token));
    setIsStoreUnavailable(false);
    showToast({ message: t("entitlement.unlocked") });
  }

  async function sendStoreRequest(action: StoreAction): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setPendingAction(action);
    setIsStoreUnavailable(false);
    const status = await requestUnlock(storeRequests[action], applyPurchase);
    isPendingRef.current = false;
    setPendingAction(null);
    setIsStoreUnavailable(status === "unavailable");
  }

  function beginTrial(): void {
    stores.updateEntitlement((entitlement) => startTrial(entitlement, clock.now()));
    showToast({ message: t("entitlement.trialStarted", { count: TRIAL_DAY_COUNT }) });
  }

  const clearStoreError = useCallback(() => setIsStoreUnavailable(false), []);

  return (
    <UnlockContext
      value={{ pendingAction, isStoreUnavailable, sendStoreRequest, beginTrial, clearStoreError }}
    >
      {children}
    </UnlockContext>
  );
}

/** The three ways to unlock the full version: the trial, a purchase and a restored purchase. */
export function useUnlock(): Unlock {
  const unlock = useContext(UnlockContext);
  if (!unlock) throw new Error("useUnlock must be called inside UnlockProvider.");
  const { clearStoreError } = unlock;
  // An error is not shown again on the next screen that offers the purchase.
  useEffect(() => clearStoreError, [clearStoreError]);
  return unlock;
}
