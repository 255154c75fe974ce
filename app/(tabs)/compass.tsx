import { StandaloneCompass } from "../../components/Compass/StandaloneCompass";

export default function CompassTab() {
  return <StandaloneCompass />;
}
