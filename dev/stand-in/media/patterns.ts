/** Stroked paths that tile in a 36 x 36 box. */
export const PATTERNS = {
  scales: 'M0 0q18 9 0 18q18 9 0 18M18-9q18 9 0 18q18 9 0 18q18 9 0 18',
  waves: 'M0 9q9-10 18 0t18 0M0 27q9-10 18 0t18 0',
  circuit: 'M0 8h12l7 7h10l7-7M0 26h6l5 5h14l5-5h6M19 15v8',
  facets: 'M0 0l22 12 14-12M22 12l-8 14-14 10M14 26l22 10M22 12l14 24M0 0l14 26',
  stripes: 'M0 36l36-36M-18 36l36-36M18 36l36-36',
  sparkles: 'M9 5v8M5 9h8M27 24v6M24 27h6M26 8h1M8 28h1',
};
