import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { SafeAreaView } from "react-native-safe-area-context";
import { useBackButton } from "../../hooks/device/useBackButton";
import type { ProjectSummary } from "../../types/project";
import { searchByName } from "../../utils/fields/nameSearch";
import { ActionButton } from "../ui/ActionButton";
import { ListRow } from "../ui/ListRow";
import { ScreenHeader } from "../ui/ScreenHeader";
import { SearchField } from "../ui/SearchField";

type ProjectPickerProps = {
  projects: ProjectSummary[];
  chosenId: string | undefined;
  onChoose: (id: string | undefined) => void;
  onCancel: () => void;
};

/** Takes the compass's place. The search and Cancel stay put while the list scrolls. */
export function ProjectPicker({
  projects,
  chosenId,
  onChoose,
  onCancel,
}: ProjectPickerProps) {
  const [query, setQuery] = useState("");
  useBackButton(true, onCancel);
  return (
    <>
      <ScreenHeader
        title="Aim at"
        action={
          <ActionButton
            label="Cancel"
            emphasis="tonal"
            style={styles.cancel}
            onPress={onCancel}
          />
        }
      >
        <SearchField
          label="Search projects"
          placeholder="Search projects"
          value={query}
          onChangeText={setQuery}
        />
      </ScreenHeader>
      <SafeAreaView edges={["left", "right"]} style={styles.fill}>
        <FlatList
          key={query}
          data={searchByName(projects, query)}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            query.trim() ? undefined : (
              <ListRow
                icon="compass-outline"
                label="None"
                note="A plain compass"
                checked={chosenId === undefined}
                onPress={() => onChoose(undefined)}
              />
            )
          }
          ListEmptyComponent={
            <Text variant="bodyLarge" style={styles.empty}>
              No matching projects. Try part of the name.
            </Text>
          }
          renderItem={({ item: { id, name } }) => (
            <ListRow
              icon="radio-tower"
              label={name}
              checked={id === chosenId}
              onPress={() => onChoose(id)}
            />
          )}
        />
      </SafeAreaView>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cancel: { marginRight: 8 },
  list: { gap: 4, padding: 12 },
  empty: { padding: 12, textAlign: "center" },
});
