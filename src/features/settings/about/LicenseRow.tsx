import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Text } from "@/components/primitives";
import { ListRow, ListSheet } from "@/components/shared";
import { spacing } from "@/theme";

interface LicenseRowProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly paragraphs: readonly string[];
}

/** A row that opens the text of a licence. */
export function LicenseRow({ title, subtitle, paragraphs }: LicenseRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="document-text-outline"
        title={title}
        subtitle={subtitle}
        onPress={() => setIsOpen(true)}
      />
      <ListSheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.text}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} variant="secondary">
              {paragraph}
            </Text>
          ))}
        </ScrollView>
      </ListSheet>
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.md, padding: spacing.screen, paddingTop: spacing.xs },
});
