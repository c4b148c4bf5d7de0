/** A violated rule. `field` is a path into the YAML document, such as `questions[2].answer`. */
export interface FieldIssue {
  field: string;
  message: string;
}

export interface Issue extends FieldIssue {
  file: string;
}

export function attachField(field: string, messages: string[]): FieldIssue[] {
  return messages.map((message) => ({ field, message }));
}

export function attachFile(file: string, issues: FieldIssue[]): Issue[] {
  return issues.map((issue) => ({ file, ...issue }));
}

/** Prepends `parentField` to the field of each issue. */
export function nestIssues(parentField: string, issues: FieldIssue[]): FieldIssue[] {
  return issues.map(({ field, message }) => ({ field: `${parentField}.${field}`, message }));
}

export function formatIssue({ file, field, message }: Issue): string {
  return `${file}: ${field}: ${message}`;
}

/** Prints `issues` and exits with status 1, unless there are none. */
export function exitOnIssues(issues: Issue[]): void {
  if (issues.length === 0) return;
  console.error([...issues.map(formatIssue), `${issues.length} issue(s) found.`].join('\n'));
  process.exit(1);
}
