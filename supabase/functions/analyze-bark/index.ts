import { analyzeBark } from './handler.ts';

Deno.serve(analyzeBark);
