import { api } from '@pet-social/domain';
import { ApiError } from '../api-error';
import { endpointUrl, parseResponse } from '../client';
import type { FileRequest } from '../device/device-files';
import { deviceFiles } from '../device/files';
import type { ApiResponse, AnyInput } from '../endpoints';
import { currentToken } from '../session';

type FileCall = Pick<AnyInput, 'params'> &
  Pick<FileRequest, 'uri'> &
  Partial<Pick<FileRequest, 'fields' | 'signal' | 'onProgress'>>;

/** Sends a file to the server now, and answers or throws as `callApi` does. */
export async function sendFile<Name extends 'uploadMedia' | 'setAvatar'>(
  name: Name,
  { params, fields = {}, ...request }: FileCall,
): Promise<ApiResponse<Name>> {
  const token = currentToken();
  const headers = { Authorization: `Bearer ${token}` };
  const { status, body } = await deviceFiles
    .send({ url: endpointUrl(name, { params }), method: api[name].method, headers, fields, ...request })
    .catch((error: unknown) => Promise.reject(ApiError.unanswered(error)));
  return parseResponse(status, body, token);
}
