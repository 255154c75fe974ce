import { router } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { useOpenedProject } from "../../hooks/projects/useProjects";
import { EditorProvider } from "../../providers/EditorProvider";
import { toasts } from "../../services/toasts";
import { ActionButton } from "../ui/ActionButton";
import { EmptyState } from "../ui/EmptyState";
import { SaveFlow } from "./SaveFlow";

export function OpenProject({
  projectId,
  children,
}: {
  projectId: string;
  children: ReactNode;
}) {
  const { data: opened, error } = useOpenedProject(projectId);
  useEffect(() => {
    if (opened?.recovered) toasts.tell("Unsaved changes restored");
  }, [opened]);

  if (error) {
    return (
      <EmptyState
        icon="file-alert-outline"
        title="This project cannot be opened"
        text={error.message}
      >
        <ActionButton
          label="Back to projects"
          emphasis="main"
          onPress={() => router.back()}
        />
      </EmptyState>
    );
  }
  if (!opened) return null;
  return (
    <EditorProvider opened={opened}>
      <SaveFlow>{children}</SaveFlow>
    </EditorProvider>
  );
}
