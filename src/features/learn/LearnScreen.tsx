import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";

import { SegmentedControl } from "@/components/primitives";
import { Screen, TabHeader } from "@/components/shared";

import { LessonList } from "./lessons/LessonList";
import { ReadingLinks } from "./ReadingLinks";
import { TechniqueDisclaimer } from "./techniques/TechniqueDisclaimer";
import { TechniqueList } from "./techniques/TechniqueList";

const SECTIONS = ["lessons", "techniques"] as const;

export function LearnScreen(): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>("lessons");
  const [hasSeenDisclaimer, setHasSeenDisclaimer] = useState(false);
  const scrollRef = useRef<ScrollView>(null);

  function showTechniques(): void {
    setHasSeenDisclaimer(true);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen scrollRef={scrollRef} header={<TabHeader title={t("learn.title")} />}>
      <SegmentedControl
        label={t("learn.sectionLabel")}
        options={SECTIONS.map((value) => ({ value, label: t(`learn.sections.${value}`) }))}
        value={section}
        onChange={setSection}
      />
      {section === "lessons" && (
        <>
          <LessonList />
          <ReadingLinks />
        </>
      )}
      {section === "techniques" &&
        (hasSeenDisclaimer ? (
          <TechniqueList />
        ) : (
          <TechniqueDisclaimer onContinue={showTechniques} />
        ))}
    </Screen>
  );
}
