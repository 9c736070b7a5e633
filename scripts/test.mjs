import { run } from './lib/run.mjs';

run('node scripts/install.mjs --tests');
run('npm run lint');
run('npx tsc');
run('npx jest');
run('npx vite build --logLevel warn');
run('npx playwright test');
run('node scripts/check-phones.mjs');
