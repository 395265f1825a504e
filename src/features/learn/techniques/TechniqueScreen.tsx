import { type ReactNode, useState } from "react";

import { TECHNIQUES } from "@/domain/practice/techniques";

import { Practice } from "../practice/Practice";
import { MaterialForm } from "./MaterialForm";
import { TechniqueOverview } from "./TechniqueOverview";

type Stage = "overview" | "form" | "samplePractice" | "ownPractice";

export function TechniqueScreen({ route }: ScreenProps<"Technique">): ReactNode {
  const [stage, setStage] = useState<Stage>("overview");
  const [ownText, setOwnText] = useState("");
  const { techniqueId } = route.params;
  const technique = TECHNIQUES.find(({ id }) => id === techniqueId);
  if (!technique) throw new RangeError(`No technique has the techniqueId "${techniqueId}".`);

  if (stage === "overview") {
    return (
      <TechniqueOverview
        technique={technique}
        onUseSample={() => setStage("samplePractice")}
        onUseOwnText={() => setStage("form")}
      />
    );
  }
  if (stage === "form") {
    return (
      <MaterialForm
        technique={technique}
        initialText={ownText}
        onSubmit={(text) => {
          setOwnText(text);
          setStage("ownPractice");
        }}
      />
    );
  }
  return (
    <Practice
      technique={technique}
      ownText={stage === "ownPractice" ? ownText : null}
      onEditMaterial={() => setStage("form")}
    />
  );
}
