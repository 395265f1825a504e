import { createContext, useContext } from "react";

import type { Technique } from "@/domain/practice/techniques";

interface PracticeSession {
  readonly technique: Technique;
  readonly isSample: boolean;
  /** Ends the practice and opens the form for the user's own list or passage. */
  readonly onEditMaterial: () => void;
}

export const PracticeContext = createContext<PracticeSession | null>(null);

export function usePractice(): PracticeSession {
  const session = useContext(PracticeContext);
  if (!session) throw new Error("usePractice must be called inside Practice.");
  return session;
}
