import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export const chromiumOnPath = () =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => [join(folder, 'chromium'), join(folder, 'chromium-browser')])
    .find(existsSync);
