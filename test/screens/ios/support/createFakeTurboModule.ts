import { combineSchemas } from '@react-native/codegen/lib/cli/combine/combine-js-to-schema';
import { createEmitter } from 'src/services/createEmitter';

/**
 * Builds a native module from its spec, with a mock for each method. `emit` throws unless the
 * payload has exactly the declared fields, which test/native compares with the Objective-C.
 */
export function createFakeTurboModule(specName: string) {
  const specPath = `${__dirname}/../../../../modules/pollex-native/specs/${specName}.ts`;
  const { spec, aliasMap } = combineSchemas([specPath]).modules[specName];
  const emitter = createEmitter();

  const nativeModule = Object.fromEntries(spec.methods.map(({ name }) => [name, jest.fn()]));
  const fieldNamesByEvent = {};
  for (const { name, typeAnnotation } of spec.eventEmitters) {
    const { properties } = aliasMap[typeAnnotation.typeAnnotation.name];
    fieldNamesByEvent[name] = properties.map(property => property.name).sort();
    nativeModule[name] = listener => ({
      remove: emitter.subscribe(event => event.name === name && listener(event.payload)),
    });
  }

  nativeModule.emit = (name, payload) => {
    expect(Object.keys(payload).sort()).toEqual(fieldNamesByEvent[name]);
    emitter.emit({ name, payload });
  };
  return nativeModule;
}
