import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup, ListRow, Screen, ScreenHeader } from "@/components/shared";
import { EntitlementCard } from "@/features/entitlement";

import { DataSection } from "./data/DataSection";
import { ReadingSection } from "./ReadingSection";
import { ReminderSection } from "./reminder/ReminderSection";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t("common.settings")} />}>
      <EntitlementCard />
      <ReadingSection />
      <ReminderSection />
      <DataSection />
      <ListGroup>
        <ListRow
          icon="information-circle-outline"
          title={t("settings.about.action")}
          onPress={() => navigation.navigate("About")}
        />
      </ListGroup>
    </Screen>
  );
}
