import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useAimedSector } from "../../hooks/aiming/useAimedSector";
import { useCameraAccess } from "../../hooks/aiming/useCameraAccess";
import { useEditorState } from "../../providers/EditorProvider";
import { AimingSensors } from "../Aim/AimingSensors";
import { openSystemSettings } from "../../services/links";
import { ActionButton } from "../ui/ActionButton";
import { EmptyState } from "../ui/EmptyState";
import { ScreenHeader } from "../ui/ScreenHeader";
import { LiveView } from "./LiveView";

export function CameraAlignment() {
  const access = useCameraAccess();
  const choice = useAimedSector();
  const [hasFailed, setFailed] = useState(false);

  if (access === "pending") return <Header />;
  if (access === "refused") {
    return (
      <NoCamera
        title="Camera access is off"
        text="Alignment draws the target over the live view, so it needs the camera. Nothing is recorded."
      >
        <ActionButton label="Open settings" onPress={openSystemSettings} />
      </NoCamera>
    );
  }
  if (hasFailed) {
    return (
      <NoCamera
        title="The camera did not start"
        text="Another app may be using it."
      >
        <ActionButton label="Try again" onPress={() => setFailed(false)} />
      </NoCamera>
    );
  }
  // Mounted only now, so that its question about location follows the camera's.
  return (
    <AimingSensors sight="camera" choice={choice}>
      <LiveView choice={choice} onFailure={() => setFailed(true)} />
    </AimingSensors>
  );
}

const Header = () => (
  <ScreenHeader title="Camera alignment" onBack={() => router.back()} />
);

type NoCameraProps = { title: string; text: string; children: ReactNode };

function NoCamera({ children, ...words }: NoCameraProps) {
  const projectId = useEditorState((state) => state.projectId);
  return (
    <>
      <Header />
      <SafeAreaView edges={["left", "right", "bottom"]} style={styles.fill}>
        <EmptyState icon="camera-off-outline" {...words}>
          <ActionButton
            label="Use compass instead"
            icon="compass-outline"
            emphasis="main"
            onPress={() => router.replace(`/project/${projectId}/compass`)}
          />
          {children}
        </EmptyState>
      </SafeAreaView>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
