import { defineBundleChecks } from './bundle-checks';
import { defineConfigChecks } from './config-checks';

defineConfigChecks();

// node:test runs suites in sequence, which the exports need: they share NativeWind's style cache.
defineBundleChecks('ios');
defineBundleChecks('android');
