import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, IconCircle, playHaptic } from "@/components/primitives";
import type { LocusId, Placement } from "@/domain/practice/loci";

import { FooterForm } from "../FooterForm";
import { Instruction } from "../Instruction";
import { PracticeFrame } from "../PracticeFrame";
import type { ListEncoderProps, RecallPrompt } from "../types";
import { LOCUS_ICONS } from "./locusIcons";
import { RouteMap } from "./RouteMap";

/** The user builds a route by leaving each item at a locus of their choice. */
export function LociEncoder({ items, onComplete }: ListEncoderProps): ReactNode {
  const { t } = useTranslation("translation", { keyPrefix: "learn.practice" });
  const [placements, setPlacements] = useState<readonly Placement[]>([]);
  const [selectedId, setSelectedId] = useState<LocusId | null>(null);
  const [scene, setScene] = useState("");
  const item = items[placements.length];
  const frameProps = {
    stage: "prepare",
    stepIndex: placements.length,
    fraction: placements.length / items.length,
    hasTypedText: scene !== "" || placements.some((placement) => placement.scene !== ""),
  } as const;

  function createPrompt(placement: Placement): RecallPrompt {
    const { locusId } = placement;
    return {
      item: placement.item,
      scene: placement.scene,
      question: t("loci.question", { location: t(`loci.locations.${locusId}`) }),
      cue: t(`loci.names.${locusId}`),
      picture: <IconCircle icon={LOCUS_ICONS[locusId]} />,
    };
  }

  if (item === undefined) {
    const startRecall = (): void => onComplete(placements.map(createPrompt));
    return (
      <PracticeFrame
        {...frameProps}
        footer={<Button label={t("startRecall")} onPress={startRecall} />}
      >
        <Instruction title={t("loci.review")} help={t("loci.reviewHelp")} />
        <RouteMap placements={placements} selectedId={null} />
      </PracticeFrame>
    );
  }

  const route = selectedId
    ? [...placements, { item, locusId: selectedId, scene: scene.trim() }]
    : placements;

  function confirmPlacement(): void {
    setPlacements(route);
    setSelectedId(null);
    setScene("");
  }

  const footer = selectedId && (
    <FooterForm
      label={t("loci.sceneLabel")}
      value={scene}
      onChangeText={setScene}
      submitLabel={t("loci.place")}
      onSubmit={confirmPlacement}
    />
  );

  return (
    <PracticeFrame {...frameProps} footer={footer}>
      <Instruction
        title={
          selectedId
            ? t("loci.picture", { item, location: t(`loci.locations.${selectedId}`) })
            : t("loci.choose", { item })
        }
        help={t(selectedId ? "loci.pictureHelp" : "loci.chooseHelp")}
        position={t("position", { number: placements.length + 1, total: items.length })}
      />
      <RouteMap
        placements={route}
        selectedId={selectedId}
        onSelect={(locusId) => {
          playHaptic();
          setSelectedId(locusId);
        }}
      />
    </PracticeFrame>
  );
}
