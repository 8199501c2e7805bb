import { Card, Screen, Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { OperatorContact } from './operator-contact';

const RULES = {
  'Be kind': 'No harassment, hate or spam, and nothing that shows or encourages cruelty to animals.',
  'Share what is yours': 'Post your own animals and pictures. Keep other people’s addresses and details private.',
  'Keep alerts true': 'Mark a pet lost or report a sighting only when it is real. People go out searching.',
  'Vouch honestly': 'Vouch for owners whom you know and trust. Don’t trade vouches or use extra accounts.',
  'Speak up': 'Report whatever breaks these rules. A moderator can remove it, or suspend its owner.',
};

export function CommunityRules(): ReactElement {
  return (
    <Screen back title="Community rules">
      {Object.entries(RULES).map(([rule, detail]) => (
        <Card key={rule} label={rule}>
          <Text>{detail}</Text>
        </Card>
      ))}
      <OperatorContact />
    </Screen>
  );
}
