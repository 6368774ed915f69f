export interface CheckResult {
  name: string;
  totalCount: number;
  /** One line for each case that failed. */
  misses: string[];
  /** Defaults to 0. */
  allowedMissCount?: number;
}
