import { Text } from "react-native-paper";
import { useProjectExport } from "../../hooks/projects/useProjectExport";
import { ImportButton } from "../Projects/ImportButton";
import { ActionButton } from "../ui/ActionButton";

export function ProjectFiles() {
  const { exportAll } = useProjectExport();
  return (
    <>
      <Text variant="bodyMedium">
        Keep your saved projects as one file, or take them to another phone. An
        import never replaces a project.
      </Text>
      <ActionButton
        label="Export all projects"
        icon="file-export-outline"
        emphasis="tonal"
        onPress={exportAll}
      />
      <ImportButton emphasis="tonal" />
    </>
  );
}
