import { account } from './en/account';
import { agenda } from './en/agenda';
import { classes } from './en/classes';
import { common } from './en/common';
import { members } from './en/members';
import { notes } from './en/notes';
import { sync } from './en/sync';

export const strings = { ...common, account, agenda, classes, members, notes, sync };

export type Strings = typeof strings;
