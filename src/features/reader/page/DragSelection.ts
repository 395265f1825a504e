import type { WordRange } from "@/domain/document";
import type { WordBox } from "@/domain/pacing";

import type { WordSurface } from "../text";
import { findNearestBoxIndex, getEdgeScrollSpeed, type Point } from "./geometry";
import type { PageScroller } from "./PageScroller";

/** A finger that starts near an edge scrolls only after it has moved this far towards that edge. */
const MIN_SCROLL_TRAVEL = 12;
/** After a stall, one frame scrolls no further than it would in this time. */
const MAX_FRAME_MS = 50;

/** A touch, with `x` and `y` relative to the page's content and `absoluteY` to the window. */
interface Touch extends Point {
  readonly absoluteY: number;
}

interface Drag {
  readonly boxes: readonly WordBox[];
  readonly anchorBoxIndex: number;
  readonly color: string;
  /** Where the finger went down, relative to the viewport. */
  readonly startViewportY: number;
  x: number;
  travelY: number;
  /** Kept here because scroll events arrive a frame or more after `scrollTo`. */
  scrollOffset: number;
  frameId: number;
}

/** Selects whole words under a finger, and scrolls the page while the finger is near an edge. */
export class DragSelection {
  private touchDown: Touch = { x: 0, y: 0, absoluteY: 0 };
  private drag: Drag | null = null;

  constructor(
    private readonly surface: WordSurface,
    private readonly scroller: PageScroller,
    private readonly pageRange: WordRange,
  ) {}

  isActive(): boolean {
    return this.drag !== null;
  }

  /** Called at every touch-down, including those that become a scroll, so it measures nothing. */
  recordTouchDown({ x, y, absoluteY }: Touch): void {
    this.touchDown = { x, y, absoluteY };
  }

  start(touch: Touch, color: string): void {
    this.stop();
    const boxes = this.surface.measureRange(this.pageRange);
    const scrollOffset = this.scroller.getOffset();
    this.drag = {
      boxes,
      anchorBoxIndex: findNearestBoxIndex(boxes, this.touchDown),
      color,
      startViewportY: this.touchDown.y - scrollOffset,
      x: touch.x,
      travelY: 0,
      scrollOffset,
      frameId: requestAnimationFrame((timeMs) => this.scrollAtEdge(timeMs, timeMs)),
    };
    this.move(touch);
  }

  move(touch: Touch): void {
    if (!this.drag) return;
    this.drag.x = touch.x;
    this.drag.travelY = touch.absoluteY - this.touchDown.absoluteY;
    this.updateMark(this.drag);
  }

  /** Ends the drag, removes its mark and returns the range that was selected. */
  stop(): WordRange | null {
    if (!this.drag) return null;
    cancelAnimationFrame(this.drag.frameId);
    this.drag = null;
    const range = this.surface.markStore.getState().dragMark?.range ?? null;
    this.surface.markStore.setState({ dragMark: null });
    return range;
  }

  /** A finger at rest sends no events, so the edges are checked on every frame. */
  private scrollAtEdge(timeMs: number, previousTimeMs: number): void {
    const { drag, scroller } = this;
    if (!drag) return;
    drag.frameId = requestAnimationFrame((nextTimeMs) => this.scrollAtEdge(nextTimeMs, timeMs));

    const viewportY = drag.startViewportY + drag.travelY;
    const speed = getEdgeScrollSpeed(viewportY, scroller.getViewportHeight());
    if (Math.sign(speed) * drag.travelY < MIN_SCROLL_TRAVEL) return;
    const distance = speed * Math.min(timeMs - previousTimeMs, MAX_FRAME_MS);
    drag.scrollOffset = scroller.dragTo(drag.scrollOffset + distance);
    this.updateMark(drag);
  }

  private updateMark(drag: Drag): void {
    const y = drag.startViewportY + drag.travelY + drag.scrollOffset;
    const boxIndex = findNearestBoxIndex(drag.boxes, { x: drag.x, y });
    const range = {
      start: this.pageRange.start + Math.min(boxIndex, drag.anchorBoxIndex),
      end: this.pageRange.start + Math.max(boxIndex, drag.anchorBoxIndex) + 1,
    };
    const previous = this.surface.markStore.getState().dragMark?.range;
    if (previous?.start === range.start && previous.end === range.end) return;
    this.surface.markStore.setState({
      dragMark: { range, color: drag.color, coversTrailingSpace: true },
    });
  }
}
