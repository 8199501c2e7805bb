export { CommunityRules as default } from '@/components/about/community-rules';
