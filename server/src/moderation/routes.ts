import { api } from '@pet-social/domain';
import type { Area } from '../lib/http/serve';
import { reportAbuse } from './abuse-reports';
import { moderationCommands } from './commands';
import { listOpenReports } from './open-reports';
import { resolveReport } from './resolve';

export const moderation: Area = {
  commands: moderationCommands,
  routes({ serve, services }) {
    serve(api.reportAbuse, ({ viewer, body }) => reportAbuse(services, viewer, body));
    serve(api.listOpenReports, ({ viewer, query }) => listOpenReports(services.db, viewer, query.cursor));
    serve(api.resolveReport, ({ viewer, params, body }) => resolveReport(services, viewer, params.id, body.action));
  },
};
