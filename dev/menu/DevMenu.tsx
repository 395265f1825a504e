import { type ReactNode, useReducer, useState } from "react";
import { Pressable, ScrollView, StyleSheet, Text, View } from "react-native";

import type { DevEnvironment } from "../DevEnvironment";
import { getMenuSections } from "./getMenuSections";

interface DevMenuProps {
  readonly environment: DevEnvironment;
  readonly onSelectScenario: (name: string) => void;
}

/** A tab at the screen's edge that opens the controls of the fakes. It needs no app provider. */
export function DevMenu({ environment, onSelectScenario }: DevMenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  // The fakes are mutable objects, so a change has to request the render itself.
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  return (
    <>
      {isOpen && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.sections}>
          {getMenuSections(environment, onSelectScenario).map(({ title, items }) => (
            <View key={title} style={styles.items}>
              <Text style={styles.title}>{title}</Text>
              {items.map(({ label, isSelected, onPress }) => (
                <Pressable
                  key={label}
                  role="button"
                  onPress={() => {
                    onPress();
                    requestRender();
                  }}
                  style={[styles.item, isSelected && styles.selectedItem]}
                >
                  <Text style={styles.label}>{label}</Text>
                </Pressable>
              ))}
            </View>
          ))}
        </ScrollView>
      )}
      <Pressable
        role="button"
        aria-label="Dev menu"
        hitSlop={12}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.tab}
      >
        <Text style={styles.label}>{isOpen ? "‹" : "›"}</Text>
      </Pressable>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { position: "absolute", inset: 0, backgroundColor: "#202325" },
  sections: { gap: 20, paddingHorizontal: 28, paddingVertical: 64 },
  items: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  title: { width: "100%", color: "#B4BBBD", fontWeight: "600" },
  item: { padding: 12, borderRadius: 8, backgroundColor: "#383D40" },
  selectedItem: { backgroundColor: "#08736D" },
  label: { color: "white" },
  tab: {
    position: "absolute",
    top: "62%",
    paddingHorizontal: 5,
    paddingVertical: 14,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: "#6B5488",
  },
});
