import { ProjectList } from "../../components/Projects/ProjectList";
import { ScreenHeader } from "../../components/ui/ScreenHeader";

export default function ProjectsScreen() {
  return (
    <>
      <ScreenHeader title="Site projects" />
      <ProjectList />
    </>
  );
}
