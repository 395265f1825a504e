import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { Icon, Surface, Text, Touchable } from "@/components/primitives";
import { LOCUS_IDS, type LocusId, type Placement } from "@/domain/practice/loci";
import { createStylesHook, radii, spacing, useTheme } from "@/theme";

import { LOCUS_ICONS } from "./locusIcons";

const MARKER_SIZE = 44;
const CELL_PADDING = spacing.sm;

interface RouteMapProps {
  /** In route order. The last one may be the user's current, unconfirmed choice. */
  readonly placements: readonly Placement[];
  readonly selectedId: LocusId | null;
  /** Omitted once the route is complete. */
  readonly onSelect?: (locusId: LocusId) => void;
}

/** A grid of loci in a home, with the route drawn through those that hold an item. */
export function RouteMap({ placements, selectedId, onSelect }: RouteMapProps): ReactNode {
  const { t } = useTranslation();
  const { colors, typography, isLargeText } = useTheme();
  const styles = useStyles();
  const columnCount = isLargeText ? 2 : 3;
  const cellHeight = MARKER_SIZE + typography.caption.lineHeight + 2 * CELL_PADDING + spacing.xs;

  const routePoints = placements.map(({ locusId }) => {
    const cellIndex = LOCUS_IDS.indexOf(locusId);
    return {
      x: `${(((cellIndex % columnCount) + 0.5) / columnCount) * 100}%`,
      y: Math.floor(cellIndex / columnCount) * cellHeight + CELL_PADDING + MARKER_SIZE / 2,
    };
  });

  function renderLocus(locusId: LocusId): ReactNode {
    const name = t(`learn.practice.loci.names.${locusId}`);
    const number = placements.findIndex((placement) => placement.locusId === locusId) + 1;
    const item = placements[number - 1]?.item;
    const label =
      item === undefined ? name : t("learn.practice.loci.occupiedLabel", { number, name, item });
    const cellStyle = [
      styles.cell,
      { width: `${100 / columnCount}%`, height: cellHeight } as const,
    ];
    const content = (
      <>
        <View style={[styles.marker, item !== undefined && styles.occupiedMarker]}>
          <Icon
            name={LOCUS_ICONS[locusId]}
            color={item === undefined ? colors.textSecondary : colors.onPrimary}
          />
          {item !== undefined && (
            <Text variant="badge" color="primary" isCentered style={styles.number}>
              {number}
            </Text>
          )}
        </View>
        <Text
          variant={item === undefined ? "caption" : "badge"}
          color={item === undefined ? "textSecondary" : "primary"}
          numberOfLines={1}
          style={styles.label}
        >
          {item ?? name}
        </Text>
      </>
    );

    const isSelected = locusId === selectedId;
    if (!onSelect || (item !== undefined && !isSelected)) {
      return (
        <View key={locusId} accessible role="img" aria-label={label} style={cellStyle}>
          {content}
        </View>
      );
    }
    return (
      <Touchable
        key={locusId}
        aria-label={label}
        onPress={() => onSelect(locusId)}
        style={cellStyle}
      >
        {content}
      </Touchable>
    );
  }

  return (
    <Surface style={styles.surface}>
      <View style={styles.grid}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%">
            {routePoints.slice(1).map((end, index) => (
              <Line
                key={index}
                x1={routePoints[index]?.x}
                y1={routePoints[index]?.y}
                x2={end.x}
                y2={end.y}
                stroke={colors.primary}
                strokeWidth={3}
                strokeDasharray="0.1 7"
                strokeLinecap="round"
              />
            ))}
          </Svg>
        </View>
        {LOCUS_IDS.map(renderLocus)}
      </View>
    </Surface>
  );
}

const useStyles = createStylesHook(({ colors, typography }) => ({
  surface: { padding: spacing.sm },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: { alignItems: "center", gap: spacing.xs, paddingVertical: CELL_PADDING },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
  occupiedMarker: { backgroundColor: colors.primary },
  number: {
    position: "absolute",
    top: -spacing.xs,
    left: MARKER_SIZE - spacing.md,
    width: typography.badge.lineHeight + spacing.xs,
    paddingVertical: 2,
    overflow: "hidden",
    borderRadius: radii.round,
    backgroundColor: colors.primaryTint,
  },
  label: { maxWidth: "100%", paddingHorizontal: spacing.xs, backgroundColor: colors.surface },
}));
