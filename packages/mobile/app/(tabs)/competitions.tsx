export { LeagueBrowser as default } from '@/screens/leagues/LeagueBrowser';
