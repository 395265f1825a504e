export const shadows = {
  control: "0 1px 3px rgba(0, 0, 0, 0.16)",
  card: "0 6px 20px rgba(0, 0, 0, 0.07)",
  overlay: "0 0 28px rgba(0, 0, 0, 0.18)",
} as const;
