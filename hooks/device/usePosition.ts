import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import {
  askLocationAccess,
  readLocationAccess,
  watchPosition,
  type Position,
  type PositionState,
} from "../../services/position";
import { useForeground } from "./useDevice";

const ACCESS_KEY = ["locationAccess"];
const SEARCHING: Position = { state: "searching" };

/** The location permission, read again on each return from the system's settings. */
export function useLocationAccess() {
  const client = useQueryClient();
  const { data: access = "unasked", isPending } = useQuery({
    queryKey: ACCESS_KEY,
    queryFn: () =>
      readLocationAccess(() => client.getQueryData(ACCESS_KEY) === "refused"),
    gcTime: Infinity,
    refetchOnWindowFocus: "always",
  });
  const ask = useCallback(async () => {
    client.setQueryData(ACCESS_KEY, await askLocationAccess());
  }, [client]);
  const isAllowed = access === "granted" || access === "approximate";
  return { access, isAllowed, isPending, ask };
}

/** Whether this screen is the one shown, in an app that is on screen. */
export function useInFront() {
  const isFocused = useIsFocused();
  return useForeground() && isFocused;
}

/** Runs the GPS while the screen is in front and has permission. It never asks for that. */
export function usePosition(): PositionState {
  const { access, isAllowed } = useLocationAccess();
  const isWatching = useInFront() && isAllowed;
  const [position, setPosition] = useState(SEARCHING);

  useEffect(() => {
    if (!isWatching) return undefined;
    const stop = watchPosition(setPosition);
    return () => {
      stop();
      setPosition(SEARCHING);
    };
  }, [isWatching]);

  // An approximate position places nothing, though iOS needs its watch for a true heading.
  return access === "granted" || access === "unasked"
    ? position
    : { state: access };
}
