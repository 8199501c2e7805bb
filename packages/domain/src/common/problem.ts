import * as z from 'zod';

/** RFC 9457 problem details. `detail` is for a person, `code` for a program, and `errors` has a message per field. */
export const problemDetails = z.object({
  type: z.string(),
  title: z.string(),
  status: z.number(),
  code: z.string(),
  detail: z.string(),
  errors: z.record(z.string(), z.string()).optional(),
  /** For `edit_conflict`: the stored value of each field in `errors`. */
  current: z.record(z.string(), z.unknown()).optional(),
});
export type ProblemDetails = z.infer<typeof problemDetails>;
