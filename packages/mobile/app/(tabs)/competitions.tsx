export { LeagueBrowser as default } from '@/components/leagues/LeagueBrowser';
