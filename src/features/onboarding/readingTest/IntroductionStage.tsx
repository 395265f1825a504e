import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, Text } from "@/components/primitives";
import { EmptyState, Screen, ScreenHeader } from "@/components/shared";
import { TEST_WPM } from "@/domain/readingTest/suggestMode";

import { SpotIllustration } from "./SpotIllustration";

export function IntroductionStage({ onStart }: { readonly onStart: () => void }): ReactNode {
  const { t } = useTranslation("translation", { keyPrefix: "onboarding.test" });
  return (
    <Screen
      header={<ScreenHeader title={t("title")} leading="close" />}
      footer={<Button label={t("introduction.start")} icon="play" onPress={onStart} />}
    >
      <EmptyState
        picture={<SpotIllustration />}
        title={t("introduction.title")}
        message={t("introduction.message", { wpm: TEST_WPM })}
      >
        <Text variant="secondary" color="textSecondary" isCentered>
          {t("introduction.reassurance")}
        </Text>
      </EmptyState>
    </Screen>
  );
}
