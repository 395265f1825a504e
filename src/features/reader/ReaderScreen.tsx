import type { ReactNode } from "react";

import { Screen, ScreenHeader } from "@/components/shared";
import { useDocument } from "@/stores";

import { TextLoadError } from "./loading/TextLoadError";
import { TextSkeleton } from "./loading/TextSkeleton";
import { useTextPosition } from "./loading/useTextPosition";
import { ReadingView } from "./ReadingView";

export function ReaderScreen({ route: { params } }: ScreenProps<"Reader">): ReactNode {
  const metadata = useDocument(params.documentId);
  const state = useTextPosition(params.documentId, params.startWordIndex);
  if (state.status === "ready") return <ReadingView params={params} position={state.position} />;

  return (
    <Screen isScrollable={false} header={<ScreenHeader title={metadata?.title} />}>
      {state.status === "loading" ? <TextSkeleton /> : <TextLoadError onRetry={state.retry} />}
    </Screen>
  );
}
