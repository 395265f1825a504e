import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, Sheet, Text } from "@/components/primitives";

interface SettingSheetProps {
  readonly title: string;
  readonly isOpen: boolean;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** A titled sheet whose controls apply at once, so that it needs only a Done button. */
export function SettingSheet({ title, isOpen, onClose, children }: SettingSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={title}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
      <Button label={t("common.done")} onPress={onClose} />
    </Sheet>
  );
}
