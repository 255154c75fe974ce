import { StyleSheet, View } from "react-native";
import { SiteGround } from "../Elevation/SiteGround";
import { SectorChips } from "../Sectors/SectorChips";
import { LockButton } from "./LockButton";
import { SiteName } from "./SiteName";

/** The site while the panel is folded: its name and its three azimuths. */
export function FoldedSite() {
  return (
    <>
      <View style={[styles.row, styles.heading]}>
        <SiteName />
        <SiteGround />
      </View>
      <View style={styles.row}>
        <SectorChips />
        <LockButton />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6 },
  heading: {
    alignItems: "baseline",
    justifyContent: "space-between",
    paddingHorizontal: 2,
  },
});
