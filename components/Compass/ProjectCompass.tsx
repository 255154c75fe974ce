import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useAimedSector } from "../../hooks/aiming/useAimedSector";
import { sectorAim } from "../../utils/heading/targets";
import { SectorPicker } from "../Aim/SectorPicker";
import { ScreenHeader } from "../ui/ScreenHeader";
import { CompassView } from "./CompassView";

/** Aims at the open project as it stands, saved or not. */
export function ProjectCompass() {
  const choice = useAimedSector();
  return (
    <>
      <ScreenHeader title="Compass" onBack={() => router.back()} />
      <SafeAreaView edges={["left", "right", "bottom"]} style={styles.fill}>
        <CompassView aim={sectorAim(choice.site, choice.sector)}>
          <SectorPicker {...choice} />
        </CompassView>
      </SafeAreaView>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
