import {NativeModules} from 'react-native';

test('builds a version 4 UUID from native random bytes when the runtime has no crypto', () => {
  delete globalThis.crypto;
  globalThis.RN$Bridgeless = true;
  NativeModules.RNGetRandomValues = {
    getRandomBase64: byteCount => Buffer.alloc(byteCount, 0xff).toString('base64'),
  };
  const {createId} = jest.requireActual('@native/createId');

  expect(createId()).toBe('ffffffff-ffff-4fff-bfff-ffffffffffff');
});
