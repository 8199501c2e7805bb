import { request, type ClientRequest } from 'node:http';
import type { Client } from '../client/client';
import { fileForm } from '../client/uploads';

export interface SlowUpload {
  connection: ClientRequest;
  /** Sends that many more bytes, and returns false when there are none left. */
  send(count: number): boolean;
  /** The response's status, or "dropped". */
  outcome: Promise<number | 'dropped'>;
}

/** Sends an upload's headers, and leaves the pace of its body to the caller. */
export async function startSlowUpload(member: Client, petId: string, file: Uint8Array): Promise<SlowUpload> {
  const form = new Response(fileForm(file));
  let unsent = Buffer.from(await form.arrayBuffer());
  const connection = request(`${member.url}/pets/${petId}/media`, {
    method: 'POST',
    agent: false,
    headers: {
      authorization: `Bearer ${member.token}`,
      'content-type': String(form.headers.get('content-type')),
      'content-length': unsent.length,
    },
  });
  const outcome = new Promise<number | 'dropped'>((resolve) => {
    connection.on('response', (response) => resolve(Number(response.resume().statusCode)));
    connection.on('error', () => resolve('dropped'));
  });
  connection.flushHeaders();
  return {
    connection,
    outcome,
    send(count) {
      connection.write(unsent.subarray(0, count));
      unsent = unsent.subarray(count);
      return unsent.length > 0;
    },
  };
}
