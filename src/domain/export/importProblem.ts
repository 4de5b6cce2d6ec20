export const MAX_IMPORT_MEGABYTES = 20;

/** Why a picked file was refused. */
export type ImportProblem =
  | { readonly cause: 'too_large' | 'unreadable' | 'damaged' | 'not_an_export' | 'newer_version' }
  | {
      readonly cause: 'invalid_content';
      /** Names the record, the field and the rule. */
      readonly detail: string;
    };

export function describeImportProblem(problem: ImportProblem): string {
  switch (problem.cause) {
    case 'too_large':
      return `This file is over ${MAX_IMPORT_MEGABYTES} MB, which is too large to import. Check that you picked the file from Export history.`;
    case 'unreadable':
      return "This file couldn't be read as text. Save your export to this phone, then pick it again.";
    case 'damaged':
      return 'This file is empty, cut short or damaged. Export your history again and import the new file.';
    case 'not_an_export':
      return "This file isn't a Desk Posture Habit export. Pick the .json file from Export history.";
    case 'newer_version':
      return 'This file comes from a newer version of the app. Update the app, then import it again.';
    case 'invalid_content':
      return `${problem.detail}. Export your history again and import the new file.`;
  }
}
