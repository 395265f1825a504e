import type { InitialState } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";

import { App } from "@/app/App";

import type { DevEnvironment } from "./DevEnvironment";
import { DevMenu } from "./menu/DevMenu";
import { getScenario } from "./scenarios";
import { applyScenario } from "./scenarios/applyScenario";

type Launch =
  | { readonly status: "seeding"; readonly scenarioName: string }
  | { readonly status: "running"; readonly navigationState?: InitialState };

/** The app with its dev menu. The app is unmounted while a scenario replaces its data. */
export function DevApp({ environment }: { readonly environment: DevEnvironment }): ReactNode {
  const { services, scenarioName, onScenarioApplied, hasMenu } = environment;
  const [launch, setLaunch] = useState<Launch>(
    scenarioName ? { status: "seeding", scenarioName } : { status: "running" },
  );

  useEffect(() => {
    async function seedData(name: string): Promise<void> {
      const navigationState = await applyScenario(getScenario(name), services);
      await onScenarioApplied?.();
      setLaunch({ status: "running", navigationState });
    }
    if (launch.status === "seeding") void seedData(launch.scenarioName);
  }, [launch, services, onScenarioApplied]);

  if (launch.status === "seeding") return null;
  return (
    <>
      <App services={services} initialNavigationState={launch.navigationState} />
      {hasMenu && (
        <DevMenu
          environment={environment}
          onSelectScenario={(name) => setLaunch({ status: "seeding", scenarioName: name })}
        />
      )}
    </>
  );
}
