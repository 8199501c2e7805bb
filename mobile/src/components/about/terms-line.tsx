import { Button, Text } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Goes wherever an account can be made. The links are buttons, since a word in a sentence is too small to tap. */
export function TermsLine(): ReactElement {
  return (
    <View>
      <Text variant="note" className="text-center">
        By joining you agree to the community rules. The privacy notice says what this server keeps.
      </Text>
      <View className="flex-row flex-wrap justify-center">
        <Button compact role="link" variant="plain" label="Community rules" onPress={() => router.push('/rules')} />
        <Button compact role="link" variant="plain" label="Privacy notice" onPress={() => router.push('/privacy')} />
      </View>
    </View>
  );
}
