import * as z from 'zod';
import { defineEndpoints } from '../common/endpoint';

export const EXPORT_FILE_NAME = 'pet-social-profile-data.zip';

const ZIP = { method: 'GET', fileTypes: ['application/zip'] } as const;

export const exportEndpoints = defineEndpoints({
  exportMe: { ...ZIP, path: '/me/export', summary: 'A ZIP of your records as JSON, and your photos and videos' },
  createExportLink: {
    method: 'POST',
    path: '/me/export/link',
    summary: 'An address for the same ZIP, which a browser can download by itself. It works for a minute',
    response: z.object({ url: z.string() }),
  },
  downloadExport: {
    ...ZIP,
    path: '/export',
    summary: 'The ZIP behind such an address',
    access: 'visitor',
    query: z.object({ pass: z.string('This address is incomplete.').max(200) }),
  },
});
