export { LeaderBoards as default } from '@/components/leaders/LeaderBoards';
