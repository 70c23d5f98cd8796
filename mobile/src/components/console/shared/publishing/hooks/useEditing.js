import { useState } from 'react';
import { unsigned } from '../../../../../services/photoAddress';
import { useSavePublicationMutation } from '../../../../../store/console/publishing';
import { useSchemaForm } from '../../../../layout/hooks/useSchemaForm';

const comparable = (name, value) => String(name === 'pictureUrl' ? unsigned(value) : value);

/**
 * The form for one item, or for a new one. When a save is refused because a colleague saved first,
 * their changes are taken into the fields that were not edited here. `clashes` holds their values
 * for the rest, which the next save replaces.
 */
export function useEditing({ kind, schema, blank, valuesOf = (saved) => saved }, item, refetch) {
  const [savePublication] = useSavePublicationMutation();
  const [base, setBase] = useState(item);
  const [clashes, setClashes] = useState({});
  const form = useSchemaForm(schema, item ? valuesOf(item) : blank);

  function catchUp(latest) {
    const [before, theirs, mine] = [valuesOf(base), valuesOf(latest), form.getValues()];
    const differ = (name, one, other) =>
      comparable(name, one[name]) !== comparable(name, other[name]);
    const clashing = {};
    for (const name of Object.keys(blank).filter((each) => differ(each, before, theirs))) {
      if (!differ(name, before, mine)) form.setValue(name, theirs[name]);
      else if (differ(name, theirs, mine)) clashing[name] = theirs[name];
    }
    setClashes(clashing);
    setBase(latest);
  }

  async function save(data) {
    const { data: saved, error } = await savePublication({
      kind,
      id: base?.id,
      version: base?.version,
      data,
    });
    if (error?.code === 'editedMeanwhile') catchUp(await refetch().unwrap());
    if (error) throw error;
    return saved;
  }

  return { form, version: base?.version, clashes, save };
}
