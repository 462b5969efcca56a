import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { version } from '../../../../package.json';
import { IconRow } from '../../../components/ui/IconRow';
import { Section } from '../../../components/ui/Section';
import { useWording } from '../../../context/wording';

/** The version, and what the app does and does not promise. */
export function About() {
  const { t } = useWording();
  return (
    <Section glyph={Info} title={t('settings.about')}>
      <IconRow glyph={Info} label={t('settings.version')} hint={version} />
      <IconRow glyph={ShieldCheck} label={t('settings.privacy')} hint={t('settings.privacyText')} />
      <IconRow glyph={HeartPulse} label={t('settings.notAdvice')} hint={t('settings.notAdviceText')} />
    </Section>
  );
}
