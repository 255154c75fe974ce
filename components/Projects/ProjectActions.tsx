import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useProjectExport } from "../../hooks/projects/useProjectExport";
import {
  useDeleteProject,
  useDuplicateProject,
  useRenameProject,
  useUndeleteProject,
} from "../../hooks/projects/useProjects";
import { toasts } from "../../services/toasts";
import type { Entry } from "../../utils/storage/parts";
import { ActionButton } from "../ui/ActionButton";
import { Dialog } from "../ui/Dialog";
import { listedName, WHY_UNREADABLE, type Listed } from "./listed";
import { NameDialog } from "./NameDialog";

type ProjectActionsProps = {
  project: Listed;
  onClose: () => void;
};

/** Rename, duplicate, export and delete. After a failure the dialog stays, with what was typed. */
export function ProjectActions({ project, onClose }: ProjectActionsProps) {
  const [step, setStep] = useState<"choose" | "rename" | "delete">("choose");
  const rename = useRenameProject(project.id);
  const duplicate = useDuplicateProject(project.id);
  const remove = useDeleteProject(project.id);
  const undelete = useUndeleteProject();
  const { exportProject, exportKml } = useProjectExport();
  const name = listedName(project);
  const cancel = { label: "Cancel", onPress: onClose };

  const finish = (action: Promise<unknown>) =>
    action.then(onClose, (error: Error) => toasts.warn(error.message));

  function closeAnd(exportAs: (id: string) => void) {
    onClose();
    exportAs(project.id);
  }

  async function renameTo(wanted: string) {
    const renamed = await rename.mutateAsync(wanted);
    toasts.tell(`Renamed to “${renamed.name}”`);
  }

  async function makeCopy() {
    const copy = await duplicate.mutateAsync();
    toasts.tell(`Duplicated as “${copy.name}”`);
  }

  function offerUndo(message: string, removed: Entry[]) {
    const undo = () =>
      undelete.mutateAsync(removed).then(
        () => toasts.tell(`Restored “${name}”`),
        // Nothing else holds the project now, so the offer stands.
        (error: Error) => offerUndo(error.message, removed),
      );
    toasts.tell(message, { label: "Undo", onPress: () => void undo() });
  }

  const deleteWithUndo = async () =>
    offerUndo(`Deleted “${name}”`, await remove.mutateAsync());

  if (step === "rename") {
    return (
      <NameDialog
        title="Rename project"
        name={name}
        onSubmit={async (wanted) =>
          wanted === name ? onClose() : finish(renameTo(wanted))
        }
        onCancel={onClose}
      />
    );
  }
  if (step === "delete") {
    return (
      <Dialog
        key={step}
        title={`Delete “${name}”?`}
        text="Its sectors, markers and footprints go with it. You can undo this for a few seconds."
        onDismiss={onClose}
        actions={[
          cancel,
          {
            label: "Delete",
            emphasis: "danger",
            disabled: remove.isPending,
            onPress: () => void finish(deleteWithUndo()),
          },
        ]}
      />
    );
  }
  return (
    <Dialog
      title={name}
      {...("reason" in project && { text: WHY_UNREADABLE[project.reason] })}
      onDismiss={onClose}
      actions={[cancel]}
    >
      <View style={styles.choices}>
        {!("reason" in project) && (
          <>
            <ActionButton
              label="Rename"
              icon="pencil-outline"
              style={styles.choice}
              onPress={() => setStep("rename")}
            />
            <ActionButton
              label="Duplicate"
              icon="content-copy"
              style={styles.choice}
              disabled={duplicate.isPending}
              onPress={() => void finish(makeCopy())}
            />
            <ActionButton
              label="Export"
              icon="file-export-outline"
              style={styles.choice}
              onPress={() => closeAnd(exportProject)}
            />
            <ActionButton
              label="Export for Google Earth"
              icon="earth"
              style={styles.choice}
              onPress={() => closeAnd(exportKml)}
            />
          </>
        )}
        <ActionButton
          label="Delete"
          icon="delete-outline"
          emphasis="danger"
          style={styles.choice}
          onPress={() => setStep("delete")}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // Two columns where they fit, since one is taller than a phone on its side.
  choices: { flexDirection: "row", flexWrap: "wrap" },
  choice: {
    flexGrow: 1,
    flexBasis: 230,
    justifyContent: "flex-start",
    gap: 14,
    minHeight: 56,
    paddingHorizontal: 0,
  },
});
