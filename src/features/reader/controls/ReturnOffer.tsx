import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { Button, IconButton } from "@/components/primitives";
import { createStylesHook, radii, sizes, spacing } from "@/theme";

import { useIsLandscapePhone } from "../layoutHooks";
import type { ReadingSession } from "../session/ReadingSession";

interface ReturnOfferProps {
  readonly session: ReadingSession;
  /** True lays it over the empty top of Spot and Line, so that their text does not move. */
  readonly isFloating: boolean;
}

export function ReturnOffer({ session, isFloating }: ReturnOfferProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffered = useStore(session.store, (state) => state.returnWordIndex !== null);
  const isPlaying = useStore(session.player.store, (state) => state.isPlaying);
  const isLandscapePhone = useIsLandscapePhone();
  if (!isOffered || (isFloating && isPlaying)) return null;

  const portraitStyle = isFloating ? styles.floating : styles.inline;
  return (
    <View style={[styles.offer, isLandscapePhone ? styles.overToolbar : portraitStyle]}>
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
  overToolbar: { position: "absolute", top: spacing.xs, zIndex: 1 },
  inline: { marginBottom: spacing.xs },
  button: { flexShrink: 1 },
}));
