import type {ComponentType} from 'react';
import type {IdFactory, LanguageCode, Settings} from '@ledger/types';
import type {Clock} from './Clock';
import type {DatePickerProps} from './DatePicker';
import type {FileGateway} from './FileGateway';
import type {LedgerRepository} from './LedgerRepository';

/** Everything that the app needs from the device. An entry point passes it to App. */
export interface Services {
  readonly repository: LedgerRepository;
  readonly fileGateway: FileGateway;
  readonly DatePicker: ComponentType<DatePickerProps>;
  readonly clock: Clock;
  readonly createId: IdFactory;
  readonly getDeviceLanguage: () => LanguageCode;
  /** Makes system dialogs follow the app's appearance setting. */
  readonly applyAppearance: (appearance: Settings['appearance']) => void;
}
