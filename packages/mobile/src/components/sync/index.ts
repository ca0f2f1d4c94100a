export * from './OverallProgress';
export * from './SyncNotices';
export * from './SyncPill';
