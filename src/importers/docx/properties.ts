import { findChild, getAttribute, type MarkupElement } from "../markup/tree";

/** Returns the value of the property called `name`, as in `<w:pStyle w:val="Title"/>`. */
export function getValue(properties: MarkupElement | undefined, name: string): string | undefined {
  return getAttribute(findChild(properties, name), "val");
}

/** Whether an on/off property is set. It is on when it is present without a value. */
export function isOn(properties: MarkupElement | undefined, name: string): boolean {
  const property = findChild(properties, name);
  return property !== undefined && !/^(0|false|off)$/.test(getAttribute(property, "val") ?? "");
}
