import { useEffect, useState } from "react";

import { useIsScreenReaderEnabled } from "@/components/shared";

import type { Player } from "../playback/Player";

/**
 * Starts the lead-in of `player` when `isRequested` is true at mounting. A screen reader cancels
 * it, since moving words or a second voice would interrupt its description of the screen.
 */
export function useAutoPlay(player: Player, isRequested: boolean): void {
  const [wasRequested] = useState(isRequested);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

  useEffect(() => {
    if (wasRequested) player.startLeadIn();
  }, [player, wasRequested]);

  useEffect(() => {
    if (isScreenReaderEnabled) player.pause();
  }, [isScreenReaderEnabled, player]);
}
