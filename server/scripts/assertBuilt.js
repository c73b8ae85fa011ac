import { existsSync } from 'node:fs';
import process from 'node:process';

if (!existsSync('dist')) {
  process.stderr.write('The directory server/dist does not exist. Run npm run build.\n');
  process.exitCode = 1;
}
