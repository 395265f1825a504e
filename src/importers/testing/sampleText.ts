const SENTENCES = [
  "A river carries sand from the hills and drops it where the current slows.",
  "Over many years the sand builds a bank, and grass takes root on it.",
  "The surveyor at the café said, “Measure the bank twice a year.”",
  "Her notes show that it grows fastest after the spring floods.",
  "Nobody in the village had expected the channel to move so far east.",
  "When the old bridge stood over dry ground, they built another one.",
  "That bridge is still in use, though the water is leaving it too.",
];
const SENTENCES_PER_PARAGRAPH = 5;
const PARAGRAPHS_PER_CHAPTER = 60;

export interface SampleChapter {
  readonly title: string;
  readonly paragraphs: string[];
}

/** Returns chapters of about `wordCount` words in all. The numbers keep it from compressing away. */
export function createSampleChapters(wordCount: number): SampleChapter[] {
  const chapters: SampleChapter[] = [];
  for (let index = 0, remainingCount = wordCount; remainingCount > 0; index += 1) {
    if (index % PARAGRAPHS_PER_CHAPTER === 0) {
      chapters.push({ title: `Chapter ${chapters.length + 1}`, paragraphs: [] });
    }
    const sentences = Array.from(
      { length: SENTENCES_PER_PARAGRAPH },
      (_, offset) => SENTENCES[(index * 3 + offset * (1 + (index % 5))) % SENTENCES.length],
    );
    const paragraph = `${sentences.join(" ")} The gauge read ${(index * 7919) % 10007} that day.`;
    chapters.at(-1)!.paragraphs.push(paragraph);
    remainingCount -= paragraph.split(" ").length;
  }
  return chapters;
}
