import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { DevApp } from "./DevApp";
import type { DevEnvironment } from "./DevEnvironment";

/* eslint-disable @typescript-eslint/no-require-imports -- each module fails to load on the other platform */
const { createEnvironment } = (
  Platform.OS === "web"
    ? require("./browser/createEnvironment")
    : require("./phone/createEnvironment")
) as { createEnvironment: () => DevEnvironment };

const environment = createEnvironment();

registerRootComponent(() => <DevApp environment={environment} />);
