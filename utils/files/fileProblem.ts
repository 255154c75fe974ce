/** Why a file cannot be used, in words for the user. */
export class FileProblem extends Error {}

export const damaged = (name: string) =>
  new FileProblem(`${name} is damaged or incomplete. Download it again.`);
