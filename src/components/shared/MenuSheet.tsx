import type { ReactNode } from "react";
import { View } from "react-native";

import { Sheet, Text } from "../primitives";
import { ListRow, type ListRowProps } from "./ListRow";

interface MenuSheetProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
  readonly title: string;
  /** The sheet closes before an item's `onPress` runs. */
  readonly items: readonly (ListRowProps & { readonly onPress: () => void })[];
  /** Shown below the items. */
  readonly children?: ReactNode;
}

export function MenuSheet({ isOpen, onClose, title, items, children }: MenuSheetProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={title}>
      <Text variant="heading" numberOfLines={2}>
        {title}
      </Text>
      <View>
        {items.map((item) => (
          <ListRow
            key={item.title}
            trailing={null}
            {...item}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
        {children}
      </View>
    </Sheet>
  );
}
