import { useEffect, useEffectEvent, useState } from 'react';
import { PHOTO_COUNT } from '#rules/profile.js';
import { socket } from '../../../services/backend';
import { pickPhotos, recoverPhotos, uploadPhoto } from '../../../services/photos';

// The server will never take this photo, so there is no use in keeping it for another try.
const isRefusal = ({ status }) => status >= 400 && status < 500;

/**
 * Uploads picked photos in order, into a form's `photos`. When the connection fails they stay in
 * `waiting`, and go on by themselves once it is back.
 */
export function usePhotoUploads(form) {
  const [waiting, setWaiting] = useState([]);
  const [failure, setFailure] = useState(null);
  const [sent, setSent] = useState({ share: 0 });
  const [files, setFiles] = useState({});
  const isStalled = waiting.length > 0 && failure !== null && !isRefusal(failure);
  const current = isStalled ? undefined : waiting[0];

  useEffect(() => {
    if (!current) return;
    let isWanted = true;
    const finish = () => setWaiting((photos) => photos.filter((photo) => photo !== current));
    uploadPhoto(current, (share) => setSent({ photo: current, share })).then(
      ({ url }) => {
        if (!isWanted) return;
        setFiles((known) => ({ ...known, [url]: current.uri }));
        form.setFields({ photos: [...form.getValues('photos'), url] });
        finish();
      },
      (thrown) => {
        if (!isWanted) return;
        setFailure(thrown);
        if (isRefusal(thrown)) finish();
      },
    );
    return () => void (isWanted = false);
  }, [current, form]);

  useEffect(
    () => (isStalled ? socket.on('ready', () => setFailure(null)) : undefined),
    [isStalled],
  );

  function add(choose) {
    const room = PHOTO_COUNT.max - form.getValues('photos').length - waiting.length;
    choose(room, 'profile').then((picked) => {
      if (picked.length === 0) return;
      setFailure(null);
      setWaiting((old) => [...old, ...picked]);
    }, setFailure);
  }

  const recover = useEffectEvent(() => add(recoverPhotos));
  useEffect(() => void recover(), []);

  function drop(photo) {
    setFailure(null);
    setWaiting((photos) => photos.filter((other) => other !== photo));
  }

  return {
    waiting,
    failure,
    isStalled,
    current,
    shareSent: sent.photo === current ? sent.share : 0,
    /** The picked file that each uploaded address came from. */
    files,
    add: () => add(pickPhotos),
    drop,
    retry: () => setFailure(null),
  };
}
