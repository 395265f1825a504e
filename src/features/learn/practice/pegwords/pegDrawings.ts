import type { PegId } from "@/domain/practice/pegwords";

import type { DrawingPaths } from "../../Drawing";

export const PEG_DRAWINGS: Record<PegId, DrawingPaths> = {
  bun: {
    shapes: "M26 78C26 30 118 30 118 78ZM28 90H116Q116 106 100 106H44Q28 106 28 90Z",
    lines: "M54 60l4-3M71 54h5M88 58l4 3",
    accent: "M26 84H118",
  },
  shoe: {
    shapes: "M26 48Q44 60 60 44Q72 70 102 74Q122 78 122 98H26Z",
    lines: "M68 57l-9 7M78 66l-8 8M89 71l-6 9",
    accent: "M26 100H122",
  },
  tree: {
    shapes: "M52 88C22 88 24 54 46 52C46 18 98 18 98 52C120 54 122 88 92 88Z",
    lines: "M72 120V64M72 80L60 68M72 74L84 62",
    accent: "M50 120H94",
  },
  door: {
    shapes: "M44 24H100V120H44Z",
    lines: "M56 36H88V62H56ZM56 88H88V108H56ZM32 120H112",
    accent: "M84 75h6",
  },
  hive: {
    shapes: "M32 110C28 8 116 8 112 110Z",
    lines: "M48 48H96M38 68H106M33 88H111M62 110C62 92 82 92 82 110",
    accent: "M28 112H116M110 38h4",
  },
  sticks: {
    shapes: "M22 84L106 30L112 39L28 93ZM28 100L118 46L123 56L34 109ZM44 112L118 68L123 77L50 121Z",
    lines: "M92 39L92 22M108 86L124 92M40 72L24 68",
    accent: "M62 56L86 102",
  },
  heaven: {
    shapes: "M42 106C16 106 18 76 40 76C44 48 82 46 90 72C126 62 132 106 104 106Z",
    lines: "M30 50L38 57M114 50L106 57",
    accent: "M50 34a22 7 0 1 0 44 0a22 7 0 1 0-44 0",
  },
  gate: {
    shapes: "M26 112V42L33 34L40 42V112ZM104 112V42L111 34L118 42V112Z",
    lines: "M40 54H104M40 76H104M40 98H104",
    accent: "M44 96L100 56",
  },
  vine: {
    shapes:
      "M40 64a11 11 0 1 0 22 0a11 11 0 1 0-22 0M62 64a11 11 0 1 0 22 0a11 11 0 1 0-22 0M84 64a11 11 0 1 0 22 0a11 11 0 1 0-22 0M51 84a11 11 0 1 0 22 0a11 11 0 1 0-22 0M73 84a11 11 0 1 0 22 0a11 11 0 1 0-22 0M62 104a11 11 0 1 0 22 0a11 11 0 1 0-22 0",
    lines: "M73 53V36",
    accent: "M38 40Q56 24 73 35T108 30",
  },
  hen: {
    shapes: "M26 48Q50 76 76 66C74 30 108 30 108 50L120 56L108 62C116 116 28 122 26 48Z",
    lines: "M50 80Q66 98 84 80M62 104V120H70M80 103V120H88M96 50h0.1",
    accent: "M86 33L90 27L95 32L101 29",
  },
};
