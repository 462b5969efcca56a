// One import per icon: the package's index would bundle all of them.
import Droplet from 'lucide-react-native/icons/droplet';
import Droplets from 'lucide-react-native/icons/droplets';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pill from 'lucide-react-native/icons/pill';
import Syringe from 'lucide-react-native/icons/syringe';
import Weight from 'lucide-react-native/icons/weight';
import type { RecordDraft } from '../../domain/records';

export type Glyph = typeof Droplet;

export const TYPE_GLYPHS: Record<RecordDraft['type'], Glyph> = {
  glucose: Droplet,
  extra_glucose: Droplets,
  insulin: Syringe,
  medication: Pill,
  weight: Weight,
  memo: NotebookPen,
};
