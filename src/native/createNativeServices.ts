import {Appearance} from 'react-native';
import type {Services} from '@services/Services';
import {createLedgerRepository} from '@storage/ledgerRepository';
import {createId} from './createId';
import {DatePicker} from './DatePicker';
import {getDeviceLanguage} from './deviceLanguage';
import {createFileGateway} from './files/fileGateway';
import {createKeyValueStorage} from './keyValueStorage';

export function createNativeServices(): Services {
  return {
    repository: createLedgerRepository(createKeyValueStorage()),
    fileGateway: createFileGateway(),
    DatePicker,
    clock: {getCurrentTime: () => new Date()},
    createId,
    getDeviceLanguage,
    applyAppearance: appearance =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  };
}
