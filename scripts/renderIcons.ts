/** Draws the app icon, the splash images and the notification icon into assets/images. */
import { chromium } from "@playwright/test";

import { COLORS } from "@/theme/tokens/colors";

import { findChromium } from "./findChromium";

const { light, dark } = COLORS;

interface IconSpec {
  readonly fileName: string;
  readonly pixelSize: number;
  /** Width of the visible square, in the units of the 124-unit wide book. */
  readonly viewSize: number;
  readonly background?: string;
  readonly page: string;
  readonly line: string;
  readonly mark: string;
  readonly dot: string;
}

const ON_TEAL = { page: light.background, line: "#B9C6C3", mark: light.primary, dot: dark.pivot };

const ICON_SPECS: readonly IconSpec[] = [
  { fileName: "icon.png", pixelSize: 1024, viewSize: 176, background: light.primary, ...ON_TEAL },
  { fileName: "adaptive-icon.png", pixelSize: 1024, viewSize: 260, ...ON_TEAL },
  {
    fileName: "splash-icon.png",
    pixelSize: 512,
    viewSize: 176,
    page: light.primary,
    line: "#6FB0AB",
    mark: light.background,
    dot: light.pivot,
  },
  {
    fileName: "splash-icon-dark.png",
    pixelSize: 512,
    viewSize: 176,
    page: dark.primary,
    line: "#2F8A82",
    mark: dark.background,
    dot: dark.pivot,
  },
  {
    fileName: "notification-icon.png",
    pixelSize: 96,
    viewSize: 136,
    page: "white",
    line: "white",
    mark: "white",
    dot: "white",
  },
];

function drawIcon({ viewSize, background, page, line, mark, dot }: IconSpec): string {
  const viewBox = `${72 - viewSize / 2} ${70 - viewSize / 2} ${viewSize} ${viewSize}`;
  return `<svg viewBox="${viewBox}" stroke-linecap="round" stroke-linejoin="round"
      style="position:fixed;inset:0;background:${background ?? "none"}">
    <path d="M68 47C51 37 32 36 12 40V113C32 109 51 110 68 120ZM76 47C93 37 112 36 132 40V113C112 109 93 110 76 120Z"
      fill="${page}" stroke="${page}" stroke-width="4"/>
    <path d="M23 58Q41 55 57 63M23 75Q41 72 57 80M23 92Q41 89 57 97M87 63Q103 55 121 58M87 97Q103 89 121 92"
      fill="none" stroke="${line}" stroke-width="3.5"/>
    <path d="M88 80Q103 72 120 75" fill="none" stroke="${mark}" stroke-width="8"/>
    <circle cx="72" cy="24" r="8" fill="${dot}"/>
  </svg>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const spec of ICON_SPECS) {
    await page.setViewportSize({ width: spec.pixelSize, height: spec.pixelSize });
    await page.setContent(drawIcon(spec));
    await page.screenshot({ path: `assets/images/${spec.fileName}`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
