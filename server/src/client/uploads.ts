import { api, type Media } from '@pet-social/domain';
import type { Client } from './client';

export function fileForm(file: Uint8Array, fields: Record<string, string> = {}): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  form.set('file', new Blob([file as Uint8Array<ArrayBuffer>]), 'upload');
  return form;
}

/** `fields` are the form's `id`, `caption` and `purpose`. */
export function uploadFile(
  member: Client,
  petId: string,
  file: Uint8Array,
  fields?: Record<string, string>,
): Promise<Media> {
  return member.call(api.uploadMedia, { params: { id: petId }, body: fileForm(file, fields) });
}
