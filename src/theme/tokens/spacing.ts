export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  screen: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radii = { badge: 6, button: 12, card: 16, sheet: 24, round: 999 } as const;

export const sizes = { touchTarget: 44, button: 52, header: 52, maxColumnWidth: 640 } as const;

export const MOTION_DURATION_MS = 200;
