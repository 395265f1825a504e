import app from "./app";
import audio from "./audio";
import breathing from "./breathing";
import common from "./common";
import entitlement from "./entitlement";
import highlights from "./highlights";
import importStrings from "./import";
import learn from "./learn";
import onboarding from "./onboarding";
import page from "./page";
import reader from "./reader";
import review from "./review";
import session from "./session";
import settings from "./settings";
import shelf from "./shelf";
import study from "./study";

export const en = {
  app,
  audio,
  breathing,
  common,
  entitlement,
  highlights,
  import: importStrings,
  learn,
  onboarding,
  page,
  reader,
  review,
  session,
  settings,
  shelf,
  study,
} as const;
