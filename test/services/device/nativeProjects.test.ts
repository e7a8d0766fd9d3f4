import { existsSync, readFileSync } from 'node:fs';
import { packages } from '../../../package-lock.json';
import { version } from '../../../package.json';

const read = (path: string) => readFileSync(path, 'utf8');
const findAll = (pattern: RegExp, text: string) =>
  [...text.matchAll(pattern)].map(([, found]) => found);
const permissionsIn = (text: string) =>
  findAll(/<uses-permission[^>]*android:name="(.+?)"/g, text);

const manifest = read('android/app/src/main/AndroidManifest.xml');
const infoPlist = read('ios/Lintel/Info.plist');

describe('the native projects', () => {
  test('keep or remove each Android permission that a library brings', () => {
    const brought = Object.keys(packages)
      .map(folder => `${folder}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .flatMap(path => permissionsIn(read(path)));

    expect(brought).not.toEqual([]);
    expect(permissionsIn(manifest)).toEqual(expect.arrayContaining(brought));
  });

  test.each(['en', 'de'])('explain each iOS permission in %s', language => {
    const texts = read(`ios/Lintel/${language}.lproj/InfoPlist.strings`);
    const keysIn = text => findAll(/(NS\w+UsageDescription)/g, text).sort();
    expect(keysIn(texts)).toEqual(keysIn(infoPlist));
  });

  test('let iOS run the task that the background sync schedules', () => {
    const [identifier] = findAll(
      /BackgroundWorkerIdentifier = "(.+)"/g,
      read(
        'node_modules/expo-background-task/ios/BackgroundTaskConstants.swift',
      ),
    );
    expect(infoPlist).toContain(`<string>${identifier}</string>`);
  });

  test('carry the version of package.json', () => {
    expect([
      ...findAll(/versionName "(.+)"/g, read('android/app/build.gradle')),
      ...findAll(
        /MARKETING_VERSION = (.+);/g,
        read('ios/Lintel.xcodeproj/project.pbxproj'),
      ),
    ]).toEqual([version, version, version]);
  });
});
