import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Divider } from "@/components/primitives";
import { MenuSheet } from "@/components/shared";
import { NoiseControls, NoiseNoteSheet } from "@/features/audio";
import { useDocument } from "@/stores";

import { ContentsSheet } from "./contents/ContentsSheet";
import { LookSheet } from "./look/LookSheet";
import { SearchSheet } from "./search/SearchSheet";
import type { ReadingSession } from "./session/ReadingSession";
import type { ReadingSettings } from "./session/useReadingSettings";
import { useOpenOriginal } from "./useOpenOriginal";

export type ReaderSheetName = "contents" | "look" | "menu" | "search" | "noiseNote";

interface ReaderSheetsProps {
  readonly session: ReadingSession;
  readonly settings: ReadingSettings;
  readonly openSheet: ReaderSheetName | null;
  readonly onOpenSheetChange: (name: ReaderSheetName | null) => void;
}

/** The sheets that the toolbar and its menu open. */
export function ReaderSheets({
  session,
  settings,
  openSheet,
  onOpenSheetChange,
}: ReaderSheetsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { documentId, player } = session;
  const openOriginal = useOpenOriginal(documentId);
  const metadata = useDocument(documentId);
  // Follows the position only while the contents are open, so that playback renders nothing here.
  const currentWordIndex = useStore(player.store, (state) =>
    openSheet === "contents" ? state.wordIndex : 0,
  );

  function closeSheet(): void {
    onOpenSheetChange(null);
  }

  const menuItems = [
    {
      icon: "search-outline",
      title: t("reader.menu.search"),
      onPress: () => onOpenSheetChange("search"),
    },
    {
      icon: "bookmarks-outline",
      title: t("common.highlights"),
      onPress: () => navigation.navigate("Highlights", { documentId }),
    },
  ] as const;
  const originalItem =
    openOriginal &&
    ({
      icon: "open-outline",
      title: t("reader.menu.openOriginal"),
      onPress: openOriginal,
    } as const);

  return (
    <>
      <LookSheet
        isOpen={openSheet === "look"}
        onClose={closeSheet}
        mode={settings.mode}
        isLineLocked={settings.isLineLocked}
        onModeChange={settings.selectMode}
      />
      <ContentsSheet
        isOpen={openSheet === "contents"}
        onClose={closeSheet}
        documentId={documentId}
        text={player.text}
        currentWordIndex={currentWordIndex}
        onSelect={session.jumpTo}
      />
      <SearchSheet
        isOpen={openSheet === "search"}
        onClose={closeSheet}
        text={player.text}
        onSelect={({ start, end }) => session.jumpTo(start, end)}
      />
      <MenuSheet
        isOpen={openSheet === "menu"}
        onClose={closeSheet}
        title={metadata?.title ?? ""}
        items={originalItem ? [...menuItems, originalItem] : menuItems}
      >
        <Divider />
        <NoiseControls onOpenNote={() => onOpenSheetChange("noiseNote")} />
      </MenuSheet>
      <NoiseNoteSheet
        isOpen={openSheet === "noiseNote"}
        onClose={() => onOpenSheetChange("menu")}
      />
    </>
  );
}
