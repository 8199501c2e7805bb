/** Links that start with it open the phone app. */
export const APP_SCHEME = 'petsocial';
