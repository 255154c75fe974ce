import { useMutation, useQueryClient } from "@tanstack/react-query";
import { create } from "zustand";
import {
  importElevationFiles,
  removeElevationFile,
} from "../../services/elevation/files";
import { withPickedFiles } from "../../services/files/picker";
import { toasts } from "../../services/toasts";
import type { Square } from "../../types/elevation";
import type { ReadableFile } from "../../types/files";
import { hgtName } from "../../utils/elevation/hgt";
import { FileProblem } from "../../utils/files/fileProblem";
import { elevationFilesQuery } from "./useElevationFiles";

export interface RunningImport {
  percent: number;
  cancel: () => void;
}

/** Null unless an import is running. It goes on when the user leaves the screen that began it. */
export const useRunningImport = create<RunningImport | null>(() => null);

const ADD_KEY = ["addElevationFiles"];

const describe = (added: Square[]) =>
  added.length === 1 ? hgtName(added[0]!) : `${added.length} elevation files`;

/** Undefined if the user cancels. */
async function importWithProgress(picked: ReadableFile[]) {
  const controller = new AbortController();
  const cancel = () => controller.abort();
  const { signal } = controller;
  function onProgress(share: number) {
    const percent = Math.floor(share * 100);
    if (percent !== useRunningImport.getState()?.percent) {
      useRunningImport.setState({ percent, cancel }, true);
    }
  }
  onProgress(0);
  try {
    return await importElevationFiles(picked, { signal, onProgress });
  } catch (error) {
    if (signal.aborted) return undefined;
    throw error;
  }
}

/** Gives the action that opens the picker, and adds what the user picks. */
export function useAddElevationFiles() {
  const client = useQueryClient();
  const { mutate } = useMutation({
    mutationKey: ADD_KEY,
    mutationFn: () => withPickedFiles(importWithProgress),
    async onSuccess(added) {
      if (!added) return;
      await client.invalidateQueries(elevationFilesQuery);
      toasts.tell(`Added ${describe(added)}`);
    },
    onError(error) {
      const cause =
        error instanceof FileProblem
          ? error.message
          : "The file could not be read or stored. If it is in a cloud drive, download it first.";
      toasts.warn(`Nothing added. ${cause}`);
    },
    onSettled: () => useRunningImport.setState(null, true),
  });
  return () => {
    if (!client.isMutating({ mutationKey: ADD_KEY })) mutate();
  };
}

export function useRemoveElevationFile() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: removeElevationFile,
    onError: (_, square) =>
      toasts.warn(`${hgtName(square)} could not be removed. Try again.`),
    onSettled: () => client.invalidateQueries(elevationFilesQuery),
  }).mutate;
}
