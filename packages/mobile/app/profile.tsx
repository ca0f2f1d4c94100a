export { AccountPage as default } from '@/screens/account/AccountPage';
