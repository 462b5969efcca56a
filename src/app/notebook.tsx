export { NotebookScreen as default } from '../screens/Notebook/NotebookScreen';
