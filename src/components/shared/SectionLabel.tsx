import type { ReactNode } from "react";

import { Text } from "../primitives";

export function SectionLabel({ children }: { readonly children: string }): ReactNode {
  return (
    <Text role="heading" variant="overline" color="textSecondary">
      {children}
    </Text>
  );
}
