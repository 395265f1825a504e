import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useShowDialog, useShowToast } from "@/components/shared";
import type { DocumentMetadata } from "@/domain/library/types";
import { useFeatureAccess } from "@/features/entitlement";
import type { ExternalFile } from "@/services/types";
import { useStores } from "@/stores";

import type { ImportFailure } from "./importFailure";
import { importFile, type ImportOmissions, type ImportStep } from "./importFile";

export type ImportState =
  | { readonly status: "idle" }
  | {
      readonly status: "running";
      readonly fileName: string;
      readonly step: ImportStep;
      readonly cancel: () => void;
    }
  | { readonly status: "failed"; readonly fileName: string; readonly failure: ImportFailure };

const IDLE: ImportState = { status: "idle" };

interface FileImport {
  readonly state: ImportState;
  /** Files are imported one at a time, in the order of the calls. */
  readonly enqueueFile: (file: ExternalFile) => void;
  readonly dismissFailure: () => void;
}

export function useFileImport(): FileImport {
  const { t } = useTranslation();
  const stores = useStores();
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  const showToast = useShowToast();
  const { requireFeature } = useFeatureAccess();
  const [state, setState] = useState<ImportState>(IDLE);
  const queueRef = useRef(Promise.resolve());

  async function offerToOpen({ id, title }: DocumentMetadata): Promise<void> {
    const shouldOpen = await showDialog({
      icon: "library-outline",
      title: t("import.duplicate.title"),
      message: t("import.duplicate.message", { title }),
      confirmLabel: t("import.duplicate.open"),
    });
    // Resetting also ends a session that "Open with" has interrupted.
    if (shouldOpen)
      navigation.reset({
        routes: [{ name: "Tabs" }, { name: "SessionSetup", params: { documentId: id } }],
      });
  }

  async function announceAdded(
    { title }: DocumentMetadata,
    { textlessPageCount, missingPartCount = 0 }: ImportOmissions,
  ): Promise<void> {
    const count = textlessPageCount + missingPartCount;
    const notice = textlessPageCount > 0 ? "partlyScanned" : "partlyMissing";
    if (count === 0) return showToast({ message: t("import.added", { title }) });
    await showDialog({
      icon: "alert-circle-outline",
      title: t(`import.${notice}.title`, { count }),
      message: t(`import.${notice}.message`, { title }),
      confirmLabel: t("import.acknowledge"),
      cancelLabel: null,
    });
  }

  async function runImport(file: ExternalFile): Promise<void> {
    const controller = new AbortController();
    const cancel = (): void => controller.abort();
    const onStep = (step: ImportStep): void =>
      setState({ status: "running", fileName: file.name, step, cancel });

    function requestAccess(): Promise<boolean> {
      // The progress sheet would cover a prompt that was already open. When access is immediate,
      // both updates share one render.
      setState(IDLE);
      return new Promise((resolve) => {
        function resumeImport(): void {
          onStep("opening");
          resolve(true);
        }
        requireFeature({ feature: "addDocument" }, resumeImport, () => resolve(false));
      });
    }

    onStep("opening");
    const outcome = await importFile(file, {
      stores,
      signal: controller.signal,
      onStep,
      requestAccess,
    });
    setState(
      outcome.kind === "failed"
        ? { status: "failed", fileName: file.name, failure: outcome.failure }
        : IDLE,
    );
    if (outcome.kind === "duplicate") await offerToOpen(outcome.metadata);
    if (outcome.kind === "added") await announceAdded(outcome.metadata, outcome.omissions);
  }

  return {
    state,
    enqueueFile(file) {
      queueRef.current = queueRef.current.then(() => runImport(file));
    },
    dismissFailure: () => setState(IDLE),
  };
}
