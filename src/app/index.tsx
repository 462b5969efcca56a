export { MainScreen as default } from '../screens/Main/MainScreen';
