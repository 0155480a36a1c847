// Fakes of the native modules, under the libraries' real JavaScript. Their results and errors follow
// the libraries' Kotlin, Swift and Objective-C sources. Import this file before any adapter.
import {NativeModules} from 'react-native';
import {documentPickerModule, resetDocumentPicker} from './documentPicker';
import {fileSystemModule, resetFileSystem} from './fileSystem';

export const storageModule = {getKeys: jest.fn(), getValues: jest.fn(), setValues: jest.fn()};
export const localizeModule = {getLocales: jest.fn()};
export const datePickerModule = {open: jest.fn(), dismiss: jest.fn()};

Object.assign(NativeModules, {
  ReactNativeFs: fileSystemModule,
  RNAsyncStorage: storageModule,
  RNCDatePicker: datePickerModule,
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {},
  RNDocumentPicker: documentPickerModule,
  RNLocalize: localizeModule,
});

afterEach(() => {
  jest.useRealTimers();
  resetFileSystem();
  resetDocumentPicker();
  [storageModule, localizeModule, datePickerModule]
    .flatMap(nativeModule => Object.values(nativeModule))
    .forEach(method => method.mockReset());
});
