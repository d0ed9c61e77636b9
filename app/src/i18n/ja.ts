import { account } from './ja/account';
import { agenda } from './ja/agenda';
import { classes } from './ja/classes';
import { common } from './ja/common';
import { members } from './ja/members';
import { notes } from './ja/notes';
import { sync } from './ja/sync';

export const strings = { ...common, account, agenda, classes, members, notes, sync };
