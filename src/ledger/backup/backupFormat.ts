export const BACKUP_FORMAT = 'race-ledger';
export const BACKUP_VERSION = 1;
