import * as z from 'zod';
import { defineEndpoints } from './endpoint';

export const serverEndpoints = defineEndpoints({
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Whether the server can reach its database',
    access: 'visitor',
    response: z.object({ status: z.literal('ok') }),
  },
  getAbout: {
    method: 'GET',
    path: '/about',
    summary: "The operator's contact and the address used in links",
    access: 'account',
    response: z.object({ operatorContact: z.string().nullable(), publicUrl: z.string() }),
  },
});
