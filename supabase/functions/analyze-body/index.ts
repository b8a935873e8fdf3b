import { analyzeBody } from './handler.ts';

Deno.serve(analyzeBody);
