import { View, type ViewProps } from "react-native";

// Stands in for expo-camera. The view keeps its props for tests to read.

const NEW_PHONE = {
  status: "undetermined",
  /** What the user says when asked. */
  answer: "granted",
  renders: 0,
};

export const camera = {
  ...NEW_PHONE,
  reset: () => void Object.assign(camera, NEW_PHONE),
  countRender: () => void camera.renders++,
};

const permission = async () => ({
  granted: camera.status === "granted",
  canAskAgain: camera.status !== "denied",
});

export const Camera = {
  getCameraPermissionsAsync: permission,
  requestCameraPermissionsAsync() {
    camera.status = camera.answer;
    return permission();
  },
};

export function CameraView(props: ViewProps) {
  camera.countRender();
  return <View {...props} />;
}
