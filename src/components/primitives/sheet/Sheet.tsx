import { Portal } from "@gorhom/portal";
import { type ReactNode, useEffect, useId, useState } from "react";
import { Keyboard } from "react-native";

import { MOTION_DURATION_MS } from "@/theme";

import { SheetPanel, type SheetProps } from "./SheetPanel";

/**
 * A bottom sheet. Its content mounts anew on each opening, and is rendered by `SheetHost` one
 * commit later, so the state of a text input belongs in a component inside the sheet.
 */
export function Sheet(props: SheetProps): ReactNode {
  const { isOpen } = props;
  const sheetId = useId();
  // The last open props stay on screen while the sheet slides away.
  const [lastOpenProps, setLastOpenProps] = useState<SheetProps | null>(null);
  const [wasOpen, setWasOpen] = useState(false);
  const [openCount, setOpenCount] = useState(0);
  if (isOpen && lastOpenProps !== props) setLastOpenProps(props);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) setOpenCount(openCount + 1);
  }

  // An open keyboard would cover the sheet. The portal mounts the sheet's own fields after this.
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  const isClosing = !isOpen && lastOpenProps !== null;
  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(() => setLastOpenProps(null), MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isClosing]);

  if (!lastOpenProps) return null;
  return (
    <Portal key={openCount}>
      {/* The host lists the panels of all sheets without keys of its own. */}
      <SheetPanel key={`${sheetId}-${openCount}`} {...lastOpenProps} isOpen={isOpen} />
    </Portal>
  );
}
