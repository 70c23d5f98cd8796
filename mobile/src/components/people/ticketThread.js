import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '../../theme';
import Photo from '../layout/photo';
import Thread from '../layout/thread';

/** A ticket as its member or an agent reads it: `reader` says which. */
export default function TicketThread({ ticket, memberName, reader }) {
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState(1);
  const { body, createdAt, screenshotUrl, messages } = ticket;
  const attachment = screenshotUrl && (
    <Photo
      url={screenshotUrl}
      size="full"
      label={t('support.screenshot')}
      contentFit="contain"
      style={[styles.screenshot, { aspectRatio }]}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
    />
  );
  return (
    <Thread
      posts={[{ from: 'member', text: body, at: createdAt, attachment }, ...messages]}
      names={{ member: memberName, agent: t('support.title') }}
      reader={reader}
    />
  );
}

const styles = StyleSheet.create({
  screenshot: { maxWidth: 420, borderRadius: radii.control },
});
