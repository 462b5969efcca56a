export { TrendsScreen as default } from '../screens/Trends/TrendsScreen';
