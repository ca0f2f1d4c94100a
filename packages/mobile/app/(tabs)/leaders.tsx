export { LeaderBoards as default } from '@/screens/leaders/LeaderBoards';
