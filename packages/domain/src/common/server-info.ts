import * as z from 'zod';
import { defineEndpoints } from './endpoint';

const serverProblem = z.object({ code: z.enum(['disk_low', 'job_failing', 'job_given_up']), detail: z.string() });
export type ServerProblem = z.infer<typeof serverProblem>;

export const serverEndpoints = defineEndpoints({
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Whether the server can reach its database and save to it, and what needs its operator',
    access: 'visitor',
    response: z.object({ status: z.enum(['ok', 'degraded']), problems: z.array(serverProblem).optional() }),
  },
  getAbout: {
    method: 'GET',
    path: '/about',
    summary: "The operator's contact and privacy notice, the address used in links, and whether mail is sent",
    access: 'visitor',
    response: z.object({
      operatorContact: z.string().nullable(),
      privacyUrl: z.string().nullable(),
      publicUrl: z.string(),
      sendsMail: z.boolean(),
    }),
  },
});
