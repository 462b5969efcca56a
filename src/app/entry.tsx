export { EntryScreen as default } from '../screens/Entry/EntryScreen';
