import { combineSchemasInFileList } from '@react-native/codegen/lib/cli/combine/combine-js-to-schema';
import { allGenerators } from '@react-native/codegen/lib/generators/RNCodegen';

import { findCaptures, findFiles, readSources, readText } from './projectFiles';
import {
  getAbstractJavaMethods,
  getKotlinOverrides,
  getObjcBlock,
  getObjcMethods,
  getObjcSelectors,
} from './signatures';

const { codegenConfig } = JSON.parse(readText('package.json'));
const schema = combineSchemasInFileList([codegenConfig.jsSrcsDir]);
const generatorArguments = [codegenConfig.name, schema, codegenConfig.android.javaPackageName];
const kotlinSources = readSources('android/app/src', /\.kt$/);
const objcSource = readSources('ios', /\.mm$/).join('\n');

function getSpecs(platform) {
  return Object.entries(schema.modules)
    .filter(([, { excludedPlatforms = [] }]) => !excludedPlatforms.includes(platform))
    .map(([fileName, { moduleName }]) => ({ specName: `${fileName}Spec`, moduleName }));
}

function getEmitterNames(source) {
  return new Set(findCaptures(source, /\b(emitOn\w+)/g));
}

test('codegen accepts every spec', () => {
  const specPaths = Object.keys(schema.modules).map(
    name => `${codegenConfig.jsSrcsDir}/${name}.ts`,
  );

  expect(specPaths.sort()).toEqual(findFiles(codegenConfig.jsSrcsDir, /\.ts$/).sort());
});

describe.each(getSpecs('android'))('$moduleName in Kotlin', ({ specName, moduleName }) => {
  const javaSources = [...allGenerators.generateModuleJavaSpec(...generatorArguments).values()];
  const generated = javaSources.find(source => source.includes(`class ${specName} `));
  const implementation = kotlinSources.find(source => source.includes(` ${specName}(`)) ?? '';

  test('overrides every generated method', () => {
    const expected = getAbstractJavaMethods(generated);

    expect(expected).not.toHaveLength(0);
    expect(getKotlinOverrides(implementation)).toEqual(expect.arrayContaining(expected));
  });

  test('emits exactly the declared events', () => {
    expect(getEmitterNames(implementation)).toEqual(getEmitterNames(generated));
  });

  test('is registered in SquelchPackage', () => {
    const [className] = findCaptures(
      implementation,
      new RegExp(`class (\\w+)\\([^)]*\\) :\\s+${specName}`, 'g'),
    );

    expect(kotlinSources.find(source => source.includes('class SquelchPackage'))).toContain(
      `"${moduleName}" to ::${className},`,
    );
  });
});

describe.each(getSpecs('iOS'))('$moduleName in Objective-C++', ({ specName, moduleName }) => {
  const header = allGenerators
    .generateModuleObjCpp(...generatorArguments)
    .get(`${codegenConfig.name}.h`);
  const className = codegenConfig.ios.modulesProvider[moduleName];
  const implementation = getObjcBlock(objcSource, `@implementation ${className}`);

  test('implements every generated method', () => {
    const expected = getObjcMethods(getObjcBlock(header, `@protocol ${specName}`));

    expect(expected).not.toHaveLength(0);
    expect(getObjcMethods(implementation)).toEqual(expect.arrayContaining(expected));
  });

  test('emits exactly the declared events', () => {
    const baseClass = getObjcBlock(header, `@interface ${specName}Base`);

    expect(getEmitterNames(implementation)).toEqual(getEmitterNames(baseClass));
  });

  test('is provided by the class that package.json names', () => {
    expect(implementation).toContain(`${specName}JSI>`);
  });
});

// No compiler compares these declarations with the Swift class. A mismatch crashes at the call.
describe('Swift classes that Objective-C++ declares', () => {
  const swiftSources = readSources('ios', /\.swift$/);
  const classNames = findCaptures(objcSource, /^@interface (\w+) :/gm).filter(
    className => !getObjcBlock(objcSource, `@implementation ${className}`),
  );

  test.each(classNames)('%s exposes every declared member', className => {
    const declaration = getObjcBlock(objcSource, `@interface ${className}`);
    const source = swiftSources.find(text => text.includes(`@objc(${className})`)) ?? '';
    const expected = [
      ...getObjcSelectors(declaration),
      ...findCaptures(declaration, /^@property .*\b(\w+);/gm),
    ];

    expect([
      ...findCaptures(source, /@objc\(([\w:]+)\)/g),
      ...findCaptures(source, /@objc (?:static )?(?:let|var) (\w+)/g),
    ]).toEqual(expect.arrayContaining(expected));
  });
});
