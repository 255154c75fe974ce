import { Camera } from "expo-camera";

export const readCameraAccess = () => Camera.getCameraPermissionsAsync();
export const askCameraAccess = () => Camera.requestCameraPermissionsAsync();
