export { PrivacyNotice as default } from '@/components/about/privacy-notice';
