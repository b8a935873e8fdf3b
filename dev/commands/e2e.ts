import { main } from '../launcher/process';
import { runJourneys } from '../launcher/test-stack';

main(runJourneys);
