import { captureState } from "../support/captureState";

captureState("shelf-empty", "shelf-empty");
