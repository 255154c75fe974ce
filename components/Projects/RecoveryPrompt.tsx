import { router } from "expo-router";
import { create } from "zustand";
import { useRecoverableDrafts } from "../../hooks/projects/useRecoverableDrafts";
import { useToday } from "../../hooks/projects/useToday";
import { useSettings } from "../../providers/SettingsProvider";
import { lastEdited } from "../../utils/lastEdited";
import type { ActionButtonProps } from "../ui/ActionButton";
import { Dialog } from "../ui/Dialog";

/** Unreadable work that the user chose to keep, which is not mentioned again until the next start. */
const useKeptIds = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Asks about each site that still had unsaved changes when the app closed. */
export function RecoveryPrompt() {
  const { drafts, discard, isPending } = useRecoverableDrafts();
  const { noticeAcknowledged } = useSettings().settings;
  const today = useToday();
  const { ids } = useKeptIds();
  const draft = drafts.find(
    ({ projectId, editedAt }) => editedAt || !ids.includes(projectId),
  );
  if (!draft || !noticeAcknowledged) return null;

  const { projectId, name, editedAt } = draft;
  const site = name ? `“${name}”` : "a site";
  const discardAction: ActionButtonProps = {
    label: "Discard",
    emphasis: "danger",
    disabled: isPending,
    onPress: () => discard(projectId),
  };
  return editedAt ? (
    <Dialog
      title="Restore unsaved work?"
      text={`The app closed before your changes to ${site} were saved.\nLast change: ${lastEdited(editedAt, today)}`}
      actions={[
        discardAction,
        {
          label: "Restore",
          emphasis: "main",
          onPress: () => router.navigate(`/project/${projectId}`),
        },
      ]}
    />
  ) : (
    <Dialog
      title="Unsaved work cannot be read"
      text={`Your changes to ${site} are damaged, or from a newer version of the app. If you keep them, they stay until you next edit that site.`}
      actions={[
        discardAction,
        {
          label: "Keep",
          emphasis: "main",
          onPress: () => useKeptIds.setState({ ids: [...ids, projectId] }),
        },
      ]}
    />
  );
}
