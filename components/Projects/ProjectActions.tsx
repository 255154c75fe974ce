import { useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  useDeleteProject,
  useDuplicateProject,
  useRenameProject,
} from "../../hooks/projects/useProjects";
import { toasts } from "../../services/toasts";
import { ActionButton } from "../ui/ActionButton";
import { Dialog } from "../ui/Dialog";
import { listedName, WHY_UNREADABLE, type Listed } from "./listed";
import { NameDialog } from "./NameDialog";

type ProjectActionsProps = {
  project: Listed;
  /** A renamed project or a copy has gone to the top of the list. */
  onWritten: () => void;
  onClose: () => void;
};

/** Rename, duplicate and delete. After a failure the dialog stays, with what was typed. */
export function ProjectActions({
  project,
  onWritten,
  onClose,
}: ProjectActionsProps) {
  const [step, setStep] = useState<"choose" | "rename" | "delete">("choose");
  const rename = useRenameProject(project.id);
  const duplicate = useDuplicateProject(project.id);
  const remove = useDeleteProject(project.id);
  const name = listedName(project);
  const cancel = { label: "Cancel", onPress: onClose };

  const report = (outcome: Promise<string>) =>
    outcome.then(
      (message) => {
        toasts.tell(message);
        onClose();
      },
      (error: Error) => toasts.warn(error.message),
    );

  async function renameTo(wanted: string) {
    const renamed = await rename.mutateAsync(wanted);
    onWritten();
    return `Renamed to “${renamed.name}”`;
  }

  async function makeCopy() {
    const copy = await duplicate.mutateAsync();
    onWritten();
    return `Duplicated as “${copy.name}”`;
  }

  async function deleteForGood() {
    await remove.mutateAsync();
    return `Deleted “${name}”`;
  }

  if (step === "rename") {
    return (
      <NameDialog
        title="Rename project"
        name={name}
        onSubmit={async (wanted) =>
          wanted === name ? onClose() : report(renameTo(wanted))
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
        text="Its sectors, markers and footprints go with it. This cannot be undone."
        onDismiss={onClose}
        actions={[
          cancel,
          {
            label: "Delete",
            emphasis: "danger",
            disabled: remove.isPending,
            onPress: () => void report(deleteForGood()),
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
      <View>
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
              onPress={() => void report(makeCopy())}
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
  choice: {
    justifyContent: "flex-start",
    gap: 14,
    minHeight: 56,
    paddingHorizontal: 0,
  },
});
