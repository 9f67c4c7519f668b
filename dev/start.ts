/** Starts the API, the Celery worker and beat on a prepared database and, given --with-app, Expo beside them. */
import { spawn, spawnSync } from 'node:child_process';

import concurrently from 'concurrently';

const port = process.env.PORT ?? '8000';
const env = {
  ...process.env,
  DJANGO_SETTINGS_MODULE: 'dev.settings',
  EXPO_PUBLIC_API_PORT: port,
  PYTHONUNBUFFERED: '1',
};

const preparation = spawnSync('poetry -C server run python manage.py prepare_database', {
  env,
  shell: true,
  stdio: 'inherit',
});
if (preparation.status !== 0) process.exit(1);

const server = concurrently(
  [
    {
      name: 'api',
      command: `uvicorn config.asgi:application --host 0.0.0.0 --port ${port} --reload --no-access-log --ws-max-size 4096`,
    },
    { name: 'worker', command: 'celery --quiet --app config worker --pool solo --loglevel warning' },
    {
      name: 'beat',
      command: `celery --quiet --app config beat --loglevel warning --schedule celerybeat-schedule-${port}`,
    },
  ].map(({ name, command }) => ({ name, env, command: `poetry -C server run ${command}` })),
  { killOthersOn: ['failure', 'success'], prefix: 'name', prefixColors: 'auto' },
);
server.result.catch(() => {
  process.exitCode = 1;
});

if (process.argv.includes('--with-app')) {
  console.log('Scan the QR code with your phone, or press w for the browser preview.');
  console.log('The watch preview is at /watch in the browser preview.');
  console.log('Sign in as maya@example.com: the six-digit code appears in this terminal.');
  // Expo shows its QR code and reads keys only when it has the terminal itself.
  const expo = spawn('npx expo start dev', { env, shell: true, stdio: 'inherit' });
  expo.on('exit', () => server.commands.forEach((command) => command.kill()));
}
