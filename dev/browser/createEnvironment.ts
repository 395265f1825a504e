import { THEME_PREFERENCES } from "@/domain/library/types";
import { createStores } from "@/stores";

import type { DevEnvironment } from "../DevEnvironment";
import { adaptBrowser } from "./adaptBrowser";
import { createBrowserServices } from "./createBrowserServices";
import { readStoredState } from "./readStoredState";

/**
 * Reads the preview's URL parameters. `scenario` and `theme` apply once and leave the URL, so that
 * a reload is a relaunch. `now`, `fontScale` and `menu=off` apply on every load.
 */
export function createEnvironment(): DevEnvironment {
  adaptBrowser();
  const url = new URL(location.href);
  const { scenario = null, theme, now, fontScale, menu } = Object.fromEntries(url.searchParams);
  const services = createBrowserServices();
  if (now) services.clock.set(new Date(now));
  if (fontScale) services.systemFont.setScale(Number(fontScale));
  Object.assign(globalThis, {
    stillpage: { services, readStoredState: () => readStoredState(services) },
  });

  async function onScenarioApplied(): Promise<void> {
    url.searchParams.delete("scenario");
    url.searchParams.delete("theme");
    history.replaceState(null, "", url);
    const themePreference = THEME_PREFERENCES.find((preference) => preference === theme);
    const stores = createStores(services);
    if (!themePreference || (await stores.load()) !== "ready") return;
    stores.updatePreferences({ theme: themePreference });
    await stores.flush();
  }

  return {
    services,
    previewControls: services,
    scenarioName: scenario,
    onScenarioApplied,
    hasMenu: menu !== "off",
  };
}
