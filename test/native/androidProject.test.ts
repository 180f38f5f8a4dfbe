import path from 'node:path';

import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { findCaptures, findFiles, readSources, readText } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const PACKAGE_DIRECTORY = `${MAIN_DIRECTORY}/java/app/squelch`;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: name => ['activity', 'receiver', 'service'].includes(name),
});
const { manifest } = parser.parse(readText(`${MAIN_DIRECTORY}/AndroidManifest.xml`));
const { application } = manifest;
const permissions = manifest['uses-permission']
  .filter(({ node }) => node !== 'remove')
  .map(({ name }) => name);
const kotlinPaths = findFiles(PACKAGE_DIRECTORY, /\.kt$/);
const kotlinSource = kotlinPaths.map(readText).join('\n');
const serviceTypes = application.service
  .flatMap(service => service.foregroundServiceType?.split('|') ?? [])
  .map(type => type.replace(/[A-Z]/g, '_$&').toUpperCase());

/** Returns each resource that the file defines as `type/name`. */
function getResourceNames(filePath) {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') {
    return [`${type}/${path.parse(filePath).name}`];
  }
  const matches = [...readText(filePath).matchAll(/<(\w+) name="([^"]+)"/g)];
  return matches.map(([, tag, name]) => `${tag}/${name}`);
}

test.each(findFiles('android/app/src', /\.xml$/))('%s is well-formed', filePath => {
  expect(XMLValidator.validate(readText(filePath))).toBe(true);
});

test('the manifest declares exactly the activities, receivers and services in the source', () => {
  const classNames = kotlinPaths
    .filter(filePath => /^class \w+ : \w*(Activity|Receiver|Service)\(\)/m.test(readText(filePath)))
    .map(filePath => filePath.slice(PACKAGE_DIRECTORY.length, -'.kt'.length).replaceAll('/', '.'));
  const declaredNames = [
    ...application.activity,
    ...application.receiver,
    ...application.service,
  ].map(({ name }) => name);

  expect(declaredNames.sort()).toEqual(classNames.sort());
});

test('the manifest declares exactly the service types that Kotlin requests', () => {
  const requestedTypes = findCaptures(kotlinSource, /FOREGROUND_SERVICE_TYPE_(\w+)/g);

  expect(new Set(serviceTypes)).toEqual(new Set(requestedTypes));
});

// react-native-webrtc declares the media projection service, but not its permission.
test.each([...serviceTypes, 'MEDIA_PROJECTION'])('service type %s has its permission', type => {
  expect(permissions).toContain(`android.permission.FOREGROUND_SERVICE_${type}`);
});

test('the manifest declares every permission that the source names', () => {
  const source = [kotlinSource, ...readSources('src/platform', /\.tsx?$/)].join('\n');
  const names = findCaptures(source, /(?:\.permission|\.PERMISSIONS)\.([A-Z_]+)\b/g);

  expect(permissions).toEqual(
    expect.arrayContaining(names.map(name => `android.permission.${name}`)),
  );
});

test.each(['CAMERA', 'MODIFY_AUDIO_SETTINGS', 'POST_NOTIFICATIONS', 'WAKE_LOCK'])(
  'the manifest declares %s, which a library or system call needs',
  name => {
    expect(permissions).toContain(`android.permission.${name}`);
  },
);

test('every resource that Kotlin or XML refers to exists', () => {
  const xmlSource = readSources(MAIN_DIRECTORY, /\.xml$/).join('\n');
  const references = [
    ...findCaptures(kotlinSource, /(?<![.\w])R\.(\w+\.\w+)/g).map(name => name.replace('.', '/')),
    // AppCompat defines the resources that start with abc_.
    ...findCaptures(xmlSource, /[">]@(\w+\/(?!abc_)[\w.]+)/g),
  ];
  const resources = findFiles(`${MAIN_DIRECTORY}/res`, /./).flatMap(getResourceNames);

  expect(references.filter(reference => !resources.includes(reference))).toEqual([]);
});

test('a release build allows no cleartext traffic', () => {
  expect(application.usesCleartextTraffic).toBe('false');
});

test('backup is disabled', () => {
  expect(application.allowBackup).toBe('false');
});
