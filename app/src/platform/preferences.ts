import { open } from '@op-engineering/op-sqlite';
import type { Preferences } from './types';

const database = open({ name: 'preferences.sqlite' });
database.executeSync('create table if not exists preferences (name text primary key, value text not null)');

export const preferences: Preferences = {
  read(name) {
    const { rows } = database.executeSync('select value from preferences where name = ?', [name]);
    return rows[0]?.value as string | undefined;
  },
  write(name, value) {
    if (value === undefined) database.executeSync('delete from preferences where name = ?', [name]);
    else database.executeSync('insert or replace into preferences values (?, ?)', [name, value]);
  },
};
