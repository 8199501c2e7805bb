import { api } from '@pet-social/domain';
import type { Member, TestInput } from './client';
import type { TestServer } from './server';

/** The input of a route that names one record. */
export const about = ({ id }: { id: string }): TestInput => ({ params: { id } });

export function crowd(server: TestServer, size: number): Promise<Member[]> {
  return Promise.all(Array.from({ length: size }, () => server.member()));
}

/** All at the same time. */
export async function vouchFor(owner: Member, vouchers: Member[]): Promise<void> {
  await Promise.all(vouchers.map((voucher) => voucher.call(api.giveVouch, about(owner))));
}
