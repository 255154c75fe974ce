import { useMutation, useQueryClient } from "@tanstack/react-query";
import { create } from "zustand";
import { toasts } from "../../services/toasts";
import { FileProblem } from "../../utils/files/fileProblem";
import type { Progress } from "../../utils/inBatches";

/** With a text it stays until it is dismissed, and without one it is a toast. */
export interface Report {
  title: string;
  text?: string;
}

type Running = { verb: string; percent: number; cancel: () => void };

/** The import or export that is running, or its report. It outlives the button that began it. */
export const useTransferState = create<Running | Report | null>(() => null);

const show = (state: Running | Report | null) =>
  useTransferState.setState(state, true);

export const dismissReport = () => show(null);

const TRANSFER_KEY = ["transferProjects"];

interface Transfer {
  verb: string;
  /** Its text is for a failure that names no cause of its own. */
  failure: Required<Report>;
  /** Gives nothing if the user picks nothing. Progress shows from its first report. */
  run: (progress: Progress) => Promise<Report | undefined>;
}

async function runTransfer({ verb, failure, run }: Transfer) {
  const controller = new AbortController();
  const cancel = () => controller.abort();
  const { signal } = controller;
  const onProgress = (share: number) =>
    show({ verb, percent: Math.floor(share * 100), cancel });
  const report = await run({ signal, onProgress }).catch((error: unknown) => {
    if (error instanceof FileProblem)
      return { ...failure, text: error.message };
    return signal.aborted ? undefined : failure;
  });
  show(report?.text ? report : null);
  if (report && !report.text) toasts.tell(report.title);
}

/** Gives the function that starts an import or export, unless one is running or its picker is open. */
export function useTransfer() {
  const client = useQueryClient();
  const { mutate } = useMutation({
    mutationKey: TRANSFER_KEY,
    mutationFn: runTransfer,
  });
  return (transfer: Transfer) => {
    if (!client.isMutating({ mutationKey: TRANSFER_KEY })) mutate(transfer);
  };
}

export const describeProjects = (projects: { name: string }[]) =>
  projects.length === 1
    ? `“${projects[0]!.name}”`
    : `${projects.length.toLocaleString("en-US")} projects`;
