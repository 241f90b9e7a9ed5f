import { IOSConfig } from 'expo/config-plugins';
import { readFileSync } from 'node:fs';
import packageJson from '../../package.json';
import {
  readProjectFile,
  resolveProjectPath,
} from '../../scripts/projectFiles';
import { fonts } from '../../src/theme';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const infoPlist = readProjectFile('ios/Evenfall/Info.plist');
const project = IOSConfig.XcodeUtils.getPbxproj(resolveProjectPath());

function getPlistString(key) {
  return infoPlist.match(`<key>${key}</key>\\s*<string>(.*)</string>`)?.[1];
}

it.each([
  'NSFaceIDUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSSpeechRecognitionUsageDescription',
])('declares %s', key => {
  expect(getPlistString(key)).toContain('Evenfall');
});

it('names no subject of the journal in text that the system shows', () => {
  expect(infoPlist).not.toMatch(/witch|spell|ritual|tarot|sigil|grimoire/i);
});

it('uses the scene delegate that covers the app switcher', () => {
  expect(getPlistString('UISceneDelegateClassName')).toBe(
    '$(PRODUCT_MODULE_NAME).SceneDelegate',
  );
});

it.each(Object.values(fonts))('bundles and registers the font %s', font => {
  const { files } = project.pbxResourcesBuildPhaseObj();

  expect(files.map(file => file.comment)).toContain(`${font}.ttf in Resources`);
  expect(infoPlist).toContain(`<string>${font}.ttf</string>`);
});

it('has an app icon without an alpha channel', () => {
  const icon = readFileSync(
    resolveProjectPath(
      'ios/Evenfall/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    ),
  );

  expect(icon[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});

it('has the version of package.json', () => {
  expect(project.getBuildProperty('MARKETING_VERSION', 'Release')).toBe(
    packageJson.version,
  );
});
