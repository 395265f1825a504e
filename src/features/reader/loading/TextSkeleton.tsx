import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Skeleton } from "@/components/primitives";
import { spacing } from "@/theme";

export function TextSkeleton(): ReactNode {
  return (
    <View style={styles.container}>
      <Skeleton lineCount={12} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: "hidden", padding: spacing.xl },
});
