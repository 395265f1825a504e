import type { ReactNode } from "react";

import { Screen, ScreenHeader } from "@/components/shared";
import { StudyLoadState } from "@/features/highlights";
import { useStudy } from "@/stores";

import { ReviewFlow } from "./ReviewFlow";

export function ReviewScreen({ route, navigation }: ScreenProps<"Review">): ReactNode {
  const { documentId, isPractice = false } = route.params;
  const study = useStudy(documentId);
  if (!study) {
    return (
      <Screen header={<ScreenHeader leading="close" />}>
        <StudyLoadState documentId={documentId} />
      </Screen>
    );
  }
  return (
    <ReviewFlow
      key={`${documentId}:${isPractice}`}
      documentId={documentId}
      study={study}
      isPractice={isPractice}
      onPractise={() => navigation.setParams({ isPractice: true })}
    />
  );
}
