import type { QueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { removePickedCopies } from "../../services/files/picker";
import { elevationFilesQuery } from "./useElevationFiles";

/** At launch, removes what an import left if the app was killed during it. Listing does most of that. */
export function useFileCleanUp(client: QueryClient) {
  useEffect(() => {
    void client.prefetchQuery(elevationFilesQuery);
    // They are in the cache, which the system also empties.
    removePickedCopies().catch(() => {});
  }, [client]);
}
