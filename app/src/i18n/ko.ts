import { account } from './ko/account';
import { agenda } from './ko/agenda';
import { classes } from './ko/classes';
import { common } from './ko/common';
import { members } from './ko/members';
import { notes } from './ko/notes';
import { sync } from './ko/sync';

export const strings = { ...common, account, agenda, classes, members, notes, sync };
