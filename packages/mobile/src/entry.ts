import 'expo-router/entry';
// The system can start the app for a task alone, and then no route is loaded.
import './tasks/catchUpTask';
