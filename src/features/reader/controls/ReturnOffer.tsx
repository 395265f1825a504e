import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { Button, IconButton } from "@/components/primitives";
import { createStylesHook, radii, sizes, spacing } from "@/theme";

import type { ReadingSession } from "../session/ReadingSession";

interface ReturnOfferProps {
  readonly session: ReadingSession;
  /** `floating` lays it over the empty top of Spot and Line, so that their text does not move. */
  readonly placement: "inline" | "floating" | "toolbar";
}

export function ReturnOffer({ session, placement }: ReturnOfferProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffered = useStore(session.store, (state) => state.returnWordIndex !== null);
  const isPlaying = useStore(session.player.store, (state) => state.isPlaying);
  if (!isOffered || (placement === "floating" && isPlaying)) return null;

  return (
    <View style={[styles.offer, styles[placement]]}>
      <Button
        label={t("reader.jump.back")}
        icon="arrow-undo-outline"
        variant="plain"
        size="link"
        onPress={session.jumpBack}
        style={styles.button}
      />
      <IconButton
        icon="close"
        iconSize={18}
        color="primary"
        label={t("reader.jump.dismiss")}
        onPress={session.dismissReturn}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  offer: {
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "92%",
    paddingLeft: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.primaryTint,
  },
  floating: { position: "absolute", top: sizes.header, zIndex: 1 },
  toolbar: { flexShrink: 1, marginHorizontal: spacing.sm },
  inline: { marginBottom: spacing.xs },
  button: { flexShrink: 1 },
}));
