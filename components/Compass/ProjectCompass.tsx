import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useAimedSector } from "../../hooks/aiming/useAimedSector";
import { ScreenHeader } from "../ui/ScreenHeader";
import { CompassView } from "./CompassView";

/** Aims at the open project as it stands, saved or not. */
export function ProjectCompass() {
  const choice = useAimedSector();
  return (
    <>
      <ScreenHeader title="Compass" onBack={() => router.back()} />
      <SafeAreaView edges={["left", "right", "bottom"]} style={styles.fill}>
        <CompassView choice={choice} />
      </SafeAreaView>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
