export type ThemeName = "light" | "sepia" | "dark";

/** A background with the text colour that is legible on it. */
export interface ColorPair {
  readonly fill: string;
  readonly text: string;
}

/** The four highlight tags name their own tones, which badges, grades and banners reuse. */
export type Tone = "primary" | "neutral" | "definition" | "date" | "keypoint" | "unclear";

export interface Colors {
  readonly background: string;
  readonly surface: string;
  readonly fill: string;
  readonly divider: string;
  readonly text: string;
  readonly textSecondary: string;
  readonly primary: string;
  readonly onPrimary: string;
  readonly primaryTint: string;
  readonly selection: string;
  readonly pivot: string;
  readonly error: string;
  readonly onError: string;
}

export const COLORS: Record<ThemeName, Colors> = {
  light: {
    background: "#FAF9F6",
    surface: "#FFFFFF",
    fill: "#EFEDE7",
    divider: "#E4E1DA",
    text: "#1B2021",
    textSecondary: "#565E60",
    primary: "#08736D",
    onPrimary: "#FFFFFF",
    primaryTint: "#DFF0ED",
    selection: "#B3D2CE",
    pivot: "#C63D28",
    error: "#B3263A",
    onError: "#FFFFFF",
  },
  sepia: {
    background: "#F4ECDB",
    surface: "#FBF6EA",
    fill: "#E9DFC9",
    divider: "#DFD3B9",
    text: "#33291C",
    textSecondary: "#655843",
    primary: "#0A6A64",
    onPrimary: "#FFFFFF",
    primaryTint: "#DAE6D8",
    selection: "#B0C7B8",
    pivot: "#B23621",
    error: "#B3263A",
    onError: "#FFFFFF",
  },
  dark: {
    background: "#16191A",
    surface: "#212526",
    fill: "#2B3031",
    divider: "#323839",
    text: "#ECEEEC",
    textSecondary: "#A5ADAE",
    primary: "#62D0C5",
    onPrimary: "#06211F",
    primaryTint: "#173634",
    selection: "#2C5753",
    pivot: "#FF8A73",
    error: "#FF97A3",
    onError: "#2E070C",
  },
};

const LIGHT_TAG_COLORS = {
  definition: { fill: "#D3E7FA", text: "#18538A" },
  date: { fill: "#FBE6AE", text: "#6E4B00" },
  keypoint: { fill: "#D4EECF", text: "#235F27" },
  unclear: { fill: "#FAD9DE", text: "#98243B" },
};

const DARK_TAG_COLORS = {
  definition: { fill: "#1E3A55", text: "#A9D1F7" },
  date: { fill: "#4A3B12", text: "#F3D489" },
  keypoint: { fill: "#224226", text: "#AEE0A9" },
  unclear: { fill: "#50252D", text: "#F7B3BF" },
};

export function getTones(themeName: ThemeName): Record<Tone, ColorPair> {
  const colors = COLORS[themeName];
  return {
    primary: { fill: colors.primaryTint, text: colors.primary },
    neutral: { fill: colors.fill, text: colors.textSecondary },
    ...(themeName === "dark" ? DARK_TAG_COLORS : LIGHT_TAG_COLORS),
  };
}

export const COVER_COLORS = ["#17655F", "#9A4A32", "#3D5687", "#6B5488", "#7A5C1E"] as const;
export const ON_COVER_COLOR = "#FFFFFF";
