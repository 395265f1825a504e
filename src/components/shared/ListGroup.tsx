import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { Divider, Surface } from "../primitives";
import { SectionLabel } from "./SectionLabel";

interface ListGroupProps {
  readonly title?: string;
  readonly children: ReactNode;
}

/** Rows on one panel, with a hairline between them. */
export function ListGroup({ title, children }: ListGroupProps): ReactNode {
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionLabel>{title}</SectionLabel>}
      <Surface style={styles.rows}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  rows: { paddingVertical: 0 },
});
