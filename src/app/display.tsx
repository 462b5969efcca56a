export { DisplayScreen as default } from '../screens/Display/DisplayScreen';
