import { useEffect } from 'react';
import { useMe } from '../../store/me';
import { discardDraft } from './utils/draft';

/** Drops the draft once the profile is known to be finished, even if the last answer never came. */
export default function AfterWizard({ children }) {
  const { id } = useMe().user;
  useEffect(() => void discardDraft(id), [id]);
  return children;
}
