export { ThresholdsScreen as default } from '../screens/Thresholds/ThresholdsScreen';
