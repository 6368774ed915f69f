import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 1775, numRuns: 200 });
