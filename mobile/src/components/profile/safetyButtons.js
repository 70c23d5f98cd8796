import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../layout/button';
import { useBlock } from '../people/hooks/useBlock';
import ProfileReportSheet from '../people/profileReportSheet';

export default function SafetyButtons({ member, onBlocked }) {
  const { t } = useTranslation();
  const block = useBlock();
  const [isReporting, setReporting] = useState(false);
  return (
    <>
      <Button
        compact
        variant="quiet"
        title={t('people.report')}
        onPress={() => setReporting(true)}
      />
      <Button
        compact
        variant="quiet"
        title={t('people.block')}
        onPress={async () => (await block(member)) && onBlocked()}
      />
      {isReporting && <ProfileReportSheet member={member} onClose={() => setReporting(false)} />}
    </>
  );
}
