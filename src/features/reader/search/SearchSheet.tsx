import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { IconButton, TextField } from "@/components/primitives";
import { ListSheet } from "@/components/shared";
import type { DocumentText, WordRange } from "@/domain/document";
import { spacing } from "@/theme";

import { SearchResults } from "./SearchResults";
import { useTextSearch } from "./useTextSearch";

const MAX_QUERY_LENGTH = 200;

interface SearchSheetProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
  readonly text: DocumentText;
  /** Called after `onClose`. */
  readonly onSelect: (range: WordRange) => void;
}

/** The query and its matches outlive the sheet, so the next match is two taps away. */
export function SearchSheet({ isOpen, onClose, text, onSelect }: SearchSheetProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const search = useTextSearch(text, query.trim(), isOpen);

  return (
    <ListSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("page.search.title")}
      header={<QueryField initialQuery={query} onQueryChange={setQuery} />}
    >
      <SearchResults
        index={text.index}
        search={search}
        onSelect={(range) => {
          onClose();
          onSelect(range);
        }}
      />
    </ListSheet>
  );
}

interface QueryFieldProps {
  readonly initialQuery: string;
  readonly onQueryChange: (query: string) => void;
}

/** Holds its own value, because props reach a sheet's content one commit late. */
function QueryField({ initialQuery, onQueryChange }: QueryFieldProps): ReactNode {
  const { t } = useTranslation();
  const [value, setValue] = useState(initialQuery);

  function changeValue(nextValue: string): void {
    setValue(nextValue);
    onQueryChange(nextValue);
  }

  return (
    <TextField
      label={t("page.search.label")}
      isLabelHidden
      icon="search-outline"
      placeholder={t("page.search.placeholder")}
      value={value}
      onChangeText={changeValue}
      autoFocus={initialQuery === ""}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_QUERY_LENGTH}
      returnKeyType="search"
      containerStyle={styles.field}
      trailing={
        value !== "" && (
          <IconButton
            icon="close-circle"
            iconSize={20}
            color="textSecondary"
            label={t("common.clearSearch")}
            onPress={() => changeValue("")}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.screen, marginBottom: spacing.xs },
});
