import { MEDIA_LIMITS } from '@pet-social/domain';
import { Platform } from 'react-native';

/**
 * How long the camera may record. Android's takes no quality setting, and at its usual 17 to 20 Mbit/s a full
 * minute would pass the size limit, and be lost.
 */
export const MAX_RECORDING_SECONDS = Platform.OS === 'android' ? 30 : MEDIA_LIMITS.seconds;
