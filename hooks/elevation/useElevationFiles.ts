import { queryOptions, useQuery } from "@tanstack/react-query";
import { listElevationFiles } from "../../services/elevation/files";
import type { ElevationFile } from "../../types/elevation";

export const elevationFilesQuery = queryOptions({
  queryKey: ["elevationFiles"],
  queryFn: listElevationFiles,
  staleTime: Infinity,
});

const NONE: ElevationFile[] = [];

/** The stored files by name, or undefined until they are listed. The array changes only when they do. */
export function useElevationFiles(): ElevationFile[] | undefined {
  const { data, isError } = useQuery(elevationFilesQuery);
  return data ?? (isError ? NONE : undefined);
}
