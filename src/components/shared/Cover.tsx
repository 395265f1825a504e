import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { COVER_COLORS, fontFamilies, ON_COVER_COLOR } from "@/theme";

import { Text } from "../primitives";

const ASPECT_RATIO = 0.75;

interface CoverProps {
  readonly documentId: string;
  readonly title: string;
  readonly width?: number;
}

/** A drawn book cover: the title's initial on a colour derived from `documentId`. */
export function Cover({ documentId, title, width = 52 }: CoverProps): ReactNode {
  const codeSum = [...documentId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const backgroundColor = COVER_COLORS[codeSum % COVER_COLORS.length];
  const fontSize = width * 0.46;
  return (
    <View
      aria-hidden
      style={[styles.cover, { width, height: width / ASPECT_RATIO, backgroundColor }]}
    >
      <View style={styles.spine} />
      <Text style={[styles.initial, { fontSize, lineHeight: fontSize * 1.4 }]}>
        {getInitial(title)}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

function getInitial(title: string): string {
  return /[\p{L}\p{N}]/u.exec(title.replace(/^(the|an?) (?=\S)/i, ""))?.[0].toUpperCase() ?? "";
}

const styles = StyleSheet.create({
  cover: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: 3,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
  },
  spine: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: 0,
    width: 4,
    backgroundColor: "rgba(0, 0, 0, 0.18)",
  },
  initial: { marginBottom: 4, fontFamily: fontFamilies.serifBold, color: ON_COVER_COLOR },
  rule: {
    position: "absolute",
    bottom: "14%",
    width: "50%",
    height: 2,
    backgroundColor: "rgba(255, 255, 255, 0.5)",
  },
});
