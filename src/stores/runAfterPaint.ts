import type { Unsubscribe } from "@/services/types";

/** Runs `task` after the next frame, since an effect can run before its screen is painted. */
export function runAfterPaint(task: () => void): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => {
    timer = setTimeout(task, 0);
  });
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}
