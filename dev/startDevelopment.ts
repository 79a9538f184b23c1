/** `npm run dev`: Metro, the browser preview, and the backend when its data has been built. */
import concurrently from 'concurrently';
import { existsSync } from 'node:fs';

const hasGeodata = existsSync(process.env.GEODATA_DIRECTORY ?? '.geodata');
const backendUrl = `http://127.0.0.1:${process.env.PORT ?? 8787}`;

const commands = [
  { name: 'metro', command: 'react-native start --no-interactive' },
  {
    name: 'preview',
    command: 'vite --config dev/vite.config.mts',
    env: hasGeodata ? { PREVIEW_BACKEND_URL: backendUrl } : {},
  },
  ...(hasGeodata ? [{ name: 'backend', command: 'npm run --silent server' }] : []),
];

console.log('Frete Firme preview: http://localhost:5173');
if (!hasGeodata) {
  console.log('No geodata has been built, so routes are straight-line stand-ins.');
}

concurrently(commands, { prefixColors: ['auto'] }).result.catch(() => {
  process.exitCode = 1;
});
