import { useProjectImport } from "../../hooks/projects/useProjectImport";
import { ActionButton, type ActionButtonProps } from "../ui/ActionButton";

export function ImportButton(props: Pick<ActionButtonProps, "emphasis">) {
  const importProjects = useProjectImport();
  return (
    <ActionButton
      {...props}
      label="Import projects"
      icon="file-import-outline"
      onPress={importProjects}
    />
  );
}
