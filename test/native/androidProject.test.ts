import { XML } from 'expo/config-plugins';
import packageJson from '../../package.json';
import { readProjectFile } from '../../scripts/projectFiles';

const buildScript = readProjectFile('android/app/build.gradle');

function parseSourceFile(path) {
  return XML.parseXMLAsync(readProjectFile(`android/app/src/${path}`));
}

it.each([
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
])('removes the %s permission from a release build', async permission => {
  const { manifest } = await parseSourceFile('release/AndroidManifest.xml');

  expect(manifest['uses-permission']).toContainEqual({
    $: {
      'android:name': `android.permission.${permission}`,
      'tools:node': 'remove',
    },
  });
});

it('disables backups', async () => {
  const { manifest } = await parseSourceFile('main/AndroidManifest.xml');

  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

it.each(['cloud-backup', 'device-transfer'])(
  'excludes the files directory from %s',
  async transport => {
    const rules = await parseSourceFile(
      'main/res/xml/data_extraction_rules.xml',
    );

    expect(rules['data-extraction-rules'][transport][0].exclude).toContainEqual(
      { $: { domain: 'file', path: '.' } },
    );
  },
);

it('excludes the install referrer library', () => {
  expect(buildScript).toContain('exclude group: "com.android.installreferrer"');
});

it('assigns no signing configuration but the release one', () => {
  expect(buildScript.match(/signingConfigs\.\w+/g)).toEqual([
    'signingConfigs.release',
  ]);
});

it('has the version of package.json', () => {
  expect(buildScript).toContain(`versionName "${packageJson.version}"`);
});
