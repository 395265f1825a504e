import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Button, IconCircle, Sheet } from "@/components/primitives";
import { Message } from "@/components/shared";

import type { ReadingSession } from "../session/ReadingSession";

interface TargetSheetProps {
  readonly session: ReadingSession;
  readonly onKeepGoing: () => void;
  readonly onEnd: () => void;
}

export function TargetSheet({ session, onKeepGoing, onEnd }: TargetSheetProps): ReactNode {
  const { t } = useTranslation();
  const { player } = session;
  const isOpen = useStore(player.store, (state) => state.stop?.kind === "target");
  const reachedTarget = useStore(session.store, (state) => state.reachedTarget);
  if (!reachedTarget) return null;

  const title = t(`reader.target.title.${reachedTarget.kind}`);
  return (
    <Sheet isOpen={isOpen} onClose={player.dismissStop} label={title}>
      <Message
        picture={<IconCircle icon="checkmark" tone="keypoint" />}
        title={title}
        message={t("reader.target.message")}
      >
        <Button
          label={t("reader.target.end")}
          onPress={() => {
            player.dismissStop();
            onEnd();
          }}
        />
        <Button label={t("reader.target.keepGoing")} variant="secondary" onPress={onKeepGoing} />
      </Message>
    </Sheet>
  );
}
