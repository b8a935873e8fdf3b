// Pictures every stop of every tour into screenshots/. Arguments go to Playwright, to choose tours.
import { main } from '../launcher/process';
import { runJourneys } from '../launcher/test-stack';

main((args) => runJourneys(['--grep', '@a11y', ...args], { SCREENSHOTS: 'screenshots' }));
