/** A message for each field that is wrong, in a traveler's words. */
type FormProblems<Form> = Partial<Record<keyof Form, string | false | undefined>>;

interface Rejecting {
  reject(problem: { path: string[]; message: string }): unknown;
}

/** Turns a form's rules into an arktype `narrow` that reports every problem beside its field. */
export const formRules =
  <Form>(problemsOf: (form: Form) => FormProblems<Form>) =>
  (form: Form, context: Rejecting): boolean => {
    const problems = Object.entries(problemsOf(form)).filter(([, message]) => message);
    for (const [field, message] of problems) context.reject({ path: [field], message: String(message) });
    return problems.length === 0;
  };

export const tooLong = (text: string, limit: number): string | false =>
  text.trim().length > limit && `Use at most ${limit} characters`;

/** An empty field is stored as absent. */
export const filled = (text: string): string | undefined => text.trim() || undefined;

export const NOT_A_DATE = "Enter a date, such as 10 May 2027";
