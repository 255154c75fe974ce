import {
  dismissReport,
  useTransferState,
} from "../../hooks/projects/useTransfer";
import { Dialog } from "../ui/Dialog";
import { ProgressRow } from "../ui/ProgressRow";

/** The progress of an import or export, and then any report that must be read. */
export function TransferDialog() {
  const state = useTransferState();
  if (!state) return null;
  return "percent" in state ? (
    <Dialog title={`${state.verb} projects`} actions={[]}>
      <ProgressRow {...state} subject="projects" />
    </Dialog>
  ) : (
    <Dialog
      {...state}
      onDismiss={dismissReport}
      actions={[{ label: "OK", emphasis: "main", onPress: dismissReport }]}
    />
  );
}
