import {errorCodes, isErrorWithCode} from '@react-native-documents/picker';

export function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}
