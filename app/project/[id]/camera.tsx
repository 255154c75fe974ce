import { CameraAlignment } from "../../../components/Camera/CameraAlignment";

export { Crash as ErrorBoundary } from "../../../components/Shell/Crash";

export default function CameraScreen() {
  return <CameraAlignment />;
}
