export { FindScreen as default } from '../screens/Find/FindScreen';
