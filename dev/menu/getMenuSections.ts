import type { DevEnvironment } from "../DevEnvironment";
import { SCENARIOS } from "../scenarios";

interface MenuItem {
  readonly label: string;
  readonly isSelected?: boolean;
  readonly onPress: () => void;
}

export interface MenuSection {
  readonly title: string;
  readonly items: readonly MenuItem[];
}

/** One item per value of `target[key]`. */
function createChoices<Target, Key extends keyof Target>(
  target: Target,
  key: Key,
  values: readonly Target[Key][],
): MenuItem[] {
  return values.map((value) => ({
    label: String(value),
    isSelected: target[key] === value,
    onPress: () => (target[key] = value),
  }));
}

export function getMenuSections(
  { services, previewControls }: DevEnvironment,
  onSelectScenario: (name: string) => void,
): MenuSection[] {
  const { clock, billingStore, storageFaults } = services;
  const previewSections = previewControls && [
    {
      title: "Notification permission",
      items: createChoices(previewControls.reminders, "permission", ["granted", "denied"]),
    },
    {
      title: "System text size",
      items: [1, 1.5, 2].map((scale) => ({
        label: `${scale} ×`,
        isSelected: previewControls.systemFont.getScale() === scale,
        onPress: () => previewControls.systemFont.setScale(scale),
      })),
    },
  ];
  return [
    {
      title: `Clock: ${new Date(clock.now()).toLocaleString()}`,
      items: [
        ...[-1, 1, 8].map((dayCount) => ({
          label: `${dayCount > 0 ? "+" : ""}${dayCount} d`,
          onPress: () => clock.advanceDays(dayCount),
        })),
        { label: "real time", onPress: clock.reset },
      ],
    },
    {
      title: "Store answer",
      items: createChoices(billingStore, "answer", ["ok", "cancelled", "unavailable"]),
    },
    { title: "Store delay (ms)", items: createChoices(billingStore, "delayMs", [0, 3000, 20_000]) },
    { title: "Disk full", items: createChoices(storageFaults, "isDiskFull", [false, true]) },
    {
      title: "Text files missing",
      items: createChoices(storageFaults, "areFilesMissing", [false, true]),
    },
    {
      title: "Unreadable keys",
      items: createChoices(storageFaults, "failingReadKey", [null, "library", "study"]),
    },
    ...(previewSections ?? []),
    {
      title: "Scenarios (each replaces all data)",
      items: Object.entries(SCENARIOS).map(([name, { tier }]) => ({
        label: `${name} (${tier})`,
        onPress: () => onSelectScenario(name),
      })),
    },
  ];
}
