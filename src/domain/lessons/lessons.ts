import { z } from "zod";

import lessonsJson from "@assets/content/lessons.json";

import type { Library } from "../library/types";
import { EVIDENCE_RATINGS } from "./evidence";

const lessonSchema = z.strictObject({
  id: z.string().min(1),
  title: z.string().min(1),
  evidence: z.enum(EVIDENCE_RATINGS),
  /** Paragraphs, separated by a blank line. */
  body: z.string().min(1),
  tryNow: z.string().min(1),
  /** Where the evidence is weak. */
  limits: z.string().min(1),
  /** What is known for people with ADHD. */
  adhd: z.string().min(1),
  sources: z.array(z.string().min(1)).min(1),
});

export type Lesson = z.infer<typeof lessonSchema>;

export const LESSONS: readonly Lesson[] = z.array(lessonSchema).parse(lessonsJson);

export function getLessonParagraphs(lesson: Lesson): string[] {
  return lesson.body.split("\n\n");
}

export function markLessonRead(library: Library, lessonId: string): Library {
  if (library.readLessonIds.includes(lessonId)) return library;
  return { ...library, readLessonIds: [...library.readLessonIds, lessonId] };
}
