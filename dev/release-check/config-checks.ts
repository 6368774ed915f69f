import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig, AndroidManifest, InfoPlist } from 'expo/config-plugins';

import { API_HOST, runExpo } from './expo-cli';

/** The native files as the config plugins leave them. */
interface NativeFiles {
  ios: { infoPlist: InfoPlist; entitlements: object };
  android: {
    manifest: AndroidManifest;
    gradleProperties: AndroidConfig.Properties.PropertiesItem[];
  };
}

const APP_ID = 'app.vitrine.mobile';

export function defineConfigChecks() {
  describe('native configuration', () => {
    let config: ExpoConfig;
    let ios: NativeFiles['ios'];
    let android: NativeFiles['android'];

    const getAndroidApplication = () => android.manifest.manifest.application?.[0];

    before(async () => {
      config = JSON.parse(await runExpo(['config', '--type=introspect', '--json']));
      ({ ios, android } = config._internal?.modResults);
    });

    test('rejects an API URL that is not HTTPS', async () => {
      await assert.rejects(runExpo(['config'], `http://${API_HOST}`), /VITRINE_API_URL must be/);
    });

    test('uses one identifier on both platforms', () => {
      assert.equal(config.ios?.bundleIdentifier, APP_ID);
      assert.equal(config.android?.package, APP_ID);
    });

    test('iOS registers the vitrine scheme', () => {
      const schemes = ios.infoPlist.CFBundleURLTypes?.flatMap((type) => type.CFBundleURLSchemes);
      assert.deepEqual(schemes, ['vitrine', APP_ID]);
    });

    test('iOS has universal links as its only entitlement', () => {
      assert.deepEqual(ios.entitlements, {
        'com.apple.developer.associated-domains': [`applinks:${API_HOST}`],
      });
    });

    test('iOS enables only the background modes of the store check', () => {
      assert.deepEqual(ios.infoPlist.UIBackgroundModes, ['fetch', 'processing']);
      assert.deepEqual(ios.infoPlist.BGTaskSchedulerPermittedIdentifiers, [
        'com.expo.modules.backgroundtask.processing',
      ]);
    });

    test('iOS declares no usage description', () => {
      const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
      assert.deepEqual(keys, []);
    });

    test('Android opens the vitrine scheme and share links', () => {
      const intentFilters = getAndroidApplication()?.activity?.[0]?.['intent-filter'];
      const linkPatterns = intentFilters?.flatMap(({ data = [] }) => data.map(({ $ }) => $));
      assert.deepEqual(linkPatterns, [
        { 'android:scheme': 'vitrine' },
        { 'android:scheme': 'https', 'android:host': API_HOST, 'android:pathPrefix': '/s/' },
      ]);
    });

    test("Android's app manifest requests only network access and vibration", () => {
      const permissions = android.manifest.manifest['uses-permission']
        ?.filter(({ $ }) => $['tools:node'] !== 'remove')
        .map(({ $ }) => $['android:name']);
      assert.deepEqual(permissions, ['android.permission.INTERNET', 'android.permission.VIBRATE']);
    });

    test('Android excludes secrets from backups and device transfers', () => {
      const attributes = getAndroidApplication()?.$;
      assert.equal(attributes?.['android:fullBackupContent'], '@xml/secure_store_backup_rules');
      assert.equal(
        attributes?.['android:dataExtractionRules'],
        '@xml/secure_store_data_extraction_rules',
      );
    });

    test('Android allows AsyncStorage 64 MB', () => {
      const property = android.gradleProperties
        .filter((item) => item.type === 'property')
        .find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
      assert.equal(property?.value, '64');
    });
  });
}
