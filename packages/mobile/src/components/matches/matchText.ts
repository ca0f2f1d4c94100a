export * from '@/i18n/matchText';
