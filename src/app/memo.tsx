export { MemoScreen as default } from '../screens/Memo/MemoScreen';
