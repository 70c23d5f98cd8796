import { useEffect, useState } from 'react';
import { criteriaSchema } from '#rules/criteria.js';
import { profileSchema } from '#rules/profile.js';
import { now } from '../../../services/backend';
import { useMe, useSaveCriteriaMutation, useSaveProfileMutation } from '../../../store/me';
import { useSchemaForm } from '../../layout/hooks/useSchemaForm';
import { renewAddress, saveDraft } from '../utils/draft';
import { usePhotoUploads } from './usePhotoUploads';

export const STEPS = ['about', 'photos', 'criteria', 'preview'];

const schema = profileSchema(now);
const aboutSchema = schema.omit({ photos: true });
const photosSchema = schema.pick({ photos: true });

/** A form for each step. The profile is saved before the criteria step, whose live counts need it. */
export function useWizard(draft) {
  const { user } = useMe();
  const { photos: savedPhotos, ...savedAbout } = draft.profile;
  const [step, setStep] = useState(draft.step);
  const about = useSchemaForm(aboutSchema, savedAbout);
  const photos = useSchemaForm(photosSchema, { photos: savedPhotos });
  const uploads = usePhotoUploads(photos);
  const criteria = useSchemaForm(criteriaSchema, draft.criteria);
  const [saveProfile] = useSaveProfileMutation();
  const [saveCriteria] = useSaveCriteriaMutation();

  useEffect(() => {
    function keep() {
      const profile = { ...about.getValues(), ...photos.getValues() };
      saveDraft(user.id, {
        step: Math.min(step, STEPS.indexOf('criteria')),
        profile,
        criteria: criteria.getValues(),
      });
    }
    keep();
    const stops = [about, photos, criteria].map((form) =>
      form.subscribe({ formState: { values: true }, callback: keep }),
    );
    return () => stops.forEach((stop) => stop());
  }, [user.id, step, about, photos, criteria]);

  // Behind the open wizard, so that a weak signal does not hold it back.
  useEffect(() => {
    savedPhotos.forEach(async (old) => {
      const renewed = await renewAddress(old);
      photos.setFields({
        photos: photos.getValues('photos').map((url) => (url === old ? renewed : url)),
      });
    });
  }, [savedPhotos, photos]);

  const next = () => setStep(step + 1);

  async function saveAndGoOn(values) {
    const { error } = await saveProfile({ ...about.getValues(), ...values });
    if (!error) return next();
    if (!Object.keys(error.fields ?? {}).some((name) => name in savedAbout)) throw error;
    about.showFailure(error);
    setStep(0);
  }

  const finish = (values) => saveCriteria(values).unwrap();

  const actions = {
    about: { form: about, onSave: next },
    photos: { form: photos, onSave: saveAndGoOn },
    criteria: { form: criteria, onSave: next },
    preview: { form: criteria, onSave: finish },
  };
  return {
    step,
    uploads,
    ...actions[STEPS[step]],
    back: step > 0 ? () => setStep(step - 1) : undefined,
  };
}
