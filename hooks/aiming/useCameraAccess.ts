import { useQuery } from "@tanstack/react-query";
import { useRef } from "react";
import { askCameraAccess, readCameraAccess } from "../../services/cameraAccess";

/** Asks once on opening, and reads the permission again on each return from the system's settings. */
export function useCameraAccess(): "pending" | "granted" | "refused" {
  const hasAsked = useRef(false);
  const { data: isGranted, isPending } = useQuery({
    queryKey: ["cameraAccess"],
    gcTime: 0,
    refetchOnWindowFocus: "always",
    async queryFn() {
      const { granted, canAskAgain } = await readCameraAccess();
      if (granted || !canAskAgain || hasAsked.current) return granted;
      hasAsked.current = true;
      return (await askCameraAccess()).granted;
    },
  });
  if (isPending) return "pending";
  return isGranted ? "granted" : "refused";
}
