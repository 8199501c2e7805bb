import { Card, EmptyState, Screen, Skeleton, Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { OperatorContact } from './operator-contact';
import { useAbout } from './use-about';

const SECTIONS = {
  'What this server keeps': [
    'Your email address, and your password in a scrambled form.',
    'What you add: your profile, pets, photos, videos, health entries, follows, vouches, lost reports and sightings. Where a photo or video was taken is removed from it.',
    'Your home area if you set one, and your latest location if you share it. There is no history of places.',
    'Your network’s address for a short time, to slow down people who guess passwords.',
  ],
  'Who sees it': [
    'Every member sees your profile, your pets, your vouches, and a lost report with its pin and contact note. Visitors see nothing.',
    'A health entry is private until you make it public. A pet’s owner sees who follows it, and the sightings of it.',
    'No other member sees your email address, home area or location.',
    'The people who run this server can read what it stores, and its moderators see what is reported to them.',
    'The app has no adverts. If your phone’s app draws maps, Mapbox sees the area shown. If it reports crashes, Bugsnag gets the error and your account’s id.',
  ],
  'For how long': [
    'What you add stays until you delete it. Your latest location goes when you stop sharing it.',
    'A sign-in ends after 90 days without use. A handle that you give up leads to you for a year.',
    'Deleting your account hides everything at once, and erases it within 30 days. It stays in this server’s backups until those are removed.',
    'You can download all of your data, or delete your account, in Settings.',
  ],
};

/** The built-in notice, unless the operator has a page of their own. */
export function PrivacyNotice(): ReactElement {
  const { about, error } = useAbout();
  const privacyUrl = about?.privacyUrl;
  const showsBuiltIn = about ? !privacyUrl : error !== null;
  return (
    <Screen back title="Privacy notice">
      {!about && !error && <Skeleton count={3} />}
      {privacyUrl && (
        <EmptyState
          icon="shield-checkmark-outline"
          title="This server has its own notice"
          message={privacyUrl}
          action={{ label: 'Read it', onPress: () => void Linking.openURL(privacyUrl) }}
        />
      )}
      {showsBuiltIn &&
        Object.entries(SECTIONS).map(([heading, paragraphs]) => (
          <Card key={heading} label={heading}>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
          </Card>
        ))}
      <OperatorContact />
    </Screen>
  );
}
