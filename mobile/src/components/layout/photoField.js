import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { pickPhotos, uploadPhoto } from '../../services/photos';
import { describeFailure } from '../../services/wording';
import { radii } from '../../theme';
import Button from './button';
import Field from './field';
import Photo from './photo';
import Row from './row';

/** One optional picture, uploaded when it is chosen. `onBusy` lets the form wait for it. */
export default function PhotoField({ label, hint, error, value, onChange, busy, onBusy }) {
  const { t } = useTranslation();
  const [failure, setFailure] = useState(null);

  async function choose() {
    setFailure(null);
    try {
      const [photo] = await pickPhotos();
      if (!photo) return;
      onBusy(true);
      onChange((await uploadPhoto(photo)).url);
    } catch (refusal) {
      setFailure(refusal);
    } finally {
      onBusy(false);
    }
  }

  return (
    <Field label={label} hint={hint} error={failure ? describeFailure(failure) : error}>
      {value ? (
        <Row>
          <Photo url={value} label={label} contentFit="contain" style={styles.preview} />
          <Button
            compact
            variant="quietDanger"
            title={t('common.remove')}
            onPress={() => onChange(null)}
          />
        </Row>
      ) : (
        <Row>
          <Button
            compact
            variant="secondary"
            icon="image-outline"
            title={t('support.choosePicture')}
            loading={busy}
            onPress={choose}
          />
        </Row>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  preview: { width: 192, height: 108, borderRadius: radii.control },
});
