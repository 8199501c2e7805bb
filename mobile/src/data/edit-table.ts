// Every edit that the app can make. A restored queue needs them before any screen has loaded.
import * as achievements from './achievements';
import * as avatar from './avatar';
import * as family from './family';
import * as follows from './follows';
import * as gallery from './gallery';
import * as health from './health';
import * as hearts from './hearts';
import * as lost from './lost';
import * as me from './me';
import * as notifications from './notifications';
import * as pets from './pets';
import { Edit } from './queue/define-edit';
import type { RuleTable } from './queue/edit-rules';
import * as safety from './safety';
import * as uploads from './uploads';
import * as vouches from './vouches';

// prettier-ignore
const AREAS = [
  achievements, avatar, family, follows, gallery, health, hearts, lost, me, notifications, pets, safety, uploads, vouches,
];

export function editTable(): RuleTable {
  const edits = AREAS.flatMap((area): unknown[] => Object.values(area)).filter((each) => each instanceof Edit);
  return new Map(edits.map(({ name, rules }) => [name, rules]));
}
