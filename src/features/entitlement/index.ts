export { EntitlementCard } from "./EntitlementCard";
export { EntitlementProvider, useFeatureAccess } from "./EntitlementProvider";
export { TrialEndSheet } from "./TrialEndSheet";
