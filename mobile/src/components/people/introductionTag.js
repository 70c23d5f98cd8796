import { useTranslation } from 'react-i18next';
import Tag from '../layout/tag';

const LOOKS = {
  answer: { tone: 'primary', icon: 'mail' },
  waiting: { tone: 'waiting', icon: 'hourglass' },
  rearranging: { tone: 'waiting', icon: 'time' },
  meet: { tone: 'success', icon: 'checkmark-circle' },
  feedback: { tone: 'primary', icon: 'create' },
  feedbackSent: { tone: 'neutral', icon: 'checkmark' },
  mutual: { tone: 'success', icon: 'heart' },
  ended: { tone: 'neutral' },
};

export default function IntroductionTag({ step }) {
  const { t } = useTranslation();
  return <Tag {...LOOKS[step]} label={t(`introductions.step.${step}.tag`)} />;
}
