import { useEffect } from "react";
import { useNearbyTowers } from "../../hooks/map/useNearbyTowers";
import { useMapLink, useMapState } from "../../providers/mapLink";
import { Notice } from "../ui/Notice";
import { TowerCredit } from "./TowerCredit";

/** It stands apart from the map's buttons, since it runs again for each change of view. */
export function NearbyTowers() {
  const link = useMapLink();
  const { showsPublicTowers, towerWarning } = useNearbyTowers();
  useEffect(
    () => link.store.setState({ towerWarning: towerWarning || null }),
    [link, towerWarning],
  );
  return showsPublicTowers && <TowerCredit />;
}

export function TowerNotice() {
  const text = useMapState((state) => state.towerWarning);
  return text !== null && <Notice icon="clock-alert-outline" text={text} />;
}
