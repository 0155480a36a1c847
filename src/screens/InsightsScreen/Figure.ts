import type {TFunction} from 'i18next';
import type {ColorToken} from '@constants/colors';
import type {EntryScope} from '@ledger/entryScope';
import type {Formatter} from '@utils/formatter';

export interface Figure {
  readonly title: string;
  /** Null when there is too little data. */
  readonly value: string | null;
  readonly color?: ColorToken;
  readonly dates?: string;
  /** How many entries or days the figure rests on. */
  readonly basis: string;
  readonly explanation: string;
  /** The entries that the figure can open. */
  readonly scope?: EntryScope;
}

export interface TextFormatter extends Formatter {
  readonly t: TFunction;
}
