import { type ReactNode, useState } from "react";

import { FadingView } from "./controls/FadingView";
import { ReaderToolbar } from "./controls/ReaderToolbar";
import { ReturnOffer } from "./controls/ReturnOffer";
import { useIsLandscapePhone } from "./layoutHooks";
import { type ReaderSheetName, ReaderSheets } from "./ReaderSheets";
import type { ReadingSession } from "./session/ReadingSession";
import type { ReadingSettings } from "./session/useReadingSettings";

interface ReaderHeaderProps {
  readonly session: ReadingSession;
  readonly settings: ReadingSettings;
  readonly isVisible: boolean;
  readonly isReturnOfferFloating: boolean;
  readonly onEnd: () => void;
}

/** The toolbar and its sheets. It holds their state, so that opening one does not render the text. */
export function ReaderHeader({
  session,
  settings,
  isVisible,
  isReturnOfferFloating,
  onEnd,
}: ReaderHeaderProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<ReaderSheetName | null>(null);
  const isLandscapePhone = useIsLandscapePhone();

  function showSheet(name: ReaderSheetName): void {
    session.player.pause();
    setOpenSheet(name);
  }

  return (
    <>
      <FadingView isVisible={isVisible}>
        <ReaderToolbar
          player={session.player}
          isSpeechOn={settings.isSpeechOn}
          isSpeechLocked={settings.isSpeechLocked}
          onToggleSpeech={settings.toggleSpeech}
          onOpenSheet={showSheet}
          onEnd={onEnd}
        >
          {isLandscapePhone && <ReturnOffer session={session} placement="toolbar" />}
        </ReaderToolbar>
      </FadingView>
      {!isLandscapePhone && (
        <ReturnOffer session={session} placement={isReturnOfferFloating ? "floating" : "inline"} />
      )}
      <ReaderSheets
        session={session}
        settings={settings}
        openSheet={openSheet}
        onOpenSheetChange={setOpenSheet}
      />
    </>
  );
}
