export { canChooseFreeDocument, canUseFeature, type FeatureRequest } from "./featureAccess";
export {
  countTrialDaysLeft,
  getTier,
  recordPurchase,
  recordTrialExpiry,
  startTrial,
  TRIAL_DAY_COUNT,
  type Tier,
} from "./tier";
