import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
} from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "@/components/primitives";
import { canUseFeature, type FeatureRequest, getTier } from "@/domain/entitlement";
import { useEntitlement, useLibrary, useNow, useStores } from "@/stores";

import { UnlockProvider } from "./UnlockProvider";
import { UpgradePrompt } from "./UpgradePrompt";

interface PendingRequest {
  readonly request: FeatureRequest;
  readonly onAllowed: () => void;
  readonly onDeclined?: () => void;
}

interface FeatureAccess {
  readonly canUse: (request: FeatureRequest) => boolean;
  /**
   * Calls `onAllowed` at once when `request` is allowed. Otherwise opens the upgrade prompt, and
   * calls `onAllowed` after an unlock or `onDeclined` after a dismissal.
   */
  readonly requireFeature: (
    request: FeatureRequest,
    onAllowed: () => void,
    onDeclined?: () => void,
  ) => void;
}

const FeatureAccessContext = createContext<FeatureAccess | null>(null);

export function EntitlementProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const entitlement = useEntitlement();
  const documents = useLibrary((library) => library.documents);
  const now = useNow();
  const [pending, setPending] = useState<PendingRequest | null>(null);
  const [granted, setGranted] = useState<PendingRequest | null>(null);

  const canUse = useCallback(
    (request: FeatureRequest) => canUseFeature(request, { entitlement, documents, now }),
    [entitlement, documents, now],
  );

  const access = useMemo<FeatureAccess>(
    () => ({
      canUse,
      requireFeature(request, onAllowed, onDeclined) {
        // Read from the stores, because a caller may hold this function across an await.
        const context = {
          entitlement: stores.getEntitlement(),
          documents: stores.getLibrary().documents,
          now: stores.services.clock.now(),
        };
        if (canUseFeature(request, context)) onAllowed();
        else setPending({ request, onAllowed, onDeclined });
      },
    }),
    [canUse, stores],
  );

  if (pending && canUse(pending.request)) {
    setGranted(pending);
    setPending(null);
  }
  useEffect(() => {
    granted?.onAllowed();
  }, [granted]);

  function declinePrompt(): void {
    pending?.onDeclined?.();
    setPending(null);
  }

  return (
    <FeatureAccessContext value={access}>
      <UnlockProvider>
        {children}
        <Sheet
          isOpen={pending !== null}
          onClose={declinePrompt}
          label={pending ? t(`entitlement.prompt.${pending.request.feature}.title`) : ""}
        >
          {pending && (
            <UpgradePrompt
              request={pending.request}
              canStartTrial={getTier(entitlement, now) === "free"}
              onClose={declinePrompt}
            />
          )}
        </Sheet>
      </UnlockProvider>
    </FeatureAccessContext>
  );
}

export function useFeatureAccess(): FeatureAccess {
  const access = useContext(FeatureAccessContext);
  if (!access) throw new Error("useFeatureAccess must be called inside EntitlementProvider.");
  return access;
}
