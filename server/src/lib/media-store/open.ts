import { join } from 'node:path';
import type { Settings } from '../settings';
import { diskMediaStore } from './disk';
import { memoryMediaStore } from './memory';
import { s3MediaStore } from './s3';
import type { MediaStore } from './store';

export async function openMediaStore(settings: Settings): Promise<MediaStore> {
  if (settings.IN_MEMORY) return memoryMediaStore();
  return settings.S3_ENDPOINT ? s3MediaStore(settings) : diskMediaStore(join(settings.DATA_DIR, 'media'));
}
