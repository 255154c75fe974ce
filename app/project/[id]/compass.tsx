import { ProjectCompass } from "../../../components/Compass/ProjectCompass";

export { Crash as ErrorBoundary } from "../../../components/Shell/Crash";

export default function CompassScreen() {
  return <ProjectCompass />;
}
