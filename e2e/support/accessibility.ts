import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ["button", "radio", "switch", "checkbox", "tab", "link"] as const;

export async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 240)}`));
}

export async function findSmallTargets(page: Page) {
  const controls = CONTROL_ROLES.map((role) => page.getByRole(role)).reduce((all, next) =>
    all.or(next),
  );
  return controls.evaluateAll(
    (elements, minSize) =>
      elements
        .filter((element) => {
          const { width, height } = element.getBoundingClientRect();
          return Math.round(Math.min(width, height)) < minSize;
        })
        .map((element) => element.getAttribute("aria-label") ?? element.textContent),
    MIN_TARGET_SIZE,
  );
}
