import type { UnreadableProject } from "../../services/storage/projects";
import type { ProjectSummary } from "../../types/project";

/** One row of the project list. */
export type Listed = ProjectSummary | UnreadableProject;

export const listedName = ({ name }: Listed) => name ?? "Unknown project";

export const WHY_UNREADABLE = {
  damaged: "Unreadable: its data is damaged",
  newer: "Unreadable: update the app to open it",
};
