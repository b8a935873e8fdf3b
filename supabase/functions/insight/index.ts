import { insight } from './handler.ts';

Deno.serve(insight);
