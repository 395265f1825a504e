import { z } from "zod";

import techniquesJson from "@assets/content/techniques.json";

import { EVIDENCE_RATINGS } from "../lessons/evidence";

const techniqueSchema = z.strictObject({
  id: z.enum(["loci", "acronym", "chunking", "story", "pegwords", "fading"]),
  title: z.string().min(1),
  summary: z.string().min(1),
  evidence: z.enum(EVIDENCE_RATINGS),
  steps: z.array(z.string().min(1)).min(1),
  /** What studies found, and their limits. */
  research: z.string().min(1),
  sources: z.array(z.string().min(1)).min(1),
  /** `text` has the format of the user's own input: one item a line, or a passage. */
  sample: z.strictObject({ title: z.string().min(1), text: z.string().min(1) }),
});

export type Technique = z.infer<typeof techniqueSchema>;
export type TechniqueId = Technique["id"];

export const TECHNIQUES: readonly Technique[] = z.array(techniqueSchema).parse(techniquesJson);
