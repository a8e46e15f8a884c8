export { accountDetailsSchema, type AccountDetails } from './account-details';
export type { ArchiveData } from './archive-format';
export { ArchiveLimitError, writeArchive, type ArchiveSummary } from './write-archive';
