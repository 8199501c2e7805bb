// What a member's download holds, one file after another.
import { Readable } from 'node:stream';
import sql from 'sql-template-tag';
import type { Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { readMe } from '../owners/me';
import { MEDIA_PATH, readRows, recordLists } from './records';
import type { ZipEntry } from './zip';

const README = `Your data from Pet Social Profile

profile.json holds your profile and settings. Each other .json file is a list, oldest first. Times are in UTC.
The media folder holds your photos and videos, and media.json gives each one's pet and caption.

Private health entries and your home area are in here too, so take care where you keep it.
`;

const camelCase = (column: string): string => column.replace(/_(\w)/g, (_, letter: string) => letter.toUpperCase());

async function* asJsonList(rows: AsyncIterable<object>): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const row of rows) {
    const record = Object.fromEntries(Object.entries(row).map(([column, value]) => [camelCase(column), value]));
    yield `${separator}\n${JSON.stringify(record, null, 2)}`;
    separator = ',';
  }
  yield '\n]\n';
}

async function* mediaEntries({ db, media }: Services, viewer: Viewer): AsyncGenerator<ZipEntry> {
  const files = sql`
    select m.id, m.created_at, m.storage_key as key, ${MEDIA_PATH} as name from media m where m.owner_id = ${viewer.id}`;
  for await (const { id, key, name, created_at: mtime } of readRows<{ key: string; name: string }>(db, files)) {
    const content = await media.read(key).catch(async (error) => {
      // Only a file that the member has deleted since the download began may be left out.
      if (await db.run(sql`select from media where id = ${id}`)) throw error;
    });
    if (content) yield { name, content, mtime, compress: false };
  }
}

export async function* archiveEntries(services: Services, viewer: Viewer): AsyncGenerator<ZipEntry> {
  const { db } = services;
  const text = (name: string, content: string | AsyncIterable<string>): ZipEntry => ({
    name,
    content: Readable.from(content, { objectMode: false }),
    mtime: viewer.now,
    compress: true,
  });

  yield text('README.txt', README);
  // These only serve to draw a profile. The avatar's file is in the media folder.
  const { avatarUrl, knownVouchers, knownVoucherCount, yourVouch, ...profile } = await readMe(db, viewer);
  yield text('profile.json', JSON.stringify(profile, null, 2));
  for (const [name, query] of Object.entries(recordLists(viewer))) {
    yield text(`${name}.json`, asJsonList(readRows(db, query)));
  }
  yield* mediaEntries(services, viewer);
}
