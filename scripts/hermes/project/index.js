/* global hermesInput */
import "./installEngineBuiltins";
import "./installAppGlobals";

// eslint-disable-next-line import/no-unresolved -- metro.config.js resolves it.
import { run } from "hermes-program";

Promise.resolve(hermesInput)
  .then(run)
  .then(
    (result) => print(JSON.stringify({ result })),
    (error) => print(JSON.stringify({ error: error?.stack ?? String(error) })),
  );
