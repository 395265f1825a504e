import { useNavigation } from "@react-navigation/native";
import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
} from "react";
import { useTranslation } from "react-i18next";

import { useShowToast } from "@/components/shared";
import { useFeatureAccess } from "@/features/entitlement";
import { useServices } from "@/stores";

import { ImportFailureSheet } from "./ImportFailureSheet";
import { ImportProgressSheet } from "./ImportProgressSheet";
import { useFileImport } from "./useFileImport";

/** Each opens the upgrade prompt first when the user's tier has no room for another document. */
interface ImportActions {
  readonly pickFile: () => void;
  readonly openPasteScreen: () => void;
}

const ImportActionsContext = createContext<ImportActions | null>(null);

/** Imports the files that the user picks or opens with the app, and shows how each import goes. */
export function ImportProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { filePicker, incomingFiles } = useServices();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { requireFeature } = useFeatureAccess();
  const { state, enqueueFile, dismissFailure } = useFileImport();
  const isPickerOpenRef = useRef(false);

  const receiveFile = useEffectEvent(enqueueFile);
  useEffect(() => incomingFiles.subscribe((file) => receiveFile(file)), [incomingFiles]);

  async function openPicker(): Promise<void> {
    if (isPickerOpenRef.current) return;
    isPickerOpenRef.current = true;
    try {
      const file = await filePicker.pickFile();
      if (file) enqueueFile(file);
    } catch {
      showToast({ message: t("import.pickerFailed") });
    } finally {
      isPickerOpenRef.current = false;
    }
  }

  const actions: ImportActions = {
    pickFile: () => requireFeature({ feature: "addDocument" }, openPicker),
    openPasteScreen: () =>
      requireFeature({ feature: "addDocument" }, () => navigation.navigate("Paste")),
  };

  return (
    <ImportActionsContext value={actions}>
      {children}
      <ImportProgressSheet state={state} />
      <ImportFailureSheet
        state={state}
        onClose={dismissFailure}
        onPickFile={actions.pickFile}
        onPaste={actions.openPasteScreen}
      />
    </ImportActionsContext>
  );
}

export function useImportActions(): ImportActions {
  const actions = useContext(ImportActionsContext);
  if (!actions) throw new Error("useImportActions must be called inside ImportProvider.");
  return actions;
}
