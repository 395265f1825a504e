import { type ReactNode, useEffect, useEffectEvent, useState } from "react";

import { Skeleton } from "@/components/primitives";
import type { DocumentText } from "@/domain/document";
import { useServices } from "@/stores";

import { TextLoadError } from "../loading/TextLoadError";
import { Player } from "../playback/Player";
import { SpotDisplay } from "./SpotDisplay";

interface SpotPassageProps {
  /** Prose without tables, code or figures, since nothing here would show them. */
  readonly text: DocumentText;
  readonly wpm: number;
  readonly isPlaying: boolean;
  readonly onFinish: () => void;
}

/** Plays `text` from its start in the Spot display, with no controls and no saved progress. */
export function SpotPassage({ text, wpm, isPlaying, onFinish }: SpotPassageProps): ReactNode {
  const { clock } = useServices();
  const [player, setPlayer] = useState<Player | null>(null);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const handleFinish = useEffectEvent(onFinish);

  useEffect(() => {
    if (hasLoadFailed) return;
    text.loadPage(0).then(
      (page) => setPlayer(new Player({ text, page, wordIndex: 0, clock })),
      () => setHasLoadFailed(true),
    );
  }, [text, clock, hasLoadFailed]);

  useEffect(() => {
    if (isPlaying) player?.play();
    else player?.pause();
  }, [player, isPlaying]);

  useEffect(
    () =>
      player?.store.subscribe(({ stop }, previous) => {
        if (stop?.kind === "textEnd" && stop !== previous.stop) handleFinish();
      }),
    [player],
  );

  if (hasLoadFailed) return <TextLoadError onRetry={() => setHasLoadFailed(false)} />;
  return player ? <SpotDisplay player={player} wpm={wpm} /> : <Skeleton lineCount={1} />;
}
