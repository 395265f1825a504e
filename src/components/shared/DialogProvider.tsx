import { createContext, type ReactNode, useCallback, useContext, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconCircle, type IconName, Sheet } from "../primitives";
import { ButtonPair } from "./ButtonPair";
import { Message } from "./Message";

interface DialogOptions {
  readonly title: string;
  readonly message?: string;
  readonly icon?: IconName;
  readonly confirmLabel: string;
  /** Defaults to "Cancel"; null leaves only the confirm button. */
  readonly cancelLabel?: string | null;
  readonly isDestructive?: boolean;
  /** Draws `icon` in the error tone, as `isDestructive` does. */
  readonly isError?: boolean;
}

/** Resolves to true when the user confirms, and to false on any dismissal. */
type ShowDialog = (options: DialogOptions) => Promise<boolean>;

const DialogContext = createContext<ShowDialog | null>(null);

export function DialogProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<DialogOptions | null>(null);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(null);

  const showDialog = useCallback<ShowDialog>((options) => {
    resolveRef.current?.(false);
    setDialog(options);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  function closeDialog(isConfirmed: boolean): void {
    setDialog(null);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <DialogContext value={showDialog}>
      {children}
      <Sheet
        isOpen={dialog !== null}
        onClose={() => closeDialog(false)}
        label={dialog?.title ?? ""}
      >
        {dialog && (
          <Message
            picture={
              dialog.icon && (
                <IconCircle
                  icon={dialog.icon}
                  tone={dialog.isDestructive || dialog.isError ? "unclear" : "primary"}
                />
              )
            }
            title={dialog.title}
            message={dialog.message}
          >
            <ButtonPair
              main={{
                label: dialog.confirmLabel,
                variant: dialog.isDestructive ? "destructive" : "primary",
                onPress: () => closeDialog(true),
              }}
              alternative={
                dialog.cancelLabel === null
                  ? undefined
                  : {
                      label: dialog.cancelLabel ?? t("common.cancel"),
                      onPress: () => closeDialog(false),
                    }
              }
            />
          </Message>
        )}
      </Sheet>
    </DialogContext>
  );
}

export function useShowDialog(): ShowDialog {
  const showDialog = useContext(DialogContext);
  if (!showDialog) throw new Error("useShowDialog must be called inside DialogProvider.");
  return showDialog;
}
