import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import {
  askLocationAccess,
  readLocationAccess,
  watchPosition,
  type Position,
} from "../services/position";
import { useForeground } from "./useDevice";

const ACCESS_KEY = ["locationAccess"];
const SEARCHING: Position = { state: "searching" };

/** The location permission, read again on each return from the system's settings. */
export function useLocationAccess() {
  const client = useQueryClient();
  const { data: access = "unasked" } = useQuery({
    queryKey: ACCESS_KEY,
    queryFn: readLocationAccess,
    refetchOnWindowFocus: "always",
  });
  const ask = useCallback(async () => {
    client.setQueryData(ACCESS_KEY, await askLocationAccess());
  }, [client]);
  return { access, ask };
}

/** Runs the GPS while the screen is in front and has permission. It never asks for that. */
export function usePosition(): Position | { state: "refused" } {
  const { access } = useLocationAccess();
  const isFocused = useIsFocused();
  const isWatching = useForeground() && isFocused && access === "granted";
  const [position, setPosition] = useState(SEARCHING);

  useEffect(() => {
    if (!isWatching) return undefined;
    const stop = watchPosition(setPosition);
    return () => {
      stop();
      setPosition(SEARCHING);
    };
  }, [isWatching]);

  return access === "refused" ? { state: "refused" } : position;
}
