import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useState } from "react";
import { Platform } from "react-native";
import asset from "../../assets/N36W085.hgt.gz";
import { importElevationFiles } from "../../services/elevation/files";
import { bundledFile } from "../../services/files/bundledFile";
import { toasts } from "../../services/toasts";
import { exampleSite } from "../../utils/exampleSite";
import { FileProblem } from "../../utils/files/fileProblem";
import { newId } from "../../utils/newId";
import { elevationFilesQuery } from "../elevation/useElevationFiles";
import { useSaveProject } from "./useProjects";

const CREATE_KEY = ["createExampleSite"];

const elevationQuery = queryOptions({
  queryKey: ["exampleElevation"],
  queryFn: () => bundledFile(asset, "N36W085.hgt.gz"),
  staleTime: Infinity,
});

/** Saves the example as a project, with its elevation. */
export function useExampleSite(onCreated: (projectId: string) => void) {
  const client = useQueryClient();
  const [projectId] = useState(newId);
  const save = useSaveProject(projectId);
  // A browser fetches it ahead, since it may be offline by the time of the tap.
  useQuery({ ...elevationQuery, enabled: Platform.OS === "web" });

  const { mutate, isPending } = useMutation({
    mutationKey: CREATE_KEY,
    async mutationFn() {
      const elevation = await client.fetchQuery(elevationQuery);
      await importElevationFiles([elevation], { keepExisting: true });
      await client.invalidateQueries(elevationFilesQuery);
      await save.mutateAsync(exampleSite());
    },
    onSuccess: () => onCreated(projectId),
    onError(error) {
      const cause = error instanceof FileProblem ? error.message : "Try again.";
      toasts.warn(`The example could not be opened. ${cause}`);
    },
  });
  function create() {
    if (!client.isMutating({ mutationKey: CREATE_KEY })) mutate();
  }
  return { create, isCreating: isPending };
}
